import { BackupImport } from '@/features/backup'
import type { ScreenProps } from '@/shared/config'
import { Screen } from '@/shared/ui'

export const ImportBackupScreen = ({ navigation, route }: ScreenProps<'ImportBackup'>) => (
  <Screen title='Import backup' onBack={navigation.goBack}>
    <BackupImport file={route.params} onDone={navigation.goBack} />
  </Screen>
)
