import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  readdir,
  readDir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs'
import { toByteArray } from 'base64-js'
import type { Files } from '@/shared/services'
import { toFileUri } from './fileUri'
import { decodeUtf8 } from './utf8'

/** Inside the document directory, which is also where the database driver starts from. */
export const DATA_FOLDER = 'cabinet'

/** One folder on Android. On iOS the pickers write to tmp and everything else to Caches. */
const TEMPORARY_DIRS = [...new Set([CachesDirectoryPath, TemporaryDirectoryPath])]

const remove = async (path: string) => {
  if (await exists(path)) {
    await unlink(path)
  }
}

const emptyDir = async (dir: string) => {
  const entries = (await exists(dir)) ? await readDir(dir) : []
  await Promise.all(entries.map(entry => remove(entry.path)))
}

export const files: Files = {
  dataDir: `${DocumentDirectoryPath}/${DATA_FOLDER}`,
  cacheDir: CachesDirectoryPath,
  uriOf: toFileUri,
  exists,
  sizeOf: async path => (await stat(path)).size,
  freeSpace: async () => (await getFSInfo()).freeSpace,
  list: async dir => ((await exists(dir)) ? readdir(dir) : []),
  makeDir: dir => mkdir(dir),
  copy: (from, to) => copyFile(from, to),
  remove,
  // The library's own UTF-8 reading replaces bad bytes without saying so.
  readText: async path => decodeUtf8(toByteArray(await readFile(path, 'base64'))),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  async clearTemporary() {
    await Promise.all(TEMPORARY_DIRS.map(emptyDir))
  },
}

/** Marks a folder that already exists too, since iOS does not promise to keep the mark. */
export const makePrivateDataDir = (): Promise<void> =>
  mkdir(files.dataDir, { NSURLIsExcludedFromBackupKey: true })
