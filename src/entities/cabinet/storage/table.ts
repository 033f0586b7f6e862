import type { SqlDatabase, SqlStatement, SqlValue } from '@/shared/services'

type Stored = Record<string, SqlValue | boolean>

/** The SQL for a table whose columns are a schema's fields. SQLite keeps `booleans` as 0 and 1. */
export const defineTable = <Row extends Stored>(
  name: string,
  schema: { entries: Record<keyof Row, unknown> },
  booleans: (keyof Row & string)[] = [],
) => {
  const columns = Object.keys(schema.entries)
  const placeholders = columns.map(() => '?')
  const putSql = `INSERT OR REPLACE INTO ${name} (${columns.join()}) VALUES (${placeholders.join()})`
  const dropSql = `DELETE FROM ${name} WHERE id = ?`

  return {
    read: async (database: SqlDatabase): Promise<Row[]> => {
      const rows: Stored[] = await database.query(`SELECT ${columns.join()} FROM ${name}`)
      for (const row of rows) {
        booleans.forEach(column => (row[column] = row[column] === 1))
      }
      // Rows were validated on their way in, and STRICT tables hold each column to its type.
      return rows as Row[]
    },
    put: (row: Row): SqlStatement => ({
      sql: putSql,
      params: columns.map(column => {
        const value = row[column] ?? null
        return typeof value === 'boolean' ? Number(value) : value
      }),
    }),
    drop: (id: string): SqlStatement => ({ sql: dropSql, params: [id] }),
    wipe: { sql: `DELETE FROM ${name}` },
  }
}
