export { DetailScreen } from './DetailScreen'
