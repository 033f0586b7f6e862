import { open, type BatchQueryCommand } from 'react-native-nitro-sqlite'
import type { OpenDatabase, SqlRow, SqlStatement } from '@/shared/services'
import { DATA_FOLDER, makePrivateDataDir } from './files'

/** The driver reads `params: []` as "run for no rows" and would skip the statement. */
const toCommand = ({ sql, params }: SqlStatement): BatchQueryCommand =>
  params?.length ? { query: sql, params } : { query: sql }

/** The driver refuses to close while work is queued, and to open again until it has closed. */
let closing = Promise.resolve()

export const openDatabase: OpenDatabase = async () => {
  await Promise.allSettled([closing])
  await makePrivateDataDir()
  const connection = open({ name: 'medlar.db', location: DATA_FOLDER })

  let idle: Promise<unknown> = Promise.resolve()
  const track = <Result>(work: Promise<Result>) => {
    idle = Promise.allSettled([work])
    return work
  }

  return {
    query: async sql => (await track(connection.executeAsync<SqlRow>(sql))).rows._array,
    async transact(statements) {
      if (statements.length > 0) {
        // A batch rolls back after a failed COMMIT, which the driver's `transaction` does not.
        await track(connection.executeBatchAsync(statements.map(toCommand)))
      }
    },
    close() {
      closing = idle.then(() => connection.close())
    },
  }
}
