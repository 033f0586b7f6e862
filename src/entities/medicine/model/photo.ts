import { v4 as uuid } from 'uuid'
import { bestEffort } from '@/shared/lib'
import type { Files, ImageEditor, Size, Square } from '@/shared/services'

export const PHOTO_DIR = 'photos'
export const MAX_PHOTO_SIDE = 1600

/** Sharp in a 56-point row on the densest screens. */
const THUMBNAIL_SIDE = 192
const JPEG_QUALITY = 0.8

/** Every photo has a small twin, so that a list never decodes a full-size bitmap. */
export interface PhotoFiles {
  full: string
  thumbnail: string
}

/** A picture on disk, and the part of it to keep. */
export interface Picture {
  path: string
  size: Size
  crop?: Square
}

export const freshPhotoPath = (): string => `${PHOTO_DIR}/${uuid()}.jpg`

export const storedPhoto = ({ dataDir }: Files, photoPath: string): PhotoFiles => ({
  full: `${dataDir}/${photoPath}`,
  thumbnail: `${dataDir}/${photoPath.replace(/\.jpg$/, '.small.jpg')}`,
})

export const removePhoto = (files: Files, { full, thumbnail }: PhotoFiles): Promise<void> =>
  bestEffort(Promise.all([files.remove(full), files.remove(thumbnail)]))

export const centredSquare = ({ width, height }: Size): Square => {
  const side = Math.min(width, height)
  return { x: Math.floor((width - side) / 2), y: Math.floor((height - side) / 2), side }
}

const renderWithin = (editor: ImageEditor, { path, size, crop }: Picture, maxSide: number) => {
  const { width, height } = crop ? { width: crop.side, height: crop.side } : size
  const scale = Math.min(1, maxSide / Math.max(width, height))
  const scaled = (length: number) => Math.max(1, Math.round(length * scale))
  return editor.renderJpeg(path, {
    crop,
    size: { width: scaled(width), height: scaled(height) },
    quality: JPEG_QUALITY,
  })
}

export const renderFullPhoto = (editor: ImageEditor, picture: Picture): Promise<string> =>
  renderWithin(editor, picture, MAX_PHOTO_SIDE)

export const renderThumbnail = (editor: ImageEditor, picture: Picture): Promise<string> =>
  renderWithin(editor, { crop: centredSquare(picture.size), ...picture }, THUMBNAIL_SIDE)
