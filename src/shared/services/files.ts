/** Thrown by `Files.readText` when the bytes are not UTF-8. */
export class NotUtf8Error extends Error {}

/** Every path that a service takes or gives is plain and absolute: no scheme, no percent-encoding. */
export interface Files {
  /** Holds the database and the photos. It can change between launches, so never store it. */
  dataDir: string
  /** Scratch space that the share sheet can read from. */
  cacheDir: string
  /** The address under which `Image` shows a file. */
  uriOf(path: string): string
  exists(path: string): Promise<boolean>
  /** In bytes. */
  sizeOf(path: string): Promise<number>
  /** In bytes. */
  freeSpace(): Promise<number>
  /** The names in a folder; none when the folder is missing. */
  list(dir: string): Promise<string[]>
  /** Makes its parents too, and accepts a folder that exists. */
  makeDir(dir: string): Promise<void>
  /** The target's folder must exist, and the target must not. */
  copy(from: string, to: string): Promise<void>
  /** Removes a file or a whole folder, and accepts a missing one. */
  remove(path: string): Promise<void>
  /** Decodes UTF-8 and drops a byte order mark. */
  readText(path: string): Promise<string>
  writeText(path: string, text: string): Promise<void>
  /** Empties every folder in which the app or a library leaves temporary copies. */
  clearTemporary(): Promise<void>
}

export interface ArchiveEntry {
  name: string
  /** Unpacked bytes, as the archive declares them. */
  size: number
}

export interface Archive {
  /** Zips what the folder holds, with its subfolders, to a file that does not exist yet. */
  pack(dir: string, zipPath: string): Promise<void>
  /** The files in a zip, without its folders. Rejects anything that is not a zip. */
  list(zipPath: string): Promise<ArchiveEntry[]>
  /** Unpacks one entry below `dir` and gives its path. Rejects a damaged entry. */
  extract(zipPath: string, entryName: string, dir: string): Promise<string>
}

export interface ChosenFile {
  /** The name that the user knows it by. */
  name: string
  /** A temporary copy, which the caller removes. */
  path: string
}

export interface FileChooser {
  /** Offers files of every type. Gives null when the user cancels. */
  choose(): Promise<ChosenFile | null>
}
