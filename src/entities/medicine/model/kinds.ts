import upperFirst from 'lodash-es/upperFirst'

export const MEDICINE_TYPES = [
  'tablet',
  'capsule',
  'syrup',
  'drops',
  'cream',
  'spray',
  'injection',
  'patch',
  'other',
] as const

export const UNITS = ['pieces', 'ml', 'g', 'doses'] as const

export type MedicineType = (typeof MEDICINE_TYPES)[number]
export type Unit = (typeof UNITS)[number]

export const USUAL_UNIT: Record<MedicineType, Unit> = {
  tablet: 'pieces',
  capsule: 'pieces',
  syrup: 'ml',
  drops: 'ml',
  cream: 'g',
  spray: 'ml',
  injection: 'doses',
  patch: 'pieces',
  other: 'pieces',
}

export const typeLabel = (type: MedicineType): string => upperFirst(type)

/** Without a thousands mark, so that the text reads back as the same number. */
export const quantityLabel = (quantity: number, unit: Unit): string =>
  `${quantity} ${quantity === 1 ? unit.replace(/s$/, '') : unit}`

/** What stands under a pack's name: "Tablet", "Bathroom", "20 pieces". */
export const packFacts = (
  { type, quantity, unit }: { type: MedicineType; quantity: number; unit: Unit },
  locationName: string,
): string[] => [typeLabel(type), locationName, quantityLabel(quantity, unit)].filter(Boolean)
