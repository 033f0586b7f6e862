export { WarningSettings } from './ui/WarningSettings'
