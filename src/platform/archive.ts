import { listContents, unzip, zip } from 'react-native-zip-archive'
import type { Archive } from '@/shared/services'
import { files } from './files'

export const archive: Archive = {
  async pack(dir, zipPath) {
    await zip(dir, zipPath)
  },
  async list(zipPath) {
    const entries = await listContents(zipPath)
    return entries
      .filter(entry => !entry.isDirectory)
      .map(({ path, size }) => ({ name: path, size }))
  },
  async extract(zipPath, entryName, dir) {
    await unzip(zipPath, dir, { entries: [entryName] })
    const path = `${dir}/${entryName}`
    // The library passes over a symbolic link and still reports success.
    if (!(await files.exists(path))) {
      throw new Error(`${entryName} did not unpack to a file`)
    }
    return path
  },
}
