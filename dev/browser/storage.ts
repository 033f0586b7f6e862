import { clear, createStore, del, entries, set, setMany, values } from 'idb-keyval'
import { oncePerObject } from '@/shared/lib'
import { type Bytes, createMemoryDisk } from '../stand-ins/memoryDisk'
import type { DatabaseFile } from '../stand-ins/sqlJsDatabase'

const fileStore = createStore('medlar-files', 'files')
const blockStore = createStore('medlar-database', 'blocks')

const BLOCK_BYTES = 64 * 1024

const addressOf = oncePerObject((bytes: Bytes) => URL.createObjectURL(new Blob([bytes])))

/** A disk whose data folder lasts across reloads. */
export const loadBrowserDisk = async () => {
  const disk = createMemoryDisk({
    contents: new Map(await entries<string, Bytes>(fileStore)),
    onChange: async (path, bytes) => {
      if (path.startsWith(disk.dataDir)) {
        await (bytes ? set(path, bytes, fileStore) : del(path, fileStore))
      }
    },
  })
  const uriOf = (path: string) => {
    const bytes = disk.contents.get(path)
    return bytes ? addressOf(bytes) : 'data:,'
  }
  return { ...disk, uriOf }
}

/** SQLite's pages are multiples of four bytes, which lets them be compared four at a time. */
const wordsOf = (bytes: Uint8Array) =>
  new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4)

const differ = (a: Uint8Array, b: Uint8Array) => {
  const [left, right] = [wordsOf(a), wordsOf(b)]
  for (let index = 0; index < left.length; index++) {
    if (left[index] !== right[index]) {
      return true
    }
  }
  return false
}

/** Stores only the blocks that changed, as SQLite does, so a small edit stays a small write. */
export const loadBrowserDatabaseFile = async (): Promise<DatabaseFile> => {
  let stored: Uint8Array = new Uint8Array(
    await new Blob(await values<Bytes>(blockStore)).arrayBuffer(),
  )
  return {
    read: () => stored,
    async write(bytes) {
      const changed: [number, Uint8Array][] = []
      for (let start = 0; start < bytes.length; start += BLOCK_BYTES) {
        const block = bytes.subarray(start, start + BLOCK_BYTES)
        if (differ(block, stored.subarray(start, start + BLOCK_BYTES))) {
          changed.push([start, block.slice()])
        }
      }
      await setMany(changed, blockStore)
      stored = bytes
    },
  }
}

export const clearBrowserStorage = async () => {
  await Promise.all([clear(fileStore), clear(blockStore)])
  localStorage.clear()
}
