import { useState } from 'react'
import { useKeeper } from '@/entities/cabinet'
import { useChosenFile } from '@/shared/files'
import { formatCount, useAction } from '@/shared/lib'
import type { ChosenFile } from '@/shared/services'
import { Outcome, Progress } from '@/shared/ui'
import { addEntries } from '../model/addEntries'
import type { CsvRow } from '../model/parseCsv'
import { readCsvFile } from '../model/readCsvFile'
import { useSheetPlan } from '../model/useSheetPlan'
import { leftOutLines, SheetPreview } from './SheetPreview'

const RowsImport = ({ rows, onDone }: { rows: CsvRow[]; onDone: () => void }) => {
  const { apply } = useKeeper()
  const plan = useSheetPlan(rows)
  const { run, busy, error } = useAction()
  const [done, setDone] = useState(false)

  const handleImport = () =>
    run(async () => {
      await apply(addEntries(plan.newRows.map(({ entry }) => entry)))
      setDone(true)
    })

  if (done) {
    const headline = `${formatCount(plan.newRows.length)} imported`
    return <Outcome lines={[headline, ...leftOutLines(plan)]} onDone={onDone} />
  }
  return busy ? (
    <Progress label='Importing' />
  ) : (
    <SheetPreview plan={plan} error={error} onImport={handleImport} />
  )
}

interface SpreadsheetImportProps {
  file: ChosenFile
  onDone: () => void
}

export const SpreadsheetImport = ({ file, onDone }: SpreadsheetImportProps) => {
  const { content: rows, error } = useChosenFile(file, readCsvFile)
  if (error) {
    return <Outcome failed lines={error.split('\n')} onDone={onDone} />
  }
  return rows ? <RowsImport rows={rows} onDone={onDone} /> : <Progress label='Reading the sheet' />
}
