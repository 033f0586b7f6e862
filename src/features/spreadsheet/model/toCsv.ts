import sortBy from 'lodash-es/sortBy'
import Papa from 'papaparse'
import { type Cabinet, type Entry, locationNameOf } from '@/entities/cabinet'
import { formatIsoExpiry, nameSortKey, toDraft } from '@/entities/medicine'
import { FIELDS, headingOf } from './columns'
import { LOOKS_LIKE_FORMULA } from './formulaGuard'

const toCell = (value: string | boolean) =>
  value === true ? 'yes' : value === false ? 'no' : value

export const toCsv = ({ medicines, locations }: Cabinet): string => {
  const rows = sortBy([...medicines.values()], nameSortKey).map(medicine => {
    const entry: Entry = {
      ...toDraft(medicine),
      expiry: formatIsoExpiry(medicine),
      location: locationNameOf(locations, medicine),
    }
    return FIELDS.map(field => toCell(entry[field]))
  })
  // Without the byte order mark, Excel reads UTF-8 in the computer's own code page.
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse([FIELDS.map(headingOf), ...rows], { escapeFormulae: LOOKS_LIKE_FORMULA })
  )
}
