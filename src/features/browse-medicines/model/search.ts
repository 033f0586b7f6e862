import type { Cabinet } from '@/entities/cabinet'
import type { Location } from '@/entities/location'
import { foldedName, type Medicine } from '@/entities/medicine'
import { fold, oncePerObject } from '@/shared/lib'

/** Folding leaves no line break in a query, so a match can't span two fields. */
export const searchableText = oncePerObject((medicine: Medicine) =>
  [
    foldedName(medicine),
    ...[medicine.purpose, medicine.notes, medicine.friendLabel].filter(Boolean).map(fold),
  ].join('\n'),
)

const textsOf = oncePerObject((medicines: Medicine[]) => medicines.map(searchableText))

const foldedLocation = oncePerObject((location: Location) => fold(location.name))

export const filterByQuery = (
  medicines: Medicine[],
  query: string,
  locations: Cabinet['locations'],
): Medicine[] => {
  const needle = fold(query)
  if (needle === '') {
    return medicines
  }
  const matchingPlaces = new Set<string | null>(
    [...locations.values()]
      .filter(place => foldedLocation(place).includes(needle))
      .map(({ id }) => id),
  )
  const texts = textsOf(medicines)
  return medicines.filter(
    (medicine, index) =>
      texts[index]?.includes(needle) ||
      (matchingPlaces.size > 0 && matchingPlaces.has(medicine.locationId)),
  )
}
