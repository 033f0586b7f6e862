import countBy from 'lodash-es/countBy'
import maxBy from 'lodash-es/maxBy'
import Papa from 'papaparse'
import { assertRoomFor } from '@/entities/cabinet'
import { Refusal } from '@/shared/lib'
import { knownHeadingsIn, TOP_ROWS } from './sheet'

export interface CsvRow {
  /** Where the row starts in the file, from 1. */
  line: number
  cells: string[]
}

/** On a tie the first wins: text has commas in it far more often than tabs or semicolons. */
const DELIMITERS = ['\t', ';', ',']
const MAX_COLUMNS = 100

/** Papa Parse's own guess is thrown by a title above the headings, and by decimal commas. */
const chooseDelimiter = (text: string): string => {
  const scoreOf = (delimiter: string) => {
    const config = { delimiter, newline: '\n', preview: 2 * TOP_ROWS } as const
    const split = Papa.parse<string[]>(text, config).data.filter(cells => cells.length > 1)
    const knownHeadings = Math.max(
      0,
      ...split.map(cells => knownHeadingsIn(cells.slice(0, MAX_COLUMNS))),
    )
    const evenRows = Math.max(0, ...Object.values(countBy(split, cells => cells.length)))
    return knownHeadings * 2 * TOP_ROWS + evenRows
  }
  return maxBy(DELIMITERS, scoreOf) ?? ','
}

/** The rows that hold anything, with their cells trimmed. */
export const parseCsv = (fileText: string): CsvRow[] => {
  const text = fileText.replace(/\r\n?/g, '\n')
  const rows: CsvRow[] = []
  let line = 1

  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text.trimStart()),
    newline: '\n',
    step: ({ data, errors }) => {
      if (errors.length > 0) {
        throw new Refusal(
          `Couldn't read this file\nA quotation mark on line ${line} is not closed where its cell ends.`,
        )
      }
      const cells = data.map(cell => cell.trim())
      if (cells.slice(MAX_COLUMNS).some(Boolean)) {
        throw new Refusal(
          `This sheet is too wide\nA spreadsheet can have at most ${MAX_COLUMNS} columns.`,
        )
      }
      if (cells.some(Boolean)) {
        assertRoomFor(rows.push({ line, cells: cells.slice(0, MAX_COLUMNS) }) - TOP_ROWS)
      }
      line += data.join('').split('\n').length
    },
  })
  return rows
}
