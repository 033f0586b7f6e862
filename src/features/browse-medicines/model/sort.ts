import sortBy from 'lodash-es/sortBy'
import sortedIndexBy from 'lodash-es/sortedIndexBy'
import type { Cabinet } from '@/entities/cabinet'
import { effectiveExpiry, type Medicine, nameSortKey } from '@/entities/medicine'

export const SORT_ORDERS = ['Expiry ascending', 'Name', 'Recently added'] as const

export type SortOrder = (typeof SORT_ORDERS)[number]

const AFTER_EVERY_DATE = '~'
const END_OF_TIME_MS = 5e14
const MAX_INSERTIONS = 50

const byName = (medicine: Medicine) => `${nameSortKey(medicine)}\n`
const byExpiry = (medicine: Medicine) => effectiveExpiry(medicine) ?? AFTER_EVERY_DATE
const byNewest = (medicine: Medicine) => String(END_OF_TIME_MS - Date.parse(medicine.createdAt))

const SORT_KEYS: Record<SortOrder, (medicine: Medicine) => string> = {
  'Expiry ascending': medicine => byExpiry(medicine) + byName(medicine) + medicine.id,
  Name: medicine => byName(medicine) + byExpiry(medicine) + medicine.id,
  'Recently added': medicine => byNewest(medicine) + byName(medicine) + medicine.id,
}

/** Remembers its last answer, so that one edit costs one insertion and not a whole sort. */
export const createSorter = (order: SortOrder) => {
  const keyOf = SORT_KEYS[order]
  let previous: Cabinet['medicines'] = new Map()
  let sorted: Medicine[] = []

  return (medicines: Cabinet['medicines']): Medicine[] => {
    if (medicines === previous) {
      return sorted
    }
    const all = [...medicines.values()]
    const changed = all.filter(medicine => previous.get(medicine.id) !== medicine)
    if (changed.length > MAX_INSERTIONS) {
      sorted = sortBy(all, keyOf)
    } else {
      sorted = sorted.filter(medicine => medicines.get(medicine.id) === medicine)
      changed.forEach(medicine =>
        sorted.splice(sortedIndexBy(sorted, medicine, keyOf), 0, medicine),
      )
    }
    previous = medicines
    return sorted
  }
}
