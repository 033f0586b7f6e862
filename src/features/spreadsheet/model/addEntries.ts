import type { Change, ValidEntry } from '@/entities/cabinet'
import { createLocationResolver } from '@/entities/location'
import { createMedicine } from '@/entities/medicine'

export const addEntries =
  (entries: ValidEntry[]): Change =>
  ({ locations }, now) => {
    const places = createLocationResolver(locations)
    const put = entries.map(({ location, ...draft }) => ({
      ...createMedicine(draft, now),
      locationId: places.idFor(location),
    }))
    return { medicines: { put }, locations: { put: places.created } }
  }
