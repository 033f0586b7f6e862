import fc from 'fast-check'
import { centredSquare } from '@/entities/medicine'
import { cropGeometry } from '@/features/attach-photo/model/cropFrame'
import { holds } from '../support/property'

test('pulling a corner leaves the opposite one in place, and stops at the edge', () => {
  const { pullCorner } = cropGeometry({ width: 600, height: 400 })
  const frame = { x: 100, y: 100, side: 200 }
  expect(pullCorner(frame, { x: -1, y: -1 }, -50)).toEqual({ x: 150, y: 150, side: 150 })
  expect(pullCorner(frame, { x: 1, y: 1 }, 900)).toEqual({ x: 100, y: 100, side: 300 })
})

test('no drag takes the frame outside the picture, or off whole pixels', () => {
  const length = fc.integer({ min: 1, max: 8000 })
  const distance = fc.double({ min: -9000, max: 9000, noNaN: true })
  const sign = fc.constantFrom(-1, 1)
  const drags = fc.array(fc.tuple(distance, distance, fc.record({ x: sign, y: sign })))
  holds(
    fc.property(length, length, drags, (width, height, steps) => {
      const { move, grow, pullCorner } = cropGeometry({ width, height })
      const frames = [centredSquare({ width, height })]
      for (const [a, b, corner] of steps) {
        frames.push(pullCorner(frames.at(-1), corner, a))
        frames.push(move(frames.at(-1), a, b))
        frames.push(grow(frames.at(-1), b))
      }
      return frames.every(({ x, y, side }) =>
        [x, y, side - 1, width - x - side, height - y - side].every(
          n => Number.isInteger(n) && n >= 0,
        ),
      )
    }),
  )
})
