import { locationNameOf } from '@/entities/cabinet'
import { toDraft } from '@/entities/medicine'
import { addEntries } from '@/features/spreadsheet/model/addEntries'
import { guessRoles } from '@/features/spreadsheet/model/columns'
import { findNewRows } from '@/features/spreadsheet/model/newRows'
import { readCsvFile } from '@/features/spreadsheet/model/readCsvFile'
import { readSheet } from '@/features/spreadsheet/model/readSheet'
import { guessHasHeadings, toSheet } from '@/features/spreadsheet/model/sheet'
import { launchPhone } from './phone'

/** The medicines as the Editor would show them. */
export const entriesOn = phone =>
  phone
    .medicines()
    .map(row => ({ ...toDraft(row), location: locationNameOf(phone.cabinet.locations, row) }))

/** Imports as a user who accepts the preview's guesses, apart from `choices`. */
export const importSheet = async (content, { phone, name = 'cabinet.csv', ...choices } = {}) => {
  phone ??= await launchPhone()
  const path = await phone.disk.writeTemporary(Buffer.from(content))
  const rows = await readCsvFile({ name, path }, phone.services)
  const sheet = toSheet(rows, guessHasHeadings(rows).likely)
  const reading = readSheet(
    sheet,
    { roles: guessRoles(sheet.headings), ...choices },
    phone.cabinet.today,
  )
  const added = findNewRows(reading.readable, phone.cabinet)
  await phone.apply(addEntries(added.map(({ entry }) => entry)))
  return { ...reading, sheet, added, phone, entries: entriesOn(phone) }
}
