import isEqual from 'lodash-es/isEqual'
import maxBy from 'lodash-es/maxBy'
import mean from 'lodash-es/mean'
import range from 'lodash-es/range'
import { guessRoles } from './columns'
import type { CsvRow } from './parseCsv'

export interface Sheet {
  headings: string[]
  rows: CsvRow[]
  /** What stands above the headings. */
  titleRows: CsvRow[]
}

/** The headings are looked for among this many rows. */
export const TOP_ROWS = 20

export const knownHeadingsIn = (cells: string[]): number =>
  guessRoles(cells).filter(role => role !== 'extra').length

const filledCells = ({ cells }: CsvRow) => cells.filter(Boolean).length

/** The first row with two headings that we know, or with a name heading, or else the first wide one. */
const findTopRow = (rows: CsvRow[]): CsvRow | undefined => {
  const top = rows.slice(0, TOP_ROWS)
  const widths = top.map(filledCells)
  // The last of these, because a title such as "Medicines" reads as a name heading too.
  const named = top
    .slice(0, 3)
    .filter(row => guessRoles(row.cells).includes('name') && filledCells(row) > mean(widths) / 2)
  return (
    top.find(row => knownHeadingsIn(row.cells) >= 2) ??
    named.pop() ??
    top.find(row => filledCells(row) > Math.max(...widths) / 2)
  )
}

/** Headings hold no bare number or date. Where that is the only clue, the user has the last word. */
export const guessHasHeadings = (rows: CsvRow[]) => {
  const cells = findTopRow(rows)?.cells ?? []
  const certain = knownHeadingsIn(cells) > 0
  return { certain, likely: certain || !cells.some(cell => /^\d[\d\s.,/-]*$/.test(cell)) }
}

export const toSheet = (rows: CsvRow[], hasHeadings: boolean): Sheet => {
  const headingRow = hasHeadings ? findTopRow(rows) : undefined
  const headingLine = headingRow?.line ?? 0
  const width = (headingRow ?? maxBy(rows, row => row.cells.length))?.cells.length ?? 0
  return {
    headings: range(width).map(column => headingRow?.cells[column] || `Column ${column + 1}`),
    titleRows: rows.filter(({ line }) => line < headingLine),
    // Long sheets repeat their headings for each printed page.
    rows: rows.filter(
      ({ line, cells }) => line > headingLine && !isEqual(cells, headingRow?.cells),
    ),
  }
}
