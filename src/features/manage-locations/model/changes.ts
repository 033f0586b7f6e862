import type { Cabinet, Change } from '@/entities/cabinet'
import { locationKey } from '@/entities/location'
import { countOf, Refusal } from '@/shared/lib'

export const countByLocation = (medicines: Cabinet['medicines']) => {
  const counts = new Map<string | null, number>()
  medicines.forEach(({ locationId }) => counts.set(locationId, (counts.get(locationId) ?? 0) + 1))
  return (id: string) => counts.get(id) ?? 0
}

export const renameLocation =
  (id: string, name: string): Change =>
  ({ locations }) => {
    const namesake = [...locations.values()].find(
      other => other.id !== id && locationKey(other.name) === locationKey(name),
    )
    if (namesake) {
      throw new Refusal(`There is already a location called ${namesake.name}`)
    }
    return { locations: { put: [{ id, name }] } }
  }

export const deleteLocation =
  (id: string): Change =>
  ({ medicines }) => {
    const users = countByLocation(medicines)(id)
    if (users > 0) {
      throw new Refusal(`Can't delete: it is used by ${countOf(users, 'medicine')}`)
    }
    return { locations: { drop: [id] } }
  }
