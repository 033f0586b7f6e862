import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator'
import type { ImageEditor } from '@/shared/services'
import { fromFileUri, toFileUri } from './fileUri'

/** Both systems apply EXIF rotation while loading, and neither caches by address. */
const load = (path: string) => ImageManipulator.manipulate(toFileUri(path))

/** Frees the bitmaps at once: an import would pile them up faster than the garbage collector runs. */
const render = async <Result>(
  context: ImageManipulatorContext,
  read: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> => {
  let image: ImageRef | undefined
  try {
    image = await context.renderAsync()
    return await read(image)
  } finally {
    image?.release()
    context.release()
  }
}

export const imageEditor: ImageEditor = {
  measure: async path => render(load(path), ({ width, height }) => ({ width, height })),
  async renderJpeg(path, { crop, size, quality }) {
    const context = load(path)
    if (crop) {
      context.crop({ originX: crop.x, originY: crop.y, width: crop.side, height: crop.side })
    }
    context.resize(size)
    const { uri } = await render(context, image =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
    )
    return fromFileUri(uri)
  },
}
