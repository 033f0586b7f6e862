import { quantityLabel } from '@/entities/medicine'
import { countOf, formatCount } from '@/shared/lib'
import { Announced, AppText, Button, Column, ErrorText, ScrollBody } from '@/shared/ui'
import type { SheetPlan } from '../model/useSheetPlan'
import { ColumnChoices } from './ColumnChoices'
import { DateQuestionCard } from './DateQuestionCard'
import { FirstRows } from './FirstRows'
import { LineNotes } from './LineNotes'

export const leftOutLines = ({ skipped, unreadable, sheet: { titleRows } }: SheetPlan): string[] =>
  [
    skipped > 0 && `${formatCount(skipped)} skipped: already in the cabinet.`,
    unreadable.length > 0 && `${countOf(unreadable.length, 'row')} left out: can't be read.`,
    titleRows.length > 0 && `${countOf(titleRows.length, 'row')} left out: above the headings.`,
  ].filter(line => line !== false)

interface SheetPreviewProps {
  plan: SheetPlan
  error: string | undefined
  onImport: () => void
}

export const SheetPreview = ({ plan, error, onImport }: SheetPreviewProps) => {
  const { newRows, unreadable, sheet, obstacle } = plan
  const footer = (
    <>
      <ErrorText>{error}</ErrorText>
      <Button
        label='Import'
        disabled={obstacle !== undefined || newRows.length === 0}
        onPress={onImport}
      />
    </>
  )

  return (
    <ScrollBody footer={footer}>
      <Column>
        <Announced variant='heading'>
          {obstacle ?? `${countOf(newRows.length, 'medicine')} to add`}
        </Announced>
        {!obstacle &&
          leftOutLines(plan).map(line => (
            <AppText key={line} color='secondary'>
              {line}
            </AppText>
          ))}
      </Column>
      <DateQuestionCard plan={plan} />
      {!obstacle && (
        <>
          <LineNotes
            title="Rows that can't be read"
            tone='danger'
            rows={unreadable}
            noteOn={row => row.cause}
          />
          <LineNotes
            title="Values that Medlar doesn't have"
            tone='warning'
            rows={newRows.filter(({ flags }) => flags.length > 0)}
            noteOn={({ flags, entry: { type, quantity, unit } }) =>
              `Saved as ${type}, ${quantityLabel(quantity, unit)}, with "${flags.join('" and "')}" in the notes`
            }
          />
          <FirstRows rows={newRows} />
        </>
      )}
      <ColumnChoices plan={plan} />
      <LineNotes
        title='Above the headings, and left out'
        tone='secondary'
        rows={sheet.titleRows}
        noteOn={({ cells }) => cells.filter(Boolean).join(', ')}
      />
    </ScrollBody>
  )
}
