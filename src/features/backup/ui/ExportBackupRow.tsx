import Upload from 'lucide-react-native/icons/upload'
import { useState } from 'react'
import { useCabinet } from '@/entities/cabinet'
import { countOf, formatMoment } from '@/shared/lib'
import { ConfirmDialog, SettingsRow, showToast } from '@/shared/ui'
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
  const [unconfirmed, setUnconfirmed] = useState<{ recordExport: () => Promise<void> }>()
  const status = busy
    ? `Packing: ${Math.round(fraction * 100)}%`
    : `Last export: ${lastExportAt ? formatMoment(lastExportAt) : 'never'}`

  const handleExport = () =>
    start(async job => {
      setShortfall(undefined)
      const { outcome, missingPhotos, recordExport } = await exportBackup(job)
      setUnconfirmed(outcome === 'unknown' ? { recordExport } : undefined)
      if (outcome !== 'cancelled' && missingPhotos > 0) {
        setShortfall(`Exported without ${countOf(missingPhotos, 'photo')} missing from this phone`)
      } else if (outcome === 'shared') {
        showToast('Backup exported')
      }
    })

  return (
    <>
      <SettingsRow
        icon={Upload}
        title='Export backup'
        subtitle={`${status}\nThe file is not encrypted`}
        busy={busy}
        error={error ?? shortfall}
        onPress={handleExport}
      />
      {unconfirmed && (
        <ConfirmDialog
          title='Did you save or send the backup?'
          message="Your phone doesn't tell Medlar. If you did, this counts as your last export."
          cancelLabel='No'
          confirmLabel='Yes'
          destructive={false}
          onConfirm={unconfirmed.recordExport}
          onClose={() => setUnconfirmed(undefined)}
        />
      )}
    </>
  )
}
