import { changeSettings } from '@/entities/cabinet'
import { storedPhoto } from '@/entities/medicine'
import { prepareOutgoingFile, withScratchDir } from '@/shared/files'
import { bestEffort } from '@/shared/lib'
import type { BackupJob } from './job'
import { MANIFEST_NAME, photoEntryName, toManifest } from './manifest'
import { assertManifestFits } from './refusals'

/** Lays the backup out in a folder, and gives the number of photos whose file was missing. */
const stageBackup = async (dir: string, now: Date, { keeper, services, onProgress }: BackupJob) => {
  const { files } = services
  const cabinet = keeper.store.getState()
  const photos = [...cabinet.medicines.values()].flatMap(({ id, photoPath }) =>
    photoPath ? { id, path: storedPhoto(files, photoPath).full } : [],
  )
  const copied = new Set<string>()

  await files.makeDir(`${dir}/photos`)
  for (const [index, { id, path }] of photos.entries()) {
    if (await files.exists(path)) {
      await files.copy(path, `${dir}/${photoEntryName(id)}`)
      copied.add(id)
    }
    onProgress((index + 1) / (photos.length + 1))
  }

  const manifestPath = `${dir}/${MANIFEST_NAME}`
  await files.writeText(
    manifestPath,
    JSON.stringify(toManifest(cabinet, copied, now.toISOString())),
  )
  assertManifestFits(await files.sizeOf(manifestPath))
  return photos.length - copied.size
}

export const exportBackup = async (job: BackupJob) => {
  const { archive, clock, files, shareSheet } = job.services
  const now = clock.now()
  const zipPath = await prepareOutgoingFile(files, 'medicines-backup.zip', now)
  const missingPhotos = await withScratchDir(files, async dir => {
    const missing = await stageBackup(dir, now, job)
    await archive.pack(dir, zipPath)
    return missing
  })

  const outcome = await shareSheet.shareFile(zipPath, 'application/zip')
  const recordExport = () => job.keeper.apply(changeSettings({ lastExportAt: now.toISOString() }))
  if (outcome === 'shared') {
    await bestEffort(recordExport())
  } else if (outcome === 'cancelled') {
    await bestEffort(files.remove(zipPath))
  }
  return { outcome, missingPhotos, recordExport }
}
