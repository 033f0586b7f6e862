export { ImportBackupScreen } from './ImportBackupScreen'
