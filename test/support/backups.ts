import { strFromU8, unzipSync, zipSync } from 'fflate'
import { exportBackup } from '@/features/backup/model/exportBackup'
import { importBackup } from '@/features/backup/model/importBackup'
import { readBackup } from '@/features/backup/model/readBackup'
import { settle } from './phone'

const jobOn = ({ keeper, services }, onProgress = () => {}) => ({ keeper, services, onProgress })

export const aManifest = (parts = {}) => ({
  format: 'medcabinet-backup',
  version: 1,
  exportedAt: '2027-01-05T10:00:00.000Z',
  medicines: [],
  locations: [],
  reminders: [],
  ...parts,
})

/** Stored and not deflated, so that a test can find an entry's bytes and damage them. */
export const zipOf = entries =>
  zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([name, content]) => [
        name,
        Uint8Array.from(Buffer.from(content)),
      ]),
    ),
    { level: 0 },
  )

export const aBackup = (parts, photos = {}) =>
  zipOf({
    'manifest.json': JSON.stringify(aManifest(parts)),
    ...Object.fromEntries(Object.entries(photos).map(([id, photo]) => [`photos/${id}.jpg`, photo])),
  })

export const manifestIn = zip => JSON.parse(strFromU8(unzipSync(zip)['manifest.json']))

export const exportFrom = async phone => {
  const result = await exportBackup(jobOn(phone))
  return { ...result, zip: phone.disk.contents.get(phone.shared.at(-1)) }
}

export const importInto = async (phone, zip, { mode = 'replace', onProgress } = {}) => {
  const path = '/chosen/file'
  phone.disk.contents.set(path, zip)
  try {
    const backup = await readBackup({ name: 'any name', path }, phone.services)
    return await importBackup(backup, mode, jobOn(phone, onProgress))
  } finally {
    phone.disk.contents.delete(path)
    await settle()
  }
}

export const mergeInto = (phone, zip) => importInto(phone, zip, { mode: 'merge' })

const sorted = rows => rows.toSorted((a, b) => a.id.localeCompare(b.id))

/** A cabinet as its user knows it: pictures and not file names, and no ids of expiry warnings. */
export const contentsOf = phone => ({
  medicines: sorted(phone.medicines().map(row => ({ ...row, photoPath: phone.photoOf(row) }))),
  locations: sorted([...phone.cabinet.locations.values()]),
  reminders: sorted(
    phone
      .reminders()
      .filter(row => phone.cabinet.medicines.has(row.medicineId))
      .map(row => ({
        ...row,
        id: row.kind === 'expiry' ? row.medicineId : row.id,
        notificationId: null,
      })),
  ),
  warningDays: phone.cabinet.settings.warningDays,
})
