export { BackupImport } from './ui/BackupImport'
export { ImportBackupRow, RestoreBackupButton } from './ui/ChooseBackup'
export { ExportBackupRow } from './ui/ExportBackupRow'
