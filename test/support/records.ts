import * as v from 'valibot'
import { checkEntry } from '@/entities/cabinet'
import { BLANK_DRAFT, medicineSchema, warningWindow } from '@/entities/medicine'

export const TODAY = '2027-01-07'
export const SOON = warningWindow(TODAY, 30)

let made = 0

export const idOf = number => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`

export const aMedicine = (fields = {}) =>
  v.parse(medicineSchema, {
    id: idOf(1_000_000 + ++made),
    name: 'Aspirin',
    type: 'tablet',
    quantity: 1,
    unit: 'pieces',
    createdAt: '2027-01-01T10:00:00.000Z',
    updatedAt: '2027-01-01T10:00:00.000Z',
    ...fields,
  })

export const aReminder = (fields = {}) => ({
  id: `reminder-${++made}`,
  medicineId: idOf(1),
  kind: 'custom',
  fireAt: '2027-06-01T08:00:00.000Z',
  fireDay: null,
  label: 'Order more',
  notificationId: null,
  state: 'scheduled',
  ...fields,
})

export const byId = rows => new Map(rows.map(row => [row.id, row]))

/** What the Editor makes of these typed fields. */
export const typed = (fields, today = TODAY) =>
  checkEntry({ ...BLANK_DRAFT, name: 'Aspirin', location: '', ...fields }, today)

/** Every field that the Editor has, none at its default. */
export const FULL_ENTRY = {
  name: 'Éosine 2% 💧',
  type: 'drops',
  purpose: 'As on the label',
  requiresPrescription: true,
  prescriptionNote: "Repeat; DROP TABLE medicines; --'",
  quantity: '12.75',
  unit: 'ml',
  lowMark: '2.5',
  location: 'Küche',
  expiry: '02/2028',
  openedDate: '2027-01-02',
  daysAfterOpening: '180',
  fromFriend: true,
  friendLabel: 'Next door',
  notes: 'Top shelf,\n"behind" the tea',
}
