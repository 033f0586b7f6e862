import { type Files, NotUtf8Error } from '@/shared/services'

export type Bytes = Uint8Array<ArrayBuffer>

/** Files in memory, with the byte-level access that the other stand-ins need. */
export interface MemoryDisk extends Omit<Files, 'uriOf'> {
  contents: Map<string, Bytes>
  pathsBelow(dir: string): string[]
  read(path: string): Bytes
  write(path: string, bytes: Bytes): Promise<void>
  /** Puts the bytes where a native library would leave its result. */
  writeTemporary(bytes: Bytes): Promise<string>
}

interface DiskOptions {
  contents?: Map<string, Bytes>
  dataDir?: string
  /** Comes before each write or removal (without bytes), and can fail it. */
  onChange?: (path: string, bytes?: Bytes) => Promise<void>
}

const CACHE_DIR = '/cache'
const FREE_BYTES = 2 ** 31

const attempt = <Result>(work: () => Result | Promise<Result>) => Promise.resolve().then(work)

export const createMemoryDisk = (options: DiskOptions = {}): MemoryDisk => {
  const { contents = new Map<string, Bytes>(), dataDir = '/data', onChange } = options
  const pathsBelow = (dir: string) =>
    [...contents.keys()].filter(path => path.startsWith(`${dir}/`))

  const read = (path: string) => {
    const bytes = contents.get(path)
    if (!bytes) {
      throw new Error(`No such file: ${path}`)
    }
    return bytes
  }

  const write = async (path: string, bytes: Bytes) => {
    await onChange?.(path, bytes)
    contents.set(path, bytes)
  }

  const remove = async (target: string) => {
    for (const path of contents.has(target) ? [target] : pathsBelow(target)) {
      await onChange?.(path)
      contents.delete(path)
    }
  }

  const decode = (bytes: Bytes) => {
    try {
      return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
    } catch {
      throw new NotUtf8Error()
    }
  }

  return {
    contents,
    dataDir,
    cacheDir: CACHE_DIR,
    pathsBelow,
    read,
    write,
    remove,
    writeTemporary: async bytes => {
      const path = `${CACHE_DIR}/${crypto.randomUUID()}`
      await write(path, bytes)
      return path
    },
    exists: path => Promise.resolve(contents.has(path)),
    sizeOf: path => attempt(() => read(path).length),
    freeSpace: () => Promise.resolve(FREE_BYTES),
    list: dir => Promise.resolve(pathsBelow(dir).map(path => path.slice(dir.length + 1))),
    makeDir: () => Promise.resolve(),
    copy: (from, to) => attempt(() => write(to, read(from))),
    readText: path => attempt(() => decode(read(path))),
    writeText: (path, text) => write(path, new TextEncoder().encode(text)),
    clearTemporary: () => remove(CACHE_DIR),
  }
}
