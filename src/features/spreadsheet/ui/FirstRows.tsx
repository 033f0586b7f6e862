import type { ValidEntry } from '@/entities/cabinet'
import { formatPrintedExpiry, packFacts } from '@/entities/medicine'
import { AppText, Card, Column, Section } from '@/shared/ui'
import { FIELDS, headingOf } from '../model/columns'
import type { ReadableRow } from '../model/readRow'

const SHOWN = 3

const linesFor = ({ name: _name, type, quantity, unit, location, expiry, ...rest }: ValidEntry) => {
  const others: Partial<Record<keyof ValidEntry, string | number | boolean | null>> = {
    ...rest,
    expiry: expiry ? formatPrintedExpiry(expiry) : 'none',
  }
  return [
    packFacts({ type, quantity, unit }, location).join(' · '),
    ...FIELDS.flatMap(field => {
      const value = others[field]
      if (value === true) {
        return headingOf(field)
      }
      return value || value === 0 ? `${headingOf(field)}: ${value}` : []
    }),
  ]
}

export const FirstRows = ({ rows }: { rows: ReadableRow[] }) =>
  rows.length > 0 && (
    <Section title='First rows, as they will be saved'>
      {rows.slice(0, SHOWN).map(({ line, entry }) => (
        <Card key={line} accessible>
          <Column>
            <AppText variant='strong'>{entry.name}</AppText>
            <AppText variant='small' color='secondary'>
              {linesFor(entry).join('\n')}
            </AppText>
          </Column>
        </Card>
      ))}
      <AppText variant='small' color='secondary'>
        Blanks mean type other, quantity 1, pieces.
      </AppText>
    </Section>
  )
