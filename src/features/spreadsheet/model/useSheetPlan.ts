import { useMemo, useState } from 'react'
import { CABINET_FULL, MAX_MEDICINES, useKeeper } from '@/entities/cabinet'
import type { DateOrder } from '@/entities/medicine'
import { assignRole, type ColumnRole, guessRoles } from './columns'
import { findNewRows } from './newRows'
import type { CsvRow } from './parseCsv'
import { readSheet } from './readSheet'
import { guessHasHeadings, toSheet } from './sheet'

export type SheetPlan = ReturnType<typeof useSheetPlan>

/** What an import would do, given the user's choices so far. */
export const useSheetPlan = (csvRows: CsvRow[]) => {
  // Read once: the plan must not be redone against the medicines that it has just added.
  const [cabinet] = useState(useKeeper().store.getState)
  const [headingGuess] = useState(() => guessHasHeadings(csvRows))
  const [hasHeadings, setHasHeadings] = useState(headingGuess.likely)
  const sheet = useMemo(() => toSheet(csvRows, hasHeadings), [csvRows, hasHeadings])
  const [chosenRoles, setChosenRoles] = useState<ColumnRole[]>()
  const [dateOrder, setDateOrder] = useState<DateOrder>()

  const reading = useMemo(() => {
    const roles = guessRoles(sheet.headings).map((role, column) => chosenRoles?.[column] ?? role)
    const { readable, ...rest } = readSheet(sheet, { roles, dateOrder }, cabinet.today)
    const newRows = findNewRows(readable, cabinet)
    return { ...rest, roles, newRows, skipped: readable.length - newRows.length }
  }, [sheet, chosenRoles, dateOrder, cabinet])

  const obstacle = [
    !reading.roles.includes('name') && 'Choose the column that holds the name',
    reading.dateQuestion && !dateOrder && 'Choose how the dates are written',
    cabinet.medicines.size + reading.newRows.length > MAX_MEDICINES && CABINET_FULL,
  ].find(message => typeof message === 'string')

  return {
    ...reading,
    sheet,
    obstacle,
    headingsInDoubt: !headingGuess.certain,
    hasHeadings,
    setHasHeadings,
    dateOrder,
    setDateOrder,
    setRole: (column: number, role: ColumnRole) =>
      setChosenRoles(assignRole(reading.roles, column, role)),
  }
}
