import 'react-native-get-random-values'
import { AppRegistry } from 'react-native'
import { App } from '@/app'
import { createSqlRepository } from '@/entities/cabinet'
import {
  createPhoneServices,
  openDatabase,
  registerBackgroundNotificationHandler,
} from '@/platform'
import { guideUrl, name } from './app.json'

// Android also runs this file with no screen when a reminder fires, so nothing is opened here.
const repository = createSqlRepository(openDatabase)
const services = createPhoneServices(guideUrl)
const Root = () => <App repository={repository} services={services} />

registerBackgroundNotificationHandler()
AppRegistry.registerComponent(name, () => Root)
