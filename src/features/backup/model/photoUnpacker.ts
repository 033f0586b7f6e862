import {
  MAX_PHOTO_SIDE,
  type PhotoFiles,
  type Picture,
  renderFullPhoto,
  renderThumbnail,
} from '@/entities/medicine'
import type { ArchiveEntry } from '@/shared/services'
import type { BackupJob } from './job'
import { MAX_PHOTO_BYTES } from './manifest'
import { unlessDamaged } from './unlessDamaged'

/** Unpacks photos to disk, one at a time. `rendered` collects the files made outside `dir`. */
export const createPhotoUnpacker = (
  zipPath: string,
  dir: string,
  services: BackupJob['services'],
) => {
  const { archive, files, imageEditor } = services
  const rendered: string[] = []

  const render = async (renderer: typeof renderThumbnail, picture: Picture) => {
    const path = await renderer(imageEditor, picture)
    rendered.push(path)
    return path
  }

  const decode = async (entry: ArchiveEntry): Promise<Picture | null> => {
    const path = await archive.extract(zipPath, entry.name, dir)
    const fits = (await files.sizeOf(path)) <= MAX_PHOTO_BYTES
    return fits ? { path, size: await imageEditor.measure(path) } : null
  }

  const unpack = async (entry: ArchiveEntry): Promise<PhotoFiles | null> => {
    const picture =
      entry.size <= MAX_PHOTO_BYTES && (await unlessDamaged(files, entry, () => decode(entry)))
    if (!picture) {
      return null
    }
    // A photo that is small enough is kept byte for byte, so that no restore costs it quality.
    const isLarge = Math.max(picture.size.width, picture.size.height) > MAX_PHOTO_SIDE
    return {
      full: isLarge ? await render(renderFullPhoto, picture) : picture.path,
      thumbnail: await render(renderThumbnail, picture),
    }
  }

  return { unpack, rendered }
}
