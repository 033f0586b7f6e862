import sumBy from 'lodash-es/sumBy'
import { withScratchDir } from '@/shared/files'
import { type ArchiveEntry, type ChosenFile, NotUtf8Error, type Services } from '@/shared/services'
import { type Manifest, MANIFEST_NAME, MAX_PHOTO_BYTES, photoEntryName } from './manifest'
import { parseManifest } from './parseManifest'
import { assertFreeSpace, assertManifestFits, invalidBackup } from './refusals'
import { unlessDamaged } from './unlessDamaged'

/** A backup that has been checked. Its photos are still packed. */
export interface Backup {
  zipPath: string
  manifest: Manifest
  /** By medicine id. */
  photoEntries: ReadonlyMap<string, ArchiveEntry>
}

type ReadServices = Pick<Services, 'archive' | 'files'>

/** Unpacked, then copied in, with room for thumbnails and the database's journal. */
const SPACE_PER_BYTE = 3

/** Some Windows tools write backslashes, and some programs write UUIDs in capitals. */
const plainName = ({ name }: ArchiveEntry) =>
  name.replaceAll('\\', '/').replace(/^\.\//, '').toLowerCase()

/** At the top, or inside the one folder that zipping it again on a computer wraps round it. */
const findManifest = (entries: ArchiveEntry[]): ArchiveEntry => {
  const wrapped = entries.filter(
    entry => plainName(entry).replace(/^[^/]+\//, '') === MANIFEST_NAME,
  )
  const top = wrapped.find(entry => plainName(entry) === MANIFEST_NAME)
  const [found, rival] = top ? [top] : wrapped
  if (!found || rival) {
    throw invalidBackup(`It holds ${rival ? 'more than one' : 'no'} ${MANIFEST_NAME}.`)
  }
  return found
}

const readManifestText = (zipPath: string, entry: ArchiveEntry, { archive, files }: ReadServices) =>
  withScratchDir(files, async dir => {
    assertManifestFits(entry.size)
    const path = await unlessDamaged(files, entry, () => archive.extract(zipPath, entry.name, dir))
    if (path === null) {
      throw invalidBackup('Its manifest is damaged, or locked with a password.')
    }
    assertManifestFits(await files.sizeOf(path))
    return files.readText(path).catch((error: unknown) => {
      throw error instanceof NotUtf8Error ? invalidBackup('Its manifest is not UTF-8 text.') : error
    })
  })

export const readBackup = async ({ path }: ChosenFile, services: ReadServices): Promise<Backup> => {
  const entries = await services.archive.list(path).catch(() => {
    throw invalidBackup('It is not a zip file, or it was cut short.')
  })
  const manifestEntry = findManifest(entries)
  const manifest = parseManifest(await readManifestText(path, manifestEntry, services))

  const folder = plainName(manifestEntry).slice(0, -MANIFEST_NAME.length)
  const entriesByName = new Map(entries.map(entry => [plainName(entry), entry]))
  const photoEntries = new Map(
    manifest.medicines.flatMap(({ id }) => {
      const entry = entriesByName.get(folder + photoEntryName(id))
      return entry ? [[id, entry] as const] : []
    }),
  )

  const photoBytes = sumBy([...photoEntries.values()], ({ size }) =>
    size > MAX_PHOTO_BYTES ? 0 : size,
  )
  await assertFreeSpace(services.files, SPACE_PER_BYTE * (manifestEntry.size + photoBytes))
  return { zipPath: path, manifest, photoEntries }
}
