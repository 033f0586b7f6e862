import { EMPTY_CABINET, withChanges } from '@/entities/cabinet'

/** The in-memory fake of the repository. `beforeWrite` can fail a write. */
export const createMemoryRepository = (beforeWrite = () => {}) => {
  let stored = EMPTY_CABINET
  return {
    load: async () => stored,
    async write(changes) {
      const next = withChanges(stored, changes)
      if (Object.keys(next).some(part => next[part] !== stored[part])) {
        beforeWrite()
      }
      if (
        [...next.medicines.values()].some(
          row => row.locationId && !next.locations.has(row.locationId),
        )
      ) {
        throw new Error('A medicine points at a missing location')
      }
      stored = next
    },
  }
}
