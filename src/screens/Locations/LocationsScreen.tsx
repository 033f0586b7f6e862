import { LocationList } from '@/features/manage-locations'
import type { ScreenProps } from '@/shared/config'
import { Screen } from '@/shared/ui'

export const LocationsScreen = ({ navigation }: ScreenProps<'Locations'>) => (
  <Screen title='Manage locations' onBack={navigation.goBack}>
    <LocationList />
  </Screen>
)
