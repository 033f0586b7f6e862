import pick from 'lodash-es/pick'
import { checkEntry, type Entry, type ValidEntry } from '@/entities/cabinet'
import { BLANK_DRAFT } from '@/entities/medicine'
import type { CalendarDay } from '@/shared/lib'
import { meansNothing, readType, readYesOrNo } from './cellWords'
import { type ColumnRole, type Field, FIELDS, headingOf } from './columns'
import { withoutFormulaGuard } from './formulaGuard'
import type { CsvRow } from './parseCsv'
import { readAmount } from './readAmount'

export const DATE_FIELDS = ['expiry', 'openedDate'] as const
const TEXT_FIELDS = [
  'name',
  'purpose',
  'prescriptionNote',
  'friendLabel',
  'location',
  'notes',
] as const

export interface RowContext {
  headings: string[]
  roles: ColumnRole[]
  today: CalendarDay
  /** Spells a date in the one way that its column allows, or leaves it as it is. */
  settleDate: (field: (typeof DATE_FIELDS)[number], cell: string) => string
}

export interface ReadableRow {
  line: number
  entry: ValidEntry
  /** The fields that the row says something about. The others hold their defaults. */
  given: Field[]
  /** Each value that its field can't hold, as it was written into the notes. */
  flags: string[]
}

interface UnreadableRow {
  line: number
  cause: string
}

const TOTAL_OR_RULE = /^(?:(?:grand |sub-?)?totals?:?|[`=_*~-]{3,})$/i

const ROW_DEFAULTS: Entry = { ...BLANK_DRAFT, type: 'other', location: '' }

/** Sorts a row's cells into what the Editor would be given. What has no field joins the notes. */
const interpret = (cells: string[], { headings, roles, settleDate }: RowContext) => {
  const textAt = (column: number) =>
    cells[column] === '-' ? '' : withoutFormulaGuard(cells[column] ?? '')
  const textOf = (field: Field) => textAt(roles.indexOf(field))
  const valueOf = (field: Field) => (meansNothing(textOf(field)) ? '' : textOf(field))
  const typed: Partial<Entry> = {}
  const flags: string[] = []

  TEXT_FIELDS.forEach(field => (typed[field] = textOf(field)))
  DATE_FIELDS.forEach(field => (typed[field] = settleDate(field, valueOf(field))))
  typed.daysAfterOpening = valueOf('daysAfterOpening').replace(/\s*days?$/i, '')
  typed.lowMark = valueOf('lowMark')

  for (const field of ['requiresPrescription', 'fromFriend'] as const) {
    typed[field] = readYesOrNo(valueOf(field))
    if (valueOf(field) && typed[field] === undefined) {
      flags.push(`${headings[roles.indexOf(field)]}: ${valueOf(field)}`)
    }
  }

  typed.type = readType(valueOf('type'))
  if (valueOf('type') && !typed.type) {
    flags.push(`Type: ${valueOf('type')}`)
  }

  const amountCells = [valueOf('quantity'), valueOf('unit')] as const
  const amount = readAmount(...amountCells)
  if (!amount.understood) {
    flags.push(`Quantity: ${amountCells.join(' ').trim()}`)
  }

  const extras = headings.flatMap((heading, column) =>
    roles[column] === 'extra' && textAt(column) ? `${heading}: ${textAt(column)}` : [],
  )
  const notes = [typed.notes, ...extras, ...flags].filter(Boolean).join('\n')
  return { typed: { ...typed, ...amount.given, notes }, flags }
}

export const readRow = (
  { line, cells }: CsvRow,
  context: RowContext,
): ReadableRow | UnreadableRow => {
  // An unquoted 2,5 in a file of commas pushes every later cell into the wrong column.
  const surplus = cells.slice(context.headings.length)
  const hasSplitNumber = () => /(?:^|\t)\d+\t\d{1,3}(?:\t| )/.test(cells.join('\t'))
  if (surplus.some(Boolean) || (surplus.length > 0 && hasSplitNumber())) {
    return { line, cause: 'It has more cells than there are headings' }
  }
  const { typed, flags } = interpret(cells, context)
  if (!typed.type && TOTAL_OR_RULE.test(typed.name ?? '')) {
    return { line, cause: `"${typed.name}" looks like a total or a dividing line, not a medicine` }
  }
  const given = FIELDS.filter(field => (typed[field] ?? '') !== '')
  const { valid, errors } = checkEntry({ ...ROW_DEFAULTS, ...pick(typed, given) }, context.today)
  if (valid) {
    return { line, entry: valid, given, flags }
  }
  DATE_FIELDS.forEach(
    field => (errors[field] &&= `${headingOf(field)} "${typed[field]}": ${errors[field]}`),
  )
  return { line, cause: Object.values(errors).join('. ') }
}
