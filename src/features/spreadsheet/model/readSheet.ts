import maxBy from 'lodash-es/maxBy'
import {
  type DateOrder,
  type DateReading,
  distinctReadings,
  formatIsoExpiry,
} from '@/entities/medicine'
import type { CalendarDay } from '@/shared/lib'
import type { ColumnRole } from './columns'
import { readDateColumn } from './dateColumn'
import { DATE_FIELDS, readRow, type RowContext } from './readRow'
import type { Sheet } from './sheet'

interface SheetChoices {
  roles: ColumnRole[]
  dateOrder?: DateOrder
}

/** A date that the sheet gives no clue to. The answer holds for the whole file. */
interface DateQuestion {
  cell: string
  readings: DateReading[]
}

export const readSheet = ({ headings, rows }: Sheet, choices: SheetChoices, today: CalendarDay) => {
  const { roles, dateOrder } = choices
  const dateColumns = new Map(
    DATE_FIELDS.map(field => [
      field,
      readDateColumn(rows.map(({ cells }) => cells[roles.indexOf(field)] ?? '')),
    ]),
  )
  const dates = [...dateColumns.values()].flatMap(column =>
    [...column].map(([cell, readings]): DateQuestion => ({
      cell,
      readings: distinctReadings(readings),
    })),
  )
  const hardestDate = maxBy(dates, ({ readings }) => readings.length)

  const settleDate: RowContext['settleDate'] = (field, cell) => {
    const readings = dateColumns.get(field)?.get(cell) ?? []
    const [only, rival] = distinctReadings(readings)
    const reading = rival ? readings.find(({ order }) => order === dateOrder) : only
    return reading ? formatIsoExpiry(reading) : cell
  }

  const results = rows.map(row => readRow(row, { headings, roles, today, settleDate }))
  return {
    readable: results.filter(result => 'entry' in result),
    unreadable: results.filter(result => 'cause' in result),
    dateQuestion: hardestDate && hardestDate.readings.length > 1 ? hardestDate : undefined,
  }
}
