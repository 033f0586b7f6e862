export { TroubleScreen } from './TroubleScreen'
