import { type Location, locationSchema } from '@/entities/location'
import { type Medicine, medicineSchema } from '@/entities/medicine'
import { type Reminder, reminderSchema } from '@/entities/reminder'
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/entities/settings'
import type { OpenDatabase, SqlDatabase, SqlStatement } from '@/shared/services'
import type { RowChanges } from '../model/cabinet'
import { migrate } from './migrations'
import type { CabinetRepository } from './repository'
import { defineTable } from './table'

const locations = defineTable<Location>('locations', locationSchema)
const reminders = defineTable<Reminder>('reminders', reminderSchema)
const settings = defineTable<Settings>('settings', settingsSchema, ['autoExpiryNotify'])
const medicines = defineTable<Medicine>('medicines', medicineSchema, [
  'requiresPrescription',
  'expiryMonthOnly',
  'fromFriend',
])

const byId = <Row extends { id: string }>(rows: Row[]) => new Map(rows.map(row => [row.id, row]))

/** In an order that never leaves a medicine pointing at a missing location. */
const statementsFor = (changes: RowChanges): SqlStatement[] =>
  [
    changes.wipe ? [reminders.wipe, medicines.wipe, locations.wipe] : [],
    changes.locations?.put?.map(locations.put) ?? [],
    changes.medicines?.put?.map(medicines.put) ?? [],
    changes.medicines?.drop?.map(medicines.drop) ?? [],
    changes.locations?.drop?.map(locations.drop) ?? [],
    changes.reminders?.put?.map(reminders.put) ?? [],
    changes.reminders?.drop?.map(reminders.drop) ?? [],
    changes.settings ? [settings.put(changes.settings)] : [],
  ].flat()

export const createSqlRepository = (openDatabase: OpenDatabase): CabinetRepository => {
  let database: SqlDatabase | undefined

  return {
    async load() {
      const previous = database
      database = undefined
      previous?.close()
      database = await openDatabase()
      await database.query('PRAGMA foreign_keys = ON')
      // Overwrites deleted rows, which would otherwise stay readable in the file's free pages.
      await database.query('PRAGMA secure_delete = ON')
      await migrate(database)
      return {
        medicines: byId(await medicines.read(database)),
        locations: byId(await locations.read(database)),
        reminders: byId(await reminders.read(database)),
        settings: (await settings.read(database))[0] ?? DEFAULT_SETTINGS,
      }
    },

    async write(changes) {
      if (!database) {
        throw new Error('The database is not open')
      }
      await database.transact(statementsFor(changes))
    },
  }
}
