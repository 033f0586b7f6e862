import pick from 'lodash-es/pick'
import { v4 as uuid } from 'uuid'
import * as v from 'valibot'
import { typedNumberSchema } from '@/shared/lib'
import { formatPrintedExpiry, NO_EXPIRY, type PrintedExpiry } from './expiry'
import { type Medicine, medicineSchema } from './medicine'
import { distinctReadings, readTypedDate } from './typedDate'

const { entries } = medicineSchema

const unlessBlank = <Output>(schema: v.GenericSchema<string, Output>) =>
  v.pipe(
    v.string(),
    v.transform(text => text.trim() || null),
    v.nullable(schema),
  )

const typedDateSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }): PrintedExpiry => {
    const { readings, problem } = readTypedDate(dataset.value)
    const meanings = distinctReadings(readings)
    if (meanings[0] && meanings.length === 1) {
      return pick(meanings[0], 'expiryDate', 'expiryMonthOnly')
    }
    const choices = meanings.map(formatPrintedExpiry).join(' or ')
    addIssue({ message: choices ? `${dataset.value} could be ${choices}` : problem })
    return NEVER
  }),
)

/** A medicine as it is typed, into the Editor or a spreadsheet. */
export const draftSchema = v.object({
  ...pick(entries, 'name', 'type', 'purpose', 'requiresPrescription', 'prescriptionNote'),
  ...pick(entries, 'unit', 'fromFriend', 'friendLabel', 'notes'),
  quantity: v.pipe(typedNumberSchema('Quantity'), entries.quantity),
  lowMark: unlessBlank(v.pipe(typedNumberSchema('Low mark'), entries.lowMark.wrapped)),
  expiry: unlessBlank(typedDateSchema),
  openedDate: unlessBlank(
    v.pipe(
      typedDateSchema,
      v.check(date => !date.expiryMonthOnly, 'The opened date needs a day'),
      v.transform(date => date.expiryDate),
    ),
  ),
  daysAfterOpening: unlessBlank(
    v.pipe(typedNumberSchema('Days after opening'), entries.daysAfterOpening.wrapped),
  ),
})

export type MedicineDraft = v.InferInput<typeof draftSchema> &
  Pick<Medicine, 'purpose' | 'prescriptionNote' | 'friendLabel' | 'notes'> &
  Pick<Medicine, 'requiresPrescription' | 'fromFriend'>

type ValidDraft = v.InferOutput<typeof draftSchema>

export const BLANK_DRAFT: MedicineDraft = {
  name: '',
  type: 'tablet',
  purpose: '',
  requiresPrescription: false,
  prescriptionNote: '',
  quantity: '1',
  unit: 'pieces',
  lowMark: '',
  expiry: '',
  openedDate: '',
  daysAfterOpening: '',
  fromFriend: false,
  friendLabel: '',
  notes: '',
}

/**
 * What holds for every pack of a product. The days after opening are left out on purpose: the user
 * copies them from each pack, and the app never fills them in.
 */
export const productDraft = (medicine: Medicine) => ({
  ...pick(medicine, 'name', 'type', 'unit', 'purpose', 'requiresPrescription', 'prescriptionNote'),
  lowMark: String(medicine.lowMark ?? ''),
})

export const toDraft = (medicine: Medicine): MedicineDraft => ({
  ...productDraft(medicine),
  ...pick(medicine, 'fromFriend', 'friendLabel', 'notes'),
  quantity: String(medicine.quantity),
  expiry: formatPrintedExpiry(medicine),
  openedDate: medicine.openedDate ?? '',
  daysAfterOpening: String(medicine.daysAfterOpening ?? ''),
})

export const fromDraft = ({ expiry, ...fields }: ValidDraft) => ({
  ...fields,
  ...(expiry ?? NO_EXPIRY),
})

export const createMedicine = (draft: ValidDraft, now: Date): Medicine => ({
  ...fromDraft(draft),
  id: uuid(),
  locationId: null,
  photoPath: null,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
})
