import { clear, createStore, del, entries, promisifyRequest, set, values } from 'idb-keyval'
import { oncePerObject } from '@/shared/lib'
import type { SqlStatement } from '@/shared/services'
import { type Bytes, createMemoryDisk } from '../stand-ins/memoryDisk'
import type { DatabaseFile } from '../stand-ins/sqlJsDatabase'

const fileStore = createStore('medlar-files', 'files')
const databaseStore = createStore('medlar-database', 'database')

const MAX_REPLAYED = 300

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

/**
 * A snapshot under key 0, then the transactions since. sql.js can only save its whole file, which
 * would make a small edit cost as much as the cabinet is large.
 */
export const loadBrowserDatabaseFile = async (): Promise<DatabaseFile> => {
  const [first, ...rest] = await values<unknown>(databaseStore)
  let stored = { snapshot: first as Bytes | undefined, since: rest as SqlStatement[][] }

  return {
    read: () => stored,
    async write(statements, takeSnapshot) {
      const since = [...stored.since, statements]
      // A migration or a wipe has no parameters, and must leave nothing of the old file behind.
      if (since.flat().length < MAX_REPLAYED && statements.every(({ params }) => params)) {
        await set(since.length, statements, databaseStore)
        stored = { ...stored, since }
        return
      }
      const snapshot = takeSnapshot()
      await databaseStore('readwrite', store => {
        store.clear()
        store.put(snapshot, 0)
        return promisifyRequest(store.transaction)
      })
      stored = { snapshot, since: [] }
    },
  }
}

export const clearBrowserStorage = async () => {
  await Promise.all([clear(fileStore), clear(databaseStore)])
  localStorage.clear()
}
