import type { ImageEditor } from '@/shared/services'
import type { Bytes, MemoryDisk } from '../stand-ins/memoryDisk'

export const encodeJpeg = async (canvas: OffscreenCanvas, quality: number): Promise<Bytes> => {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality })
  return new Uint8Array(await blob.arrayBuffer())
}

export const createCanvasImageEditor = (disk: MemoryDisk): ImageEditor => {
  const decode = (path: string) => createImageBitmap(new Blob([disk.read(path)]))

  return {
    async measure(path) {
      const bitmap = await decode(path)
      const size = { width: bitmap.width, height: bitmap.height }
      bitmap.close()
      return size
    },

    async renderJpeg(path, { crop, size: { width, height }, quality }) {
      const bitmap = await decode(path)
      const [x, y, partWidth, partHeight] = crop
        ? [crop.x, crop.y, crop.side, crop.side]
        : [0, 0, bitmap.width, bitmap.height]
      const canvas = new OffscreenCanvas(width, height)
      const context = canvas.getContext('2d')
      if (context) {
        context.imageSmoothingQuality = 'high'
        context.drawImage(bitmap, x, y, partWidth, partHeight, 0, 0, width, height)
      }
      bitmap.close()
      return disk.writeTemporary(await encodeJpeg(canvas, quality))
    },
  }
}
