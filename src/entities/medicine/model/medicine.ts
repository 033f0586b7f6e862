import * as v from 'valibot'
import { calendarDaySchema, instantSchema, textSchema, wholeNumberSchema } from '@/shared/lib'
import { MEDICINE_TYPES, UNITS } from './kinds'
import { quantitySchema } from './quantity'

/** One pack. The limits stand here once, for the Editor and for every import. */
export const medicineSchema = v.object({
  id: v.pipe(v.string(), v.uuid('It is not a UUID'), v.toLowerCase()),
  name: v.pipe(textSchema('Name', 100), v.nonEmpty('Name is required')),
  type: v.picklist(MEDICINE_TYPES, issue => `${issue.received} is not a type`),
  purpose: v.nullish(textSchema('Purpose', 200), ''),
  requiresPrescription: v.nullish(v.boolean(), false),
  prescriptionNote: v.nullish(textSchema('Prescription note', 200), ''),
  quantity: quantitySchema('Quantity'),
  unit: v.picklist(UNITS, issue => `${issue.received} is not a unit`),
  lowMark: v.nullish(quantitySchema('Low mark'), null),
  locationId: v.nullish(v.string(), null),
  /** The first of the month when `expiryMonthOnly` is set. */
  expiryDate: v.nullish(calendarDaySchema, null),
  expiryMonthOnly: v.nullish(v.boolean(), false),
  openedDate: v.nullish(calendarDaySchema, null),
  daysAfterOpening: v.nullish(wholeNumberSchema('Days after opening', 3650), null),
  fromFriend: v.nullish(v.boolean(), false),
  friendLabel: v.nullish(textSchema('Friend label', 60), ''),
  notes: v.nullish(textSchema('Notes', 2000), ''),
  /** Relative to `Files.dataDir`. No two medicines share a file. */
  photoPath: v.nullish(v.string(), null),
  createdAt: instantSchema,
  updatedAt: instantSchema,
})

export type Medicine = v.InferOutput<typeof medicineSchema>

/** An edit must win a later Merge even if the record came from a phone whose clock ran ahead. */
export const reviseMedicine = (
  medicine: Medicine,
  revision: Partial<Medicine>,
  now: Date,
): Medicine => ({
  ...medicine,
  ...revision,
  updatedAt: new Date(Math.max(now.getTime(), Date.parse(medicine.updatedAt) + 1)).toISOString(),
})
