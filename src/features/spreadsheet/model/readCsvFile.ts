import { MEGABYTE } from '@/shared/files'
import { Refusal } from '@/shared/lib'
import { type ChosenFile, NotUtf8Error, type Services } from '@/shared/services'
import { type CsvRow, parseCsv } from './parseCsv'

const MAX_MEGABYTES = 10

const needsSavingAgain = (cause: string) =>
  new Refusal(`${cause}\nIn your spreadsheet program, save it as "CSV UTF-8" and choose that file.`)

export const readCsvFile = async (
  { name, path }: ChosenFile,
  { files }: Pick<Services, 'files'>,
): Promise<CsvRow[]> => {
  const workbook = /\.(xls[xmb]?|ods|numbers)$/i.exec(name)?.[0]
  if (workbook) {
    throw needsSavingAgain(`This is a workbook (${workbook}), not a CSV file`)
  }
  if ((await files.sizeOf(path)) > MAX_MEGABYTES * MEGABYTE) {
    throw new Refusal(`This file is too large\nA spreadsheet can be at most ${MAX_MEGABYTES} MB.`)
  }

  const notUtf8 = needsSavingAgain('This file is not UTF-8 text')
  const text = await files.readText(path).catch((error: unknown) => {
    throw error instanceof NotUtf8Error ? notUtf8 : error
  })
  // A NUL is valid UTF-8, but no text has one.
  if (text.includes('\0')) {
    throw notUtf8
  }

  const rows = parseCsv(text)
  if (rows.length === 0) {
    throw new Refusal('This file is empty')
  }
  return rows
}
