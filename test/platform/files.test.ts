import * as fs from '@dr.pogodin/react-native-fs'
import { files, makePrivateDataDir } from '@/platform/files'
import { fromFileUri } from '@/platform/fileUri'
import { NotUtf8Error } from '@/shared/services'

// The decoder that a phone gets, in place of Node's own.
jest.mock('expo', () => {
  globalThis.TextDecoder = jest.requireActual('expo/src/winter/TextDecoder').TextDecoder
  return {}
})
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/Documents',
  CachesDirectoryPath: '/app/Caches',
  TemporaryDirectoryPath: '/app/tmp/',
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  readdir: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}))

const readBytes = bytes => {
  fs.readFile.mockImplementation(async (_path, encoding) => Buffer.from(bytes).toString(encoding))
  return files.readText('/file')
}

beforeEach(() => {
  jest.resetAllMocks()
  fs.exists.mockResolvedValue(true)
  fs.readDir.mockImplementation(async dir => [{ path: `${dir.replace(/\/$/, '')}/copy` }])
})

test.each([
  ['', ''],
  ['Thuốc Ντεπόν 💊', 'Thuốc Ντεπόν 💊'],
  ['\uFEFF{}', '{}'],
  ['a real \uFFFD', 'a real \uFFFD'],
])('reads %j as %j', async (stored, text) => {
  expect(await readBytes(stored)).toBe(text)
})

test.each([
  ['Latin-1', Buffer.from('Küche', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFname', 'utf16le')],
  ['a character cut short', Buffer.from('💊').subarray(0, 3)],
])('refuses to read %s', async (_kind, bytes) => {
  await expect(readBytes(bytes)).rejects.toBeInstanceOf(NotUtf8Error)
})

test('a failed read is not blamed on the encoding', async () => {
  const failure = new Error('ENOENT')
  fs.readFile.mockRejectedValue(failure)
  await expect(files.readText('/file')).rejects.toBe(failure)
})

test('a missing path lists as empty and counts as removed', async () => {
  fs.exists.mockResolvedValue(false)
  expect(await files.list('/gone')).toEqual([])
  await files.remove('/gone')
  expect(fs.unlink).not.toHaveBeenCalled()
})

test('gives names, sizes and the free space of internal storage', async () => {
  fs.readdir.mockResolvedValue(['a.jpg'])
  fs.stat.mockResolvedValue({ size: 12 })
  fs.getFSInfo.mockResolvedValue({ totalSpace: 900, freeSpace: 34, freeSpaceEx: 56 })
  expect(await files.list('/photos')).toEqual(['a.jpg'])
  expect(await files.sizeOf('/photos/a.jpg')).toBe(12)
  expect(await files.freeSpace()).toBe(34)
})

test.each([
  { method: 'copy', args: ['/a', '/b'], call: 'copyFile', extra: [] },
  { method: 'makeDir', args: ['/a'], call: 'mkdir', extra: [] },
  { method: 'remove', args: ['/a'], call: 'unlink', extra: [] },
  { method: 'writeText', args: ['/a', 'é'], call: 'writeFile', extra: ['utf8'] },
])('$method calls $call and passes its failure on', async ({ method, args, call, extra }) => {
  fs[call].mockRejectedValue(new Error('EIO'))
  await expect(files[method](...args)).rejects.toThrow('EIO')
  expect(fs[call]).toHaveBeenCalledWith(...args, ...extra)
})

test('an address escapes what a path may hold, and turns back into it', () => {
  const uri = files.uriOf('/My Files/50%#1?é.jpg')
  expect(uri).toBe('file:///My%20Files/50%25%231%3F%C3%A9.jpg')
  expect(fromFileUri(uri)).toBe('/My Files/50%#1?é.jpg')
})

test('the data folder is kept out of iCloud', async () => {
  await makePrivateDataDir()
  expect(files.dataDir).toBe('/app/Documents/cabinet')
  expect(fs.mkdir).toHaveBeenCalledWith(files.dataDir, { NSURLIsExcludedFromBackupKey: true })
})

test.each([
  ['iOS', '/app/tmp/', ['/app/Caches/copy', '/app/tmp/copy']],
  ['Android', '/app/Caches', ['/app/Caches/copy']],
])('%s: empties each temporary folder once', async (_system, TemporaryDirectoryPath, removed) => {
  jest.resetModules()
  jest.doMock('@dr.pogodin/react-native-fs', () => ({ ...fs, TemporaryDirectoryPath }))
  await jest.requireActual('@/platform/files').files.clearTemporary()
  expect(fs.unlink.mock.calls.flat()).toEqual(removed)
})
