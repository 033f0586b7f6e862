import type { SqlDatabase } from '@/shared/services'
import { NewerDatabaseError } from './repository'

/** Entry n takes the database from version n to n + 1. Never edit one that has been released. */
const MIGRATIONS = [
  [
    `CREATE TABLE locations (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE medicines (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      type TEXT NOT NULL,
      purpose TEXT NOT NULL,
      requiresPrescription INTEGER NOT NULL,
      prescriptionNote TEXT NOT NULL,
      quantity REAL NOT NULL,
      unit TEXT NOT NULL,
      lowMark REAL,
      locationId TEXT REFERENCES locations (id),
      expiryDate TEXT,
      expiryMonthOnly INTEGER NOT NULL,
      openedDate TEXT,
      daysAfterOpening INTEGER,
      fromFriend INTEGER NOT NULL,
      friendLabel TEXT NOT NULL,
      notes TEXT NOT NULL,
      photoPath TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX medicinesByLocation ON medicines (locationId)',
    // No foreign key: a cancelled reminder outlives its medicine until the next start-up.
    `CREATE TABLE reminders (
      id TEXT PRIMARY KEY,
      medicineId TEXT NOT NULL,
      kind TEXT NOT NULL,
      fireAt TEXT NOT NULL,
      fireDay TEXT,
      label TEXT NOT NULL,
      notificationId TEXT,
      state TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE settings (
      onlyRow INTEGER NOT NULL DEFAULT 1 UNIQUE CHECK (onlyRow = 1),
      warningDays INTEGER NOT NULL,
      autoExpiryNotify INTEGER NOT NULL,
      disclaimerAcceptedAt TEXT,
      lastExportAt TEXT
    ) STRICT`,
  ],
]

export const migrate = async (database: SqlDatabase): Promise<void> => {
  const [row] = await database.query('PRAGMA user_version')
  const version = Number(row?.user_version)
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`The database has version ${version}`)
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= version) {
      const withVersion = [...statements, `PRAGMA user_version = ${index + 1}`]
      await database.transact(withVersion.map(sql => ({ sql })))
    }
  }
}
