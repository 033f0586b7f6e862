import type { Change, ValidEntry } from '@/entities/cabinet'
import { createLocationResolver } from '@/entities/location'
import {
  createMedicine,
  freshPhotoPath,
  fromDraft,
  type PhotoFiles,
  reviseMedicine,
} from '@/entities/medicine'

/** Adds or edits. `photo` is new files, null for no photo, or undefined to keep the one it has. */
export const saveMedicine =
  (id: string, { location, ...draft }: ValidEntry, photo?: PhotoFiles | null): Change =>
  (cabinet, now) => {
    const existing = cabinet.medicines.get(id)
    const places = createLocationResolver(cabinet.locations)
    const locationId = places.idFor(location)
    const photos = photo ? [{ photoPath: freshPhotoPath(), from: photo }] : []
    const medicine = existing
      ? reviseMedicine(existing, fromDraft(draft), now)
      : createMedicine(draft, now)
    const photoPath = photo === undefined ? medicine.photoPath : (photos[0]?.photoPath ?? null)
    return {
      medicines: { put: [{ ...medicine, id, locationId, photoPath }] },
      locations: { put: places.created },
      photos,
    }
  }
