export { PhotoScreen } from './PhotoScreen'
