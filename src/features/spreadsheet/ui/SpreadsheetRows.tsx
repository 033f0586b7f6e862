import FileInput from 'lucide-react-native/icons/file-input'
import FileOutput from 'lucide-react-native/icons/file-output'
import { useKeeper } from '@/entities/cabinet'
import { prepareOutgoingFile, useFileChoice } from '@/shared/files'
import { useAction } from '@/shared/lib'
import { type ChosenFile, useServices } from '@/shared/services'
import { SettingsRow } from '@/shared/ui'
import { toCsv } from '../model/toCsv'

export const ImportSpreadsheetRow = ({ onChosen }: { onChosen: (file: ChosenFile) => void }) => {
  const { choose, ...status } = useFileChoice(onChosen)
  return (
    <SettingsRow
      icon={FileInput}
      title='Import spreadsheet'
      subtitle='Adds medicines from a CSV file'
      onPress={choose}
      {...status}
    />
  )
}

export const ExportSpreadsheetRow = () => {
  const { store } = useKeeper()
  const { clock, files, shareSheet } = useServices()
  const { run, ...status } = useAction("Couldn't export the spreadsheet")

  const handleExport = () =>
    run(async () => {
      const path = await prepareOutgoingFile(files, 'medicines.csv', clock.now())
      await files.writeText(path, toCsv(store.getState()))
      await shareSheet.shareFile(path, 'text/csv')
    })

  return (
    <SettingsRow
      icon={FileOutput}
      title='Export spreadsheet'
      subtitle='Holds no photos, and is not a backup'
      onPress={handleExport}
      {...status}
    />
  )
}
