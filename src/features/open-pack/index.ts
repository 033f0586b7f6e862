export { OpenedPack } from './ui/OpenedPack'
