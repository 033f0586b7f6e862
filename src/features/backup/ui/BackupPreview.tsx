import { useCabinet } from '@/entities/cabinet'
import { countOf, formatCount, formatMoment } from '@/shared/lib'
import { AppText, Button, Card, Column, ErrorText, Fact, ScrollBody } from '@/shared/ui'
import { compareWithBackup, type ImportMode } from '../model/importChanges'
import type { Backup } from '../model/readBackup'

const CHOICES = [
  {
    mode: 'merge',
    label: 'Merge',
    meaning: 'Keeps what is on this phone. Where both have a medicine, the later edit wins.',
  },
  {
    mode: 'replace',
    label: 'Replace all',
    meaning:
      'Clears the medicines, locations and reminders on this phone, and takes the backup in their place.',
  },
] as const

interface BackupPreviewProps {
  backup: Backup
  error: string | undefined
  onChoose: (mode: ImportMode) => void
}

export const BackupPreview = ({
  backup: { manifest, photoEntries },
  error,
  onChoose,
}: BackupPreviewProps) => {
  const cabinet = useCabinet(state => state)
  const contents = [
    countOf(manifest.medicines.length, 'medicine'),
    countOf(photoEntries.size, 'photo'),
    countOf(manifest.locations.length, 'location'),
    countOf(manifest.reminders.filter(({ state }) => state === 'scheduled').length, 'reminder'),
  ]

  return (
    <ScrollBody>
      <ErrorText>{error}</ErrorText>
      <Fact label='Exported' value={formatMoment(manifest.exportedAt)} />
      <Fact label='It holds' value={contents.join(', ')} />
      {CHOICES.map(({ mode, label, meaning }) => {
        const { added, updated, removed } = compareWithBackup(cabinet, manifest, mode)
        return (
          <Card key={mode}>
            <Column gap='xs' accessible>
              <AppText variant='strong'>
                {`Adds ${formatCount(added)}, updates ${formatCount(updated)}, removes ${formatCount(removed)}`}
              </AppText>
              <AppText variant='small' color='secondary'>
                {meaning}
              </AppText>
            </Column>
            <Button
              label={label}
              variant={mode === 'merge' ? 'filled' : 'outlined'}
              destructive={mode === 'replace' && cabinet.medicines.size > 0}
              onPress={() => onChoose(mode)}
            />
          </Card>
        )
      })}
    </ScrollBody>
  )
}
