export type SqlValue = string | number | null
export type SqlRow = Record<string, SqlValue>

export interface SqlStatement {
  /** A single statement: the phone's driver ignores whatever follows the first. */
  sql: string
  params?: SqlValue[]
}

export interface SqlDatabase {
  /** Runs one statement outside any transaction, so it also serves for pragmas. */
  query(sql: string): Promise<SqlRow[]>
  /** Commits every statement or none. An empty list does nothing. */
  transact(statements: SqlStatement[]): Promise<void>
  close(): void
}

export type OpenDatabase = () => Promise<SqlDatabase>
