import type { Location } from '@/entities/location'
import type { Medicine, PhotoFiles } from '@/entities/medicine'
import type { Reminder } from '@/entities/reminder'
import { DEFAULT_SETTINGS, type Settings } from '@/entities/settings'
import { countOf, Refusal } from '@/shared/lib'

/** Everything that is stored. It is never changed in place, so a record's identity is its version. */
export interface Cabinet {
  medicines: ReadonlyMap<string, Medicine>
  locations: ReadonlyMap<string, Location>
  reminders: ReadonlyMap<string, Reminder>
  settings: Settings
}

export interface TableChanges<Row> {
  /** Added, or replacing the row with the same id. */
  put?: Row[]
  /** Ids, removed after `put`. */
  drop?: string[]
}

/** What one transaction stores. */
export interface RowChanges {
  /** Empties the three tables first. */
  wipe?: boolean
  medicines?: TableChanges<Medicine>
  locations?: TableChanges<Location>
  reminders?: TableChanges<Reminder>
  settings?: Settings
}

export interface Changes extends RowChanges {
  /** Files to copy in, each under the fresh `photoPath` of a medicine in `medicines.put`. */
  photos?: { photoPath: string; from: PhotoFiles }[]
  /** Schedules every expiry warning anew, the fired ones too. */
  rearm?: boolean
}

/** What a user action does, as a function of the cabinet at the moment when its turn comes. */
export type Change = (cabinet: Cabinet, now: Date) => Changes

export const EMPTY_CABINET: Cabinet = {
  medicines: new Map(),
  locations: new Map(),
  reminders: new Map(),
  settings: DEFAULT_SETTINGS,
}

export const MAX_MEDICINES = 20_000
export const CABINET_FULL = `A cabinet holds at most ${countOf(MAX_MEDICINES, 'medicine')}`

export const assertRoomFor = (medicineCount: number): void => {
  if (medicineCount > MAX_MEDICINES) {
    throw new Refusal(CABINET_FULL)
  }
}

export const locationNameOf = (locations: Cabinet['locations'], { locationId }: Medicine): string =>
  (locationId && locations.get(locationId)?.name) ?? ''

const withRows = <Row extends { id: string }>(
  table: ReadonlyMap<string, Row>,
  { put = [], drop = [] }: TableChanges<Row> = {},
): ReadonlyMap<string, Row> => {
  if (put.length + drop.length === 0) {
    return table
  }
  const next = new Map(table)
  put.forEach(row => next.set(row.id, row))
  drop.forEach(id => next.delete(id))
  return next
}

export const withChanges = (cabinet: Cabinet, changes: RowChanges): Cabinet => {
  const base = changes.wipe ? EMPTY_CABINET : cabinet
  return {
    medicines: withRows(base.medicines, changes.medicines),
    locations: withRows(base.locations, changes.locations),
    reminders: withRows(base.reminders, changes.reminders),
    settings: changes.settings ?? cabinet.settings,
  }
}
