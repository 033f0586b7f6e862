import { fold, oncePerObject } from '@/shared/lib'
import type { Medicine } from './medicine'

/** Equal for packs of the same name. */
export const foldedName = oncePerObject((medicine: Medicine) => fold(medicine.name))

/**
 * Puts B6 before B12 under a plain string comparison. A collator would too, but on Android each
 * of its comparisons is a call into Java.
 */
export const nameSortKey = oncePerObject((medicine: Medicine) =>
  foldedName(medicine).replace(
    /(\d+)(?:[.,](\d+))?/g,
    (_, whole: string, decimals?: string) =>
      whole.padStart(9, '0') + (decimals ? `.${decimals}` : ''),
  ),
)
