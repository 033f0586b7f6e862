export type PhotoOrigin = 'camera' | 'gallery'

export type PhotoPick =
  /** `path` is a temporary copy, which the caller removes. */
  { outcome: 'picked'; path: string } | { outcome: 'cancelled' | 'denied' | 'unavailable' }

export interface PhotoSource {
  pick(origin: PhotoOrigin): Promise<PhotoPick>
}

export interface Size {
  width: number
  height: number
}

export interface Square {
  x: number
  y: number
  side: number
}

/** In whole pixels of the upright picture. The crop lies inside it. */
interface JpegRecipe {
  crop?: Square
  size: Size
  /** From 0 to 1. */
  quality: number
}

export interface ImageEditor {
  /** The size after EXIF rotation. Rejects a file that does not decode. */
  measure(path: string): Promise<Size>
  /** Writes an upright JPEG without metadata to a temporary file, which the caller removes. */
  renderJpeg(path: string, recipe: JpegRecipe): Promise<string>
}
