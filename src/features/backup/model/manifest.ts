import * as v from 'valibot'
import type { Cabinet } from '@/entities/cabinet'
import { locationSchema } from '@/entities/location'
import { medicineSchema } from '@/entities/medicine'
import { reminderSchema } from '@/entities/reminder'
import { settingsSchema } from '@/entities/settings'
import { MEGABYTE } from '@/shared/files'
import { type Instant, instantSchema } from '@/shared/lib'

export const FORMAT = 'medcabinet-backup'
export const VERSION = 1
export const MANIFEST_NAME = 'manifest.json'
export const MAX_MANIFEST_BYTES = 64 * MEGABYTE
export const MAX_PHOTO_BYTES = 20 * MEGABYTE

export const photoEntryName = (medicineId: string): string => `photos/${medicineId}.jpg`

const MONTH = /^\d{4}-\d\d$/
const MIDNIGHT = /T00:00(?::00(?:\.0+)?)?(?:Z|[+-]\d\d:?\d\d)?$/

/** Other programs write a month as `2027-03` or as any of its days, and a day with its midnight. */
const incomingMedicineSchema = v.pipe(
  v.object({ ...medicineSchema.entries, expiryDate: v.nullish(v.string(), '') }),
  v.transform(medicine =>
    MONTH.test(medicine.expiryDate)
      ? { ...medicine, expiryDate: `${medicine.expiryDate}-01`, expiryMonthOnly: true }
      : { ...medicine, expiryDate: medicine.expiryDate.replace(MIDNIGHT, '') || null },
  ),
  v.forward(
    v.check(
      ({ expiryDate }) => v.is(medicineSchema.entries.expiryDate, expiryDate),
      ({ input }) => `"${input.expiryDate}" is not a date`,
    ),
    ['expiryDate'],
  ),
  v.transform(medicine =>
    medicine.expiryDate && medicine.expiryMonthOnly
      ? { ...medicine, expiryDate: `${medicine.expiryDate.slice(0, 7)}-01` }
      : { ...medicine, expiryMonthOnly: false },
  ),
)

export const manifestSchema = v.object({
  format: v.literal(FORMAT),
  version: v.literal(VERSION),
  exportedAt: instantSchema,
  medicines: v.array(incomingMedicineSchema),
  locations: v.array(locationSchema),
  reminders: v.array(reminderSchema),
  settings: v.nullish(settingsSchema),
})

export type Manifest = v.InferOutput<typeof manifestSchema>

export const toManifest = (
  cabinet: Cabinet,
  idsWithPhoto: ReadonlySet<string>,
  exportedAt: Instant,
): Manifest => ({
  format: FORMAT,
  version: VERSION,
  exportedAt,
  medicines: [...cabinet.medicines.values()].map(medicine => ({
    ...medicine,
    photoPath: idsWithPhoto.has(medicine.id) ? photoEntryName(medicine.id) : null,
  })),
  locations: [...cabinet.locations.values()],
  reminders: [...cabinet.reminders.values()]
    .filter(({ medicineId }) => cabinet.medicines.has(medicineId))
    .map(reminder => ({ ...reminder, notificationId: null })),
  settings: { ...cabinet.settings, lastExportAt: exportedAt },
})
