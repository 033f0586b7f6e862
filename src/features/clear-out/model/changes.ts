import { type Change, reviseMedicines } from '@/entities/cabinet'
import { createLocationResolver } from '@/entities/location'
import { NO_EXPIRY } from '@/entities/medicine'

export const moveMedicines =
  (ids: string[], locationName: string): Change =>
  (cabinet, now) => {
    const places = createLocationResolver(cabinet.locations)
    const locationId = places.idFor(locationName)
    const move = reviseMedicines(ids, () => ({ locationId }))
    return { ...move(cabinet, now), locations: { put: places.created } }
  }

/** Leaves an empty, undated record, which is what puts a product on the list to rebuy. */
export const markThrownAway = (ids: string[]): Change =>
  reviseMedicines(ids, () => ({
    quantity: 0,
    ...NO_EXPIRY,
    openedDate: null,
    daysAfterOpening: null,
  }))
