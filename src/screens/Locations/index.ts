export { LocationsScreen } from './LocationsScreen'
