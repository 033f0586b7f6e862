import zipObject from 'lodash-es/zipObject'
import type { Database, SqlJsStatic, Statement } from 'sql.js'
import type { SqlDatabase, SqlRow, SqlStatement } from '@/shared/services'
import type { Bytes } from './memoryDisk'

/** Where the database rests between launches. */
export interface DatabaseFile {
  read(): { snapshot: Bytes | undefined; since: SqlStatement[][] }
  /** Stores a transaction, as its statements or as a new snapshot, all or nothing. */
  write(statements: SqlStatement[], takeSnapshot: () => Bytes): Promise<void>
}

const runAll = (database: Database, statements: SqlStatement[]) => {
  const prepared = new Map<string, Statement>()
  database.run('BEGIN')
  for (const { sql, params } of statements) {
    const statement = prepared.get(sql) ?? database.prepare(sql)
    prepared.set(sql, statement)
    statement.run(params)
  }
  database.run('COMMIT')
  prepared.forEach(statement => statement.free())
}

/** Runs the app's own SQL on SQLite compiled to WebAssembly. */
export const openSqlJs = (sqlJs: SqlJsStatic, file: DatabaseFile): SqlDatabase => {
  const pragmas: string[] = []

  const connect = () => {
    const { snapshot, since } = file.read()
    const connection = new sqlJs.Database(snapshot?.slice())
    pragmas.forEach(pragma => connection.run(pragma))
    runAll(connection, since.flat())
    return connection
  }

  let database = connect()

  // Exporting reopens the connection, which forgets its pragmas.
  const takeSnapshot = () => {
    const bytes = database.export() as Bytes
    pragmas.forEach(pragma => database.run(pragma))
    return bytes
  }

  const select = (sql: string) =>
    database
      .exec(sql)
      .flatMap(({ columns, values }) => values.map(cells => zipObject(columns, cells) as SqlRow))

  return {
    query(sql) {
      if (/^PRAGMA.*=/.test(sql)) {
        pragmas.push(sql)
      }
      return Promise.resolve(sql).then(select)
    },

    async transact(statements) {
      if (statements.length === 0) {
        return
      }
      try {
        runAll(database, statements)
        await file.write(statements, takeSnapshot)
      } catch (error) {
        database.close()
        database = connect()
        throw error
      }
    },

    close: () => database.close(),
  }
}
