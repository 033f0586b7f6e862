import clamp from 'lodash-es/clamp'
import type { Size, Square } from '@/shared/services'

/** Which way a corner points: −1 is left or up, 1 is right or down. */
export interface Corner {
  x: -1 | 1
  y: -1 | 1
}

const SMALLEST_SHARE = 0.2

/** The ways to change a frame. Each gives a square of whole pixels that lies inside the picture. */
export const cropGeometry = ({ width, height }: Size) => {
  const largest = Math.min(width, height)
  const sideWithin = (side: number, room = largest) =>
    clamp(Math.round(side), Math.ceil(largest * SMALLEST_SHARE), room)
  const place = (x: number, y: number, side: number): Square => ({
    x: clamp(Math.round(x), 0, width - side),
    y: clamp(Math.round(y), 0, height - side),
    side,
  })

  return {
    move: ({ x, y, side }: Square, dx: number, dy: number) => place(x + dx, y + dy, side),

    /** About its centre. */
    grow: (frame: Square, by: number) => {
      const side = sideWithin(frame.side + by)
      const shift = (frame.side - side) / 2
      return place(frame.x + shift, frame.y + shift, side)
    },

    /** The opposite corner stays where it is. */
    pullCorner: (frame: Square, corner: Corner, by: number) => {
      const [right, bottom] = [frame.x + frame.side, frame.y + frame.side]
      const room = Math.min(
        corner.x > 0 ? width - frame.x : right,
        corner.y > 0 ? height - frame.y : bottom,
      )
      const side = sideWithin(frame.side + by, room)
      return place(
        corner.x > 0 ? frame.x : right - side,
        corner.y > 0 ? frame.y : bottom - side,
        side,
      )
    },
  }
}
