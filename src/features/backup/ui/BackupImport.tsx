import { useState } from 'react'
import { useChosenFile } from '@/shared/files'
import { countOf, formatCount, SAVE_FAILED } from '@/shared/lib'
import type { ChosenFile } from '@/shared/services'
import { Outcome, Progress } from '@/shared/ui'
import { importBackup, type ImportSummary } from '../model/importBackup'
import { useBackupJob } from '../model/job'
import { readBackup } from '../model/readBackup'
import { BackupPreview } from './BackupPreview'

interface BackupImportProps {
  file: ChosenFile
  onDone: () => void
}

const summaryLines = ({ imported, kept, skippedPhotos }: ImportSummary) => [
  `${formatCount(imported)} imported`,
  kept > 0 && `${formatCount(kept)} already up to date on this phone.`,
  skippedPhotos > 0 && `${countOf(skippedPhotos, 'photo')} skipped: damaged, missing or too large.`,
]

export const BackupImport = ({ file, onDone }: BackupImportProps) => {
  const { content: backup, error: refusal } = useChosenFile(file, readBackup)
  const { start, busy, error, fraction } = useBackupJob(`${SAVE_FAILED}. Nothing was changed.`)
  const [summary, setSummary] = useState<ImportSummary>()

  if (refusal) {
    return <Outcome failed lines={refusal.split('\n')} onDone={onDone} />
  }
  if (summary) {
    return <Outcome lines={summaryLines(summary)} onDone={onDone} />
  }
  if (!backup || busy) {
    return <Progress label={busy ? 'Importing' : 'Reading the backup'} fraction={fraction} />
  }
  return (
    <BackupPreview
      backup={backup}
      error={error}
      onChoose={mode => start(job => importBackup(backup, mode, job).then(setSummary))}
    />
  )
}
