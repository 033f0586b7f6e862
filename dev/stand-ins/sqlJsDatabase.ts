import type { SqlJsStatic, Statement } from 'sql.js'
import type { SqlDatabase, SqlRow, SqlStatement } from '@/shared/services'

/** Where the database's bytes rest between launches. */
export interface DatabaseFile {
  read(): Uint8Array | undefined
  /** All or nothing, as SQLite's own commit is. */
  write(bytes: Uint8Array): Promise<void>
}

/** Runs the app's own SQL on SQLite compiled to WebAssembly. */
export const openSqlJs = (sqlJs: SqlJsStatic, file: DatabaseFile): SqlDatabase => {
  const connect = () => new sqlJs.Database(file.read()?.slice())
  const pragmas: string[] = []
  let database = connect()

  const runAll = (statements: SqlStatement[]) => {
    const prepared = new Map<string, Statement>()
    database.run('BEGIN')
    for (const { sql, params } of statements) {
      const statement = prepared.get(sql) ?? database.prepare(sql)
      prepared.set(sql, statement)
      statement.run(params)
    }
    database.run('COMMIT')
  }

  const select = (sql: string): SqlRow[] => {
    const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql)
    return values.map(cells => {
      const row: SqlRow = {}
      columns.forEach((column, index) => (row[column] = cells[index] as SqlRow[string]))
      return row
    })
  }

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
        runAll(statements)
        await file.write(database.export())
      } catch (error) {
        database.close()
        database = connect()
        throw error
      } finally {
        // Exporting reopens the connection, which forgets its pragmas.
        pragmas.forEach(pragma => database.run(pragma))
      }
    },

    close: () => database.close(),
  }
}
