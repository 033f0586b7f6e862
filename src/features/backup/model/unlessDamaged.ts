import type { ArchiveEntry, Files } from '@/shared/services'
import { assertFreeSpace } from './refusals'

/**
 * Gives null for an entry that is itself at fault. A failed write looks just the same, and must
 * not cost the user a sound photo, so the entry is blamed only when there is room and it fails twice.
 */
export const unlessDamaged = <Result>(
  files: Files,
  entry: ArchiveEntry,
  unpack: () => Promise<Result>,
): Promise<Result | null> =>
  unpack()
    .catch(unpack)
    .catch(async () => {
      await assertFreeSpace(files, entry.size)
      return null
    })
