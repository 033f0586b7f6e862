import Upload from 'lucide-react-native/icons/upload'
import { useState } from 'react'
import { useCabinet } from '@/entities/cabinet'
import { countOf, formatMoment } from '@/shared/lib'
import { SettingsRow, showToast } from '@/shared/ui'
import { exportBackup } from '../model/exportBackup'
import { useBackupJob } from '../model/job'

export const ExportBackupRow = () => {
  const lastExportAt = useCabinet(state => state.settings.lastExportAt)
  const {
    start,
    busy,
    error,
    fraction = 0,
  } = useBackupJob("Couldn't export. Check that the phone has free space.")
  const [shortfall, setShortfall] = useState<string>()
  const status = busy
    ? `Packing: ${Math.round(fraction * 100)}%`
    : `Last export: ${lastExportAt ? formatMoment(lastExportAt) : 'never'}`

  const handleExport = () =>
    start(async job => {
      setShortfall(undefined)
      const { shared, missingPhotos } = await exportBackup(job)
      if (shared && missingPhotos > 0) {
        setShortfall(`Exported without ${countOf(missingPhotos, 'photo')} missing from this phone`)
      } else if (shared) {
        showToast('Backup exported')
      }
    })

  return (
    <SettingsRow
      icon={Upload}
      title='Export backup'
      subtitle={`${status}\nThe file is not encrypted`}
      busy={busy}
      error={error ?? shortfall}
      onPress={handleExport}
    />
  )
}
