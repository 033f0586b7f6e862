import { MEDICINE_TYPES, type MedicineType, type Unit } from '@/entities/medicine'
import { fold } from '@/shared/lib'

const wordsFor = <Value>(value: Value, words: string) =>
  words.split(' ').map(word => [word, value] as const)

/** Looks a cell up whatever its case, accents, full stop or English plural. */
const vocabulary = <Value>(entries: (readonly [string, Value])[]) => {
  const values = new Map(entries)
  return (cell: string): Value | undefined => {
    const word = fold(cell).replace(/\.$|\(s\)$/, '')
    return (
      values.get(word) ?? values.get(word.replace(/s$/, '')) ?? values.get(word.replace(/es$/, ''))
    )
  }
}

export const meansNothing = (cell: string): boolean =>
  /^(?:[-–—?]*|#?n\/?a|n\.a\.|none|null|unknown)$/i.test(cell)

export const readYesOrNo = vocabulary([
  ...wordsFor(true, 'yes y x rx true 1 on ✓ ✔ ja oui si да wahr vrai'),
  ...wordsFor(false, 'no n otc false 0 off nein non нет falsch faux'),
])

export const readType = vocabulary<MedicineType>([
  ...MEDICINE_TYPES.map(type => [type, type] as const),
  ['tab', 'tablet'],
  ['cap', 'capsule'],
  ['drop', 'drops'],
])

export const readUnit = vocabulary<Unit>([
  ...wordsFor<Unit>('pieces', 'piece pc each ea stuck stk шт'),
  ...wordsFor<Unit>('ml', 'ml millilitre milliliter мл'),
  ...wordsFor<Unit>('g', 'g gram gramme г'),
  ['dose', 'doses'],
])

/** A list of what can be counted, not of what can't, so that no strength ever becomes a count. */
export const isCountable = vocabulary(
  wordsFor(
    true,
    'tablet tab capsule cap caplet pill lozenge patch plaster suppository suppositories sachet ' +
      'strip blister pack packet box bottle tube jar can vial ampoule pen syringe inhaler spray ' +
      'left remaining comprime gelule tablette tabletten kapsel kapseln comprimido таблеток',
  ),
)
