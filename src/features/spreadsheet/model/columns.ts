import sortBy from 'lodash-es/sortBy'
import uniqBy from 'lodash-es/uniqBy'
import type { Entry } from '@/entities/cabinet'
import { fold } from '@/shared/lib'

export type Field = keyof Entry

/** What a column feeds. An extra column goes into the notes, under its heading. */
export type ColumnRole = Field | 'extra'

/** In the order of an exported sheet: each field's heading, then others that people give it. */
const HEADINGS: Record<Field, [string, ...string[]]> = {
  name: [
    'Name',
    'medicine',
    'medicine name',
    'medication',
    'medication name',
    'med',
    'drug',
    'drug name',
    'product',
    'product name',
    'item',
    'item name',
  ],
  type: ['Type', 'form', 'kind', 'dosage form'],
  quantity: [
    'Quantity',
    'qty',
    'amount',
    'count',
    'stock',
    'in stock',
    'left',
    'remaining',
    'how many',
  ],
  unit: ['Unit', 'uom'],
  location: [
    'Location',
    'where',
    'place',
    'storage',
    'storage location',
    'stored in',
    'kept in',
    'room',
  ],
  expiry: [
    'Expiration date',
    'expiration',
    'expiry',
    'expiry date',
    'exp',
    'exp date',
    'expires',
    'expires on',
    'use by',
    'use by date',
    'use before',
    'best before',
    'valid until',
  ],
  purpose: ['Purpose', 'for', 'used for', 'what for', 'use'],
  requiresPrescription: [
    'Requires prescription',
    'prescription',
    'prescription required',
    'prescribed',
    'rx',
  ],
  prescriptionNote: ['Prescription note', 'rx note', 'prescribed by'],
  fromFriend: ['Received from a friend', 'from a friend', 'from friend'],
  friendLabel: ['Friend label', 'friend name', 'given by'],
  openedDate: ['Opened date', 'opened', 'opened on', 'date opened'],
  daysAfterOpening: ['Days after opening'],
  lowMark: ['Low mark', 'minimum', 'reorder at'],
  notes: ['Notes', 'comments', 'remarks'],
}

export const FIELDS = Object.keys(HEADINGS) as Field[]

export const headingOf = (field: Field): string => HEADINGS[field][0]

/** " Exp. date (MM/YY)" and "EXP_DATES" both become "expdate". */
const headingKey = (heading: string) =>
  fold(heading)
    .replace(/\((?:[dmyn/. -]+|yes\/no)\)/, '')
    .replace(/[\s_.:?*'"-]/g, '')
    .replace(/s$/, '')

const FIELDS_BY_KEY = new Map(
  FIELDS.flatMap(field => HEADINGS[field].map(heading => [headingKey(heading), field] as const)),
)

/** Beside "Medication", a "Name" is a person's; beside either, an "Item" is a number. */
const VAGUE_KEYS = ['name', 'item']

export const guessRoles = (headings: string[]): ColumnRole[] => {
  const columns = headings.map(headingKey).map(key => ({ key, field: FIELDS_BY_KEY.get(key) }))
  const clearestFirst = sortBy(columns, ({ key }) => VAGUE_KEYS.indexOf(key))
  const feeding = new Set(uniqBy(clearestFirst, ({ field }) => field))
  return columns.map(column => (feeding.has(column) && column.field) || 'extra')
}

/** A field has one column, so the column that fed it before becomes an extra. */
export const assignRole = (roles: ColumnRole[], column: number, role: ColumnRole): ColumnRole[] =>
  roles.map((current, index) => (index === column ? role : current === role ? 'extra' : current))
