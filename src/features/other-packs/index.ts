export { OtherPacks } from './ui/OtherPacks'
