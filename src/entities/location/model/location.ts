import sortBy from 'lodash-es/sortBy'
import { v4 as uuid } from 'uuid'
import * as v from 'valibot'
import { fold, sortKeyOf, textSchema } from '@/shared/lib'

/** A blank name stands for no location. */
export const optionalLocationNameSchema = textSchema('Location', 50)

export const locationNameSchema = v.pipe(optionalLocationNameSchema, v.nonEmpty('Name is required'))

export const locationSchema = v.object({
  id: v.pipe(textSchema('An id', 100), v.nonEmpty()),
  name: locationNameSchema,
})

export type Location = v.InferOutput<typeof locationSchema>

/** Equal for names that differ only in case, in any alphabet. Upper case first joins ß and SS. */
export const locationKey = (name: string): string =>
  name.toUpperCase().toLowerCase().normalize('NFC').replace(/\s+/g, ' ').trim()

export const sortLocations = (locations: Iterable<Location>): Location[] =>
  sortBy([...locations], ({ name }) => sortKeyOf(fold(name)))

/** Turns names into ids, and collects in `created` the locations that did not exist yet. */
export const createLocationResolver = (existing: ReadonlyMap<string, Location>) => {
  const idsByKey = new Map([...existing.values()].map(({ id, name }) => [locationKey(name), id]))
  const created: Location[] = []

  const idFor = (name: string, preferredId?: string): string | null => {
    if (name === '') {
      return null
    }
    const key = locationKey(name)
    let id = idsByKey.get(key)
    if (id === undefined) {
      id = preferredId !== undefined && !existing.has(preferredId) ? preferredId : uuid()
      idsByKey.set(key, id)
      created.push({ id, name })
    }
    return id
  }

  return { idFor, created }
}
