import { MEGABYTE } from '@/shared/files'
import { formatCount, Refusal } from '@/shared/lib'
import type { Files } from '@/shared/services'
import { MAX_MANIFEST_BYTES } from './manifest'

export const invalidBackup = (cause: string) => new Refusal(`Not a valid backup\n${cause}`)

export const assertManifestFits = (bytes: number): void => {
  if (bytes > MAX_MANIFEST_BYTES) {
    const limit = MAX_MANIFEST_BYTES / MEGABYTE
    throw new Refusal(`This backup is too large\nA manifest can be at most ${limit} MB.`)
  }
}

export const assertFreeSpace = async (files: Files, bytes: number): Promise<void> => {
  if ((await files.freeSpace()) < bytes) {
    const needed = formatCount(Math.ceil(bytes / MEGABYTE))
    throw new Refusal(`Not enough free space\nThis needs about ${needed} MB free on the phone.`)
  }
}
