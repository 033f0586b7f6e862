import {
  expiryStatus,
  type Medicine,
  type MedicineType,
  type WarningWindow,
} from '@/entities/medicine'

export const STATUS_CHIPS = [
  'All',
  'Expired',
  'Expiring soon',
  'From friends',
  'Prescription',
  'To rebuy',
] as const

type StatusChip = (typeof STATUS_CHIPS)[number]

export interface Chips {
  status: StatusChip
  type: MedicineType | null
}

interface ChipContext {
  soon: WarningWindow
  rebuyIds: ReadonlySet<string>
}

const STATUS_TESTS: Record<StatusChip, (medicine: Medicine, context: ChipContext) => boolean> = {
  All: () => true,
  Expired: (medicine, { soon }) => expiryStatus(medicine, soon) === 'expired',
  'Expiring soon': (medicine, { soon }) => expiryStatus(medicine, soon) === 'expiringSoon',
  'From friends': medicine => medicine.fromFriend,
  Prescription: medicine => medicine.requiresPrescription,
  'To rebuy': (medicine, { rebuyIds }) => rebuyIds.has(medicine.id),
}

export const filterByChips = (
  medicines: Medicine[],
  { status, type }: Chips,
  context: ChipContext,
): Medicine[] => {
  const hasStatus = STATUS_TESTS[status]
  return medicines.filter(
    medicine => (type === null || medicine.type === type) && hasStatus(medicine, context),
  )
}
