export { LocationList } from './ui/LocationList'
