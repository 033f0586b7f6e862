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
  const fields = columns.map(column =>
    booleans.includes(column)
      ? `'${column}', json(iif(${column}, 'true', 'false'))`
      : `'${column}', ${column}`,
  )
  // One JSON text crosses from SQLite to JavaScript far faster than a hundred thousand cells do.
  const readSql = `SELECT json_group_array(json_object(${fields.join()})) AS json FROM ${name}`
  const dropSql = `DELETE FROM ${name} WHERE id = ?`

  return {
    read: async (database: SqlDatabase): Promise<Row[]> => {
      const [result] = await database.query(readSql)
      // Rows were validated on their way in, and STRICT tables hold each column to its type.
      return JSON.parse(String(result?.json)) as Row[]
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
