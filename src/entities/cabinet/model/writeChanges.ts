import type { Files } from '@/shared/services'
import { deriveReminders } from '../reminders/deriveReminders'
import { copyPhotosIn, removeStoredPhotos } from '../storage/photoFolder'
import type { CabinetRepository } from '../storage/repository'
import { assertRoomFor, type Cabinet, type Changes, withChanges } from './cabinet'

interface WriteContext {
  repository: CabinetRepository
  files: Files
  now: Date
  publish: (cabinet: Cabinet) => void
}

const photosLetGo = (before: Cabinet, after: Cabinet, { wipe, medicines }: Changes): string[] => {
  const ids = wipe
    ? [...before.medicines.keys()]
    : [...(medicines?.put ?? []).map(({ id }) => id), ...(medicines?.drop ?? [])]
  return ids.flatMap(id => {
    const photoPath = before.medicines.get(id)?.photoPath
    return photoPath && photoPath !== after.medicines.get(id)?.photoPath ? photoPath : []
  })
}

/**
 * The one write path. New files come before the transaction and old ones go after it, so a crash
 * at any point leaves the old cabinet or the new one, and at worst a spare file for start-up.
 */
export const writeChanges = async (
  before: Cabinet,
  changes: Changes,
  { repository, files, now, publish }: WriteContext,
): Promise<void> => {
  const changed = withChanges(before, changes)
  assertRoomFor(changed.medicines.size)
  const derived = deriveReminders({ before, after: changed, changes }, now)
  const after = withChanges(changed, { reminders: derived })

  const { photos = [], reminders: { put = [], drop = [] } = {} } = changes
  try {
    await copyPhotosIn(files, photos)
    await repository.write({
      ...changes,
      reminders: { put: put.concat(derived.put), drop: drop.concat(derived.drop) },
    })
  } catch (error) {
    await removeStoredPhotos(
      files,
      photos.map(({ photoPath }) => photoPath),
    )
    throw error
  }

  publish(after)
  await removeStoredPhotos(files, photosLetGo(before, after, changes))
}
