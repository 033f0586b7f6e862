import Download from 'lucide-react-native/icons/download'
import { useFileChoice } from '@/shared/files'
import type { ChosenFile } from '@/shared/services'
import { Button, ErrorText, SettingsRow } from '@/shared/ui'

interface ChooseBackupProps {
  onChosen: (file: ChosenFile) => void
}

export const ImportBackupRow = ({ onChosen }: ChooseBackupProps) => {
  const { choose, ...status } = useFileChoice(onChosen)
  return (
    <SettingsRow
      icon={Download}
      title='Import backup'
      subtitle='Preview it, then replace or merge'
      onPress={choose}
      {...status}
    />
  )
}

export const RestoreBackupButton = ({ onChosen }: ChooseBackupProps) => {
  const { choose, error } = useFileChoice(onChosen)
  return (
    <>
      <Button label='Restore a backup' variant='plain' onPress={choose} />
      <ErrorText>{error}</ErrorText>
    </>
  )
}
