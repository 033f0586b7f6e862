import groupBy from 'lodash-es/groupBy'
import sortBy from 'lodash-es/sortBy'
import sumBy from 'lodash-es/sumBy'
import {
  expiryStatus,
  foldedName,
  quantityLabel,
  type Medicine,
  nameSortKey,
  roundQuantity,
  type WarningWindow,
} from '@/entities/medicine'

/** The packs of one name and unit, and how much of them has not expired. */
export interface RebuyItem {
  product: Medicine
  packs: Medicine[]
  left: number
}

const asksForStock = ({ quantity, lowMark }: Medicine) => quantity === 0 || lowMark !== null

export const listToRebuy = (medicines: Medicine[], soon: WarningWindow): RebuyItem[] => {
  const watchedNames = new Set(medicines.filter(asksForStock).map(foldedName))
  const watched = medicines.filter(medicine => watchedNames.has(foldedName(medicine)))
  const products = groupBy(watched, medicine => `${medicine.unit} ${foldedName(medicine)}`)

  return Object.values(products).flatMap(packs => {
    const usable = packs.filter(pack => expiryStatus(pack, soon) !== 'expired')
    const left = roundQuantity(sumBy(usable, pack => pack.quantity))
    const product = packs.find(pack => asksForStock(pack) && left <= (pack.lowMark ?? 0))
    return product ? { product, packs, left } : []
  })
}

export const formatRebuyList = (items: RebuyItem[]): string =>
  [
    'To rebuy',
    ...sortBy(items, ({ product }) => nameSortKey(product)).map(
      ({ product: { name, unit }, left }) =>
        `• ${name} (${left > 0 ? quantityLabel(left, unit) : 'none'} left)`,
    ),
  ].join('\n')
