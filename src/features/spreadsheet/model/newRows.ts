import groupBy from 'lodash-es/groupBy'
import memoize from 'lodash-es/memoize'
import sortBy from 'lodash-es/sortBy'
import { type Cabinet, locationNameOf, type ValidEntry } from '@/entities/cabinet'
import { locationKey } from '@/entities/location'
import { formatIsoExpiry, NO_EXPIRY } from '@/entities/medicine'
import type { Field } from './columns'
import type { ReadableRow } from './readRow'

/** The rows that say the very same thing, and the records that equal them. */
interface Claimant {
  candidates: ValidEntry[]
  untried: ValidEntry[]
  exhausted?: boolean
}

const fingerprint = (entry: ValidEntry, fields: Field[]): string => {
  const location = locationKey(entry.location)
  const comparable = { ...entry, location, expiry: formatIsoExpiry(entry.expiry ?? NO_EXPIRY) }
  return JSON.stringify(fields.map(field => [field, comparable[field]]))
}

/**
 * Pairs as many rows as possible (Kuhn's matching). First come, first served would not do: a row
 * that gives only a name could take the one record that a fuller row equals.
 */
const createPairing = () => {
  const owners = new Map<ValidEntry, Claimant>()

  const claim = (claimant: Claimant, asked: Set<Claimant>): boolean => {
    asked.add(claimant)
    let record = claimant.untried.pop()
    while (record && owners.has(record)) {
      record = claimant.untried.pop()
    }
    record ??= claimant.candidates.find(candidate => {
      const owner = owners.get(candidate)
      return owner && !asked.has(owner) && claim(owner, asked)
    })
    if (record) {
      owners.set(record, claimant)
    }
    return record !== undefined
  }

  return (claimant: Claimant): boolean => {
    claimant.exhausted ||= !claim(claimant, new Set())
    return !claimant.exhausted
  }
}

/** The rows left over once each is paired, one to one, with a record equal in all that it gives. */
export const findNewRows = (
  rows: ReadableRow[],
  { medicines, locations }: Pick<Cabinet, 'medicines' | 'locations'>,
): ReadableRow[] => {
  const records = [...medicines.values()].map((medicine): ValidEntry => ({
    ...medicine,
    expiry: medicine,
    location: locationNameOf(locations, medicine),
  }))
  const nameOf = (entry: ValidEntry) => JSON.stringify(entry.name)
  const recordsByName = groupBy(records, nameOf)

  const namesakesOf = memoize(
    ({ entry, given }: ReadableRow) =>
      groupBy(recordsByName[nameOf(entry)], record => fingerprint(record, given)),
    ({ entry, given }) => given.join() + nameOf(entry),
  )
  const claimantFor = memoize((print: string, row: ReadableRow): Claimant => {
    const candidates = namesakesOf(row)[print] ?? []
    return { candidates, untried: [...candidates] }
  })

  const pair = createPairing()
  const fullestFirst = sortBy(rows, ({ given }) => -given.length)
  const paired = new Set(
    fullestFirst.filter(row => pair(claimantFor(fingerprint(row.entry, row.given), row))),
  )
  return rows.filter(row => !paired.has(row))
}
