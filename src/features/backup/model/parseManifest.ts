import truncate from 'lodash-es/truncate'
import * as v from 'valibot'
import { assertRoomFor } from '@/entities/cabinet'
import { FORMAT, type Manifest, manifestSchema, VERSION } from './manifest'
import { invalidBackup } from './refusals'

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    throw invalidBackup('Its manifest is not readable JSON.')
  }
}

/** "medicines #3, name: Name is required" */
const describeIssue = ({ path, input, message }: v.BaseIssue<unknown>): string => {
  const place = (path ?? []).map(({ key }) =>
    typeof key === 'number' ? `#${key + 1},` : String(key),
  )
  const cause = input === undefined ? 'It is missing' : truncate(message, { length: 120 })
  return `In ${place.join(' ').replace(/,$/, '')}: ${cause}.`
}

const assertDistinctIds = (rows: { id: string }[], noun: string): void => {
  if (new Set(rows.map(({ id }) => id)).size < rows.length) {
    throw invalidBackup(`Two ${noun} in it have the same id.`)
  }
}

export const parseManifest = (text: string): Manifest => {
  const json = parseJson(text)
  if (!v.is(v.looseObject({ format: v.literal(FORMAT) }), json)) {
    throw invalidBackup(`Its format is not "${FORMAT}".`)
  }
  if (typeof json.version === 'number' && json.version > VERSION) {
    throw invalidBackup(`It has version ${json.version}, which needs a newer Medlar.`)
  }
  assertRoomFor(Array.isArray(json.medicines) ? json.medicines.length : 0)

  const { success, output, issues } = v.safeParse(manifestSchema, json, { abortEarly: true })
  if (!success) {
    throw invalidBackup(describeIssue(issues[0]))
  }
  assertDistinctIds(output.medicines, 'medicines')
  assertDistinctIds(output.locations, 'locations')
  return output
}
