import { type DateOrder, type DateReading, readTypedDate } from '@/entities/medicine'

/** 25/12/2027 is a clue to 03/04/2027, but 2027-12-25 and 25 Dec 2027 are not. */
const shapeOf = (cell: string) =>
  cell.replace(/[a-z]+/gi, 'M').replace(/\d+/g, digits => String(Math.max(2, digits.length)))

/**
 * What each date of a column can mean. An order counts only if it fits every date of the same
 * shape, and clues that contradict each other rule nothing out.
 */
export const readDateColumn = (cells: string[]): Map<string, DateReading[]> => {
  const dates = [...new Set(cells)]
    .map(cell => ({ cell, shape: shapeOf(cell), readings: readTypedDate(cell).readings }))
    .filter(({ readings }) => readings.length > 0)

  const ordersByShape = new Map<string, DateOrder[]>()
  for (const { shape, readings } of dates) {
    const orders = readings.map(({ order }) => order)
    ordersByShape.set(
      shape,
      ordersByShape.get(shape)?.filter(order => orders.includes(order)) ?? orders,
    )
  }

  return new Map(
    dates.map(({ cell, shape, readings }) => {
      const fitting = readings.filter(({ order }) => ordersByShape.get(shape)?.includes(order))
      return [cell, fitting.length > 0 ? fitting : readings]
    }),
  )
}
