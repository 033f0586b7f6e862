import { listContents, unzip, zip } from 'react-native-zip-archive'
import { archive } from '@/platform/archive'
import { files } from '@/platform/files'

jest.mock('@/platform/files', () => ({ files: { exists: jest.fn() } }))
jest.mock('react-native-zip-archive', () => ({
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}))

beforeEach(() => jest.resetAllMocks())

test('packs the folder itself, since a list of files would lose the subfolders', async () => {
  await archive.pack('/staging', '/b.zip')
  expect(zip).toHaveBeenCalledWith('/staging', '/b.zip')
})

test('lists files with their unpacked size, and no folders', async () => {
  listContents.mockResolvedValue([
    { path: 'photos/', size: 0, compressedSize: 0, isDirectory: true },
    { path: 'photos/a.jpg', size: 90, compressedSize: 80, isDirectory: false },
  ])
  expect(await archive.list('/b.zip')).toEqual([{ name: 'photos/a.jpg', size: 90 }])
})

test('unpacks only the entry asked for', async () => {
  files.exists.mockResolvedValue(true)
  expect(await archive.extract('/b.zip', 'photos/a.jpg', '/out')).toBe('/out/photos/a.jpg')
  expect(unzip).toHaveBeenCalledWith('/b.zip', '/out', { entries: ['photos/a.jpg'] })
})

test('rejects an entry that the library passed over', async () => {
  files.exists.mockResolvedValue(false)
  await expect(archive.extract('/b.zip', 'link', '/out')).rejects.toThrow('did not unpack')
})

test.each([
  ['list', 'ERR_FILE_NOT_FOUND', listContents],
  ['list', 'ERR_CORRUPT_ARCHIVE', listContents],
  ['extract', 'ERR_UNZIP', unzip],
  ['extract', 'ERR_UNSAFE_PATH', unzip],
  ['pack', 'ERR_ZIP', zip],
])('%s rejects on %s', async (method, code, call) => {
  call.mockRejectedValue({ code })
  await expect(archive[method]('/a', 'b', '/c')).rejects.toEqual({ code })
})
