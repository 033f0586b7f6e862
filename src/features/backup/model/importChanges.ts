import omitBy from 'lodash-es/omitBy'
import { type Cabinet, type Change, type Changes, EMPTY_CABINET } from '@/entities/cabinet'
import { createLocationResolver } from '@/entities/location'
import { freshPhotoPath, type Medicine, type PhotoFiles } from '@/entities/medicine'
import { asCancelled, type Reminder } from '@/entities/reminder'
import type { Manifest } from './manifest'

export type ImportMode = 'replace' | 'merge'

/** By medicine id. */
type UnpackedPhotos = ReadonlyMap<string, PhotoFiles>

/** What an import would do to the medicines. On Merge, a tie goes to the record on this phone. */
export const compareWithBackup = ({ medicines }: Cabinet, manifest: Manifest, mode: ImportMode) => {
  const incoming = manifest.medicines.filter(
    ({ id, updatedAt }) => mode === 'replace' || updatedAt > (medicines.get(id)?.updatedAt ?? ''),
  )
  const updated = incoming.filter(({ id }) => medicines.has(id)).length
  return {
    incoming,
    updated,
    added: incoming.length - updated,
    removed: mode === 'replace' ? medicines.size - updated : 0,
  }
}

/** Custom reminders unite by id, and a cancelled one wins. The write path makes the expiry ones. */
const incomingReminders = (cabinet: Cabinet, manifest: Manifest, now: Date): Reminder[] => {
  const medicineIds = new Set([
    ...cabinet.medicines.keys(),
    ...manifest.medicines.map(({ id }) => id),
  ])
  const united = new Map<string, Reminder>()
  for (const row of manifest.reminders) {
    if (row.kind !== 'custom' || !medicineIds.has(row.medicineId)) {
      continue
    }
    const known = united.get(row.id) ?? cabinet.reminders.get(row.id)
    const reminder = { ...row, fireDay: null, notificationId: null }
    if (row.state === 'cancelled' && known?.state !== 'cancelled') {
      united.set(row.id, asCancelled(known ?? reminder))
    } else if (!known) {
      united.set(
        row.id,
        row.fireAt > now.toISOString() ? reminder : { ...reminder, state: 'fired' },
      )
    }
  }
  return [...united.values()]
}

const mergeIn =
  (manifest: Manifest, unpacked: UnpackedPhotos): Change =>
  (cabinet, now) => {
    const places = createLocationResolver(cabinet.locations)
    const placeIds = new Map<string | null, string | null>(
      manifest.locations.map(({ id, name }) => [id, places.idFor(name, id)]),
    )
    const photos: NonNullable<Changes['photos']> = []
    const photoPathFor = ({ id }: Medicine) => {
      const from = unpacked.get(id)
      if (!from) {
        return cabinet.medicines.get(id)?.photoPath ?? null
      }
      const photoPath = freshPhotoPath()
      photos.push({ photoPath, from })
      return photoPath
    }

    const medicines = compareWithBackup(cabinet, manifest, 'merge').incoming.map(medicine => ({
      ...medicine,
      locationId: placeIds.get(medicine.locationId) ?? null,
      photoPath: photoPathFor(medicine),
    }))
    const reminders = incomingReminders(cabinet, manifest, now)
    return {
      medicines: { put: medicines },
      locations: { put: places.created },
      reminders: { put: reminders },
      photos,
      // A file that brings nothing new changes nothing, and so repeats no warning either.
      rearm: medicines.length + places.created.length + reminders.length > 0,
    }
  }

/** A Merge into an empty cabinet, where the emptying is part of the same transaction. */
const replaceWith =
  (manifest: Manifest, unpacked: UnpackedPhotos): Change =>
  ({ settings }, now) => ({
    ...mergeIn(manifest, unpacked)(EMPTY_CABINET, now),
    wipe: true,
    settings: { ...settings, ...omitBy(manifest.settings, value => value === null) },
  })

export const IMPORT_CHANGES = { merge: mergeIn, replace: replaceWith }
