import type { Entry } from '@/entities/cabinet'
import { isCountable, readUnit } from './cellWords'

interface Amount {
  given: Partial<Pick<Entry, 'quantity' | 'unit'>>
  /** False when the cells say something that the two fields can't hold. */
  understood: boolean
}

/** "100 ml", but not "1e3", which is for the Editor's rules to refuse. */
const NUMBER_THEN_WORDS = /^([+-]?[\d.,'’\s]*\d)\s*(?!e[+-]?\d)([^\d.,'’\s/-].*)$/i

export const readAmount = (quantityCell: string, unitCell: string): Amount => {
  const [, number = quantityCell, wordsAfter = ''] = NUMBER_THEN_WORDS.exec(quantityCell) ?? []
  const quantity = number === '' ? {} : { quantity: number }
  const words = wordsAfter || unitCell
  if (words === '') {
    return { given: quantity, understood: true }
  }
  const unit = readUnit(words)
  if (unit) {
    return {
      given: { ...quantity, unit },
      understood: unitCell === '' || readUnit(unitCell) === unit,
    }
  }
  // In "20 (2 strips)" the brackets only explain the count.
  const isCount = isCountable(words) ?? /^\(\d/.test(words)
  return { given: isCount ? quantity : {}, understood: false }
}
