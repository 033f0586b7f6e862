import { assertRoomFor } from '@/entities/cabinet'
import type { PhotoFiles } from '@/entities/medicine'
import { withScratchDir } from '@/shared/files'
import { bestEffort } from '@/shared/lib'
import { compareWithBackup, IMPORT_CHANGES, type ImportMode } from './importChanges'
import type { BackupJob } from './job'
import { createPhotoUnpacker } from './photoUnpacker'
import type { Backup } from './readBackup'

export interface ImportSummary {
  imported: number
  /** Already on this phone, and as new or newer there. */
  kept: number
  skippedPhotos: number
}

export const importBackup = async (
  { zipPath, manifest, photoEntries }: Backup,
  mode: ImportMode,
  { keeper, services, onProgress }: BackupJob,
): Promise<ImportSummary> => {
  const cabinet = keeper.store.getState()
  const { incoming, added, removed } = compareWithBackup(cabinet, manifest, mode)
  assertRoomFor(cabinet.medicines.size + added - removed)
  const pictured = incoming.filter(({ id, photoPath }) => photoPath || photoEntries.has(id))
  const photos = new Map<string, PhotoFiles>()

  await withScratchDir(services.files, async dir => {
    const { unpack, rendered } = createPhotoUnpacker(zipPath, dir, services)
    try {
      for (const [index, { id }] of pictured.entries()) {
        const entry = photoEntries.get(id)
        const photo = entry && (await unpack(entry))
        if (photo) {
          photos.set(id, photo)
        }
        onProgress((index + 1) / (pictured.length + 1))
      }
      await keeper.apply(IMPORT_CHANGES[mode](manifest, photos))
    } finally {
      for (const path of rendered) {
        await bestEffort(services.files.remove(path))
      }
    }
  })

  return {
    imported: incoming.length,
    kept: manifest.medicines.length - incoming.length,
    skippedPhotos: pictured.length - photos.size,
  }
}
