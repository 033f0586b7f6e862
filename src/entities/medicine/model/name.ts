import { fold, oncePerObject, sortKeyOf } from '@/shared/lib'
import type { Medicine } from './medicine'

/** Equal for packs of the same name. */
export const foldedName = oncePerObject((medicine: Medicine) => fold(medicine.name))

export const nameSortKey = oncePerObject((medicine: Medicine) => sortKeyOf(foldedName(medicine)))
