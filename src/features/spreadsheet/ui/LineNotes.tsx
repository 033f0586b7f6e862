import type { Tone } from '@/shared/theme'
import { AppText, FirstFew, Section } from '@/shared/ui'

interface LineNotesProps<Row> {
  title: string
  tone: Tone
  rows: Row[]
  noteOn: (row: Row) => string
}

/** Remarks on single lines of the file. */
export const LineNotes = <Row extends { line: number }>({
  title,
  tone,
  rows,
  noteOn,
}: LineNotesProps<Row>) =>
  rows.length > 0 && (
    <Section title={title} tone={tone}>
      <FirstFew items={rows}>
        {row => (
          <AppText key={row.line} variant='small'>{`Line ${row.line}: ${noteOn(row)}`}</AppText>
        )}
      </FirstFew>
    </Section>
  )
