import { format } from 'date-fns/format'
import { v4 as uuid } from 'uuid'
import { bestEffort } from '@/shared/lib'
import type { Files } from '@/shared/services'

export const MEGABYTE = 1024 * 1024

/** Lends an empty folder, and removes it however the work ends. */
export const withScratchDir = async <Result>(
  files: Files,
  work: (dir: string) => Promise<Result>,
): Promise<Result> => {
  const dir = `${files.cacheDir}/${uuid()}`
  try {
    await files.makeDir(dir)
    return await work(dir)
  } finally {
    await bestEffort(files.remove(dir))
  }
}

/**
 * Where to write a file for the share sheet, with the date before its extension. The receiving app
 * may read it long after the sheet has closed, so it stays until the next start-up.
 */
export const prepareOutgoingFile = async (files: Files, name: string, now: Date) => {
  const path = `${files.cacheDir}/${name.replace('.', `-${format(now, 'yyyyMMdd')}.`)}`
  await files.remove(path)
  return path
}
