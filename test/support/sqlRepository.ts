import initSqlJs from 'sql.js'
import { createSqlRepository } from '@/entities/cabinet'
import { openSqlJs } from '../../dev/stand-ins/sqlJsDatabase'

let loading

export const loadSqlJs = () => (loading ??= initSqlJs())

/** The app's real repository and SQL, with its database as a file on that disk. */
export const createRepositoryOn = disk => {
  const path = `${disk.dataDir}/medlar.db`
  const file = {
    read: () => ({ snapshot: disk.contents.get(path), since: [] }),
    write: (_, takeSnapshot) => disk.write(path, takeSnapshot()),
  }
  let database
  const open = async () => (database = openSqlJs(await loadSqlJs(), file))
  return { ...createSqlRepository(open), close: () => database.close() }
}
