import { NitroModules } from 'react-native-nitro-modules'
import { openDatabase } from '@/platform/database'
import { makePrivateDataDir } from '@/platform/files'

jest.mock('@/platform/files', () => ({ DATA_FOLDER: 'cabinet', makePrivateDataDir: jest.fn() }))
// Only the native half is replaced, so the driver's own queue and its refusals are real.
jest.mock('react-native-nitro-modules', () => {
  const hybrid = {
    open: jest.fn(),
    close: jest.fn(),
    executeAsync: jest.fn(),
    executeBatchAsync: jest.fn(),
  }
  return { NitroModules: { createHybridObject: () => hybrid } }
})

const native = NitroModules.createHybridObject('NitroSQLite')
let database

beforeEach(async () => {
  jest.resetAllMocks()
  database = await openDatabase()
})

afterEach(() => database.close())

test('opens medlar.db in the data folder, after making that folder', () => {
  expect(native.open).toHaveBeenCalledWith('medlar.db', 'cabinet')
  expect(makePrivateDataDir.mock.invocationCallOrder[0]).toBeLessThan(
    native.open.mock.invocationCallOrder[0],
  )
})

test('a query runs outside a batch and gives its rows', async () => {
  native.executeAsync.mockResolvedValue({ results: [{ user_version: 1 }] })
  expect(await database.query('PRAGMA user_version')).toEqual([{ user_version: 1 }])
  expect(native.executeBatchAsync).not.toHaveBeenCalled()
})

test.each([
  [{ sql: 'A' }, { query: 'A' }],
  [{ sql: 'A', params: [] }, { query: 'A' }],
  [
    { sql: 'A', params: [null, 0, ''] },
    { query: 'A', params: [null, 0, ''] },
  ],
])('sends %j as %j', async (statement, command) => {
  await database.transact([statement])
  expect(native.executeBatchAsync).toHaveBeenCalledWith('medlar.db', [command])
})

test.each([
  [0, []],
  [60_000, [60_000]],
])('%i statements make batches of %j', async (length, batches) => {
  await database.transact(Array.from({ length }, (_, index) => ({ sql: 'A', params: [index] })))
  expect(native.executeBatchAsync.mock.calls.map(([, batch]) => batch.length)).toEqual(batches)
})

test('a failed batch rejects, and the next one still runs', async () => {
  native.executeBatchAsync.mockRejectedValueOnce(new Error('database or disk is full'))
  await expect(database.transact([{ sql: 'A' }])).rejects.toThrow('disk is full')
  await expect(database.transact([{ sql: 'B' }])).resolves.toBeUndefined()
})

test('opens again after closing with work still queued', async () => {
  native.executeAsync
    .mockRejectedValueOnce(new Error('malformed'))
    .mockResolvedValue({ results: [] })
  const reads = [database.query('A'), database.query('B')]
  await expect(Promise.all(reads)).rejects.toThrow('malformed')
  database.close()
  database = await openDatabase()
  expect(await reads[1]).toEqual([])
  expect(native.open).toHaveBeenCalledTimes(2)
})

test('opens again after a failure to open', async () => {
  database.close()
  native.open.mockImplementationOnce(() => {
    throw new Error('unable to open database file')
  })
  await expect(openDatabase()).rejects.toThrow('unable to open')
  database = await openDatabase()
  expect(native.open).toHaveBeenCalledTimes(3)
})
