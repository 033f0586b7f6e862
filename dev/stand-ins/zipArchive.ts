import { configure, Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js'
import { zipSync } from 'fflate'
import { oncePerObject } from '@/shared/lib'
import type { Archive } from '@/shared/services'
import type { Bytes, MemoryDisk } from './memoryDisk'

configure({ useWebWorkers: false })

const entriesOf = oncePerObject(async (zip: Bytes) => {
  const entries = await new ZipReader(new Uint8ArrayReader(zip)).getEntries()
  return new Map(entries.filter(entry => !entry.directory).map(entry => [entry.filename, entry]))
})

/** Real zips. zip.js reads them because it checks each entry's CRC, as the phone's library does. */
export const createZipArchive = (disk: MemoryDisk): Archive => ({
  async pack(dir, zipPath) {
    const files = disk
      .pathsBelow(dir)
      .map(path => [path.slice(dir.length + 1), disk.read(path)] as const)
    await disk.write(zipPath, zipSync(Object.fromEntries(files)))
  },

  async list(zipPath) {
    const entries = await entriesOf(disk.read(zipPath))
    return [...entries].map(([name, entry]) => ({ name, size: entry.uncompressedSize }))
  },

  async extract(zipPath, entryName, dir) {
    const entry = (await entriesOf(disk.read(zipPath))).get(entryName)
    if (!entry) {
      throw new Error(`No such entry: ${entryName}`)
    }
    const path = `${dir}/${entryName}`
    await disk.write(path, await entry.getData(new Uint8ArrayWriter(), { checkSignature: true }))
    return path
  },
})
