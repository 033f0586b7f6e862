import { PHOTO_DIR, removePhoto, storedPhoto } from '@/entities/medicine'
import type { Files } from '@/shared/services'
import type { Cabinet, Changes } from '../model/cabinet'

const folderOf = ({ dataDir }: Files) => `${dataDir}/${PHOTO_DIR}`

export const copyPhotosIn = async (files: Files, photos: NonNullable<Changes['photos']>) => {
  if (photos.length > 0) {
    await files.makeDir(folderOf(files))
  }
  for (const { photoPath, from } of photos) {
    const to = storedPhoto(files, photoPath)
    await files.copy(from.full, to.full)
    await files.copy(from.thumbnail, to.thumbnail)
  }
}

export const removeStoredPhotos = async (files: Files, photoPaths: string[]) => {
  for (const photoPath of photoPaths) {
    await removePhoto(files, storedPhoto(files, photoPath))
  }
}

/** Removes the files that no medicine refers to, which only a crash or a failed removal leaves. */
export const sweepPhotoFolder = async (files: Files, { medicines }: Cabinet) => {
  const folder = folderOf(files)
  const leftovers = new Set((await files.list(folder)).map(name => `${folder}/${name}`))
  medicines.forEach(({ photoPath }) => {
    if (photoPath) {
      const { full, thumbnail } = storedPhoto(files, photoPath)
      leftovers.delete(full)
      leftovers.delete(thumbnail)
    }
  })
  for (const path of leftovers) {
    await files.remove(path)
  }
}
