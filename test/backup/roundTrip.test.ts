import fc from 'fast-check'
import { unzipSync } from 'fflate'
import { changeSettings } from '@/entities/cabinet'
import { addReminder } from '@/features/add-reminder/model/addReminder'
import { contentsOf, exportFrom, importInto, manifestIn, mergeInto } from '../support/backups'
import { launchPhone } from '../support/phone'
import { anyEntry, holds } from '../support/property'
import { FULL_ENTRY, idOf } from '../support/records'
import { loadSqlJs } from '../support/sqlRepository'

const fullPhone = async () => {
  const phone = await launchPhone({ realSql: true })
  await phone.apply(
    changeSettings({ warningDays: 60, disclaimerAcceptedAt: phone.now.toISOString() }),
  )
  await phone.save({ ...FULL_ENTRY, id: idOf(1), photo: 'box' })
  await phone.apply(addReminder(idOf(1), new Date('2027-05-01T18:30'), 'Order more'))
  return phone
}

const anyPacks = fc.array(
  fc.record({
    id: fc.nat(6).map(idOf),
    entry: anyEntry,
    photo: fc.constantFrom('a', 'b', null),
    remind: fc.boolean(),
    minute: fc.nat(3),
  }),
  { maxLength: 6 },
)

const phoneWith = async packs => {
  const phone = await launchPhone({ realSql: true })
  for (const { id, entry, photo, remind, minute } of packs) {
    phone.now = new Date(2027, 0, 7, 12, minute)
    await phone.save({ ...entry, id, photo })
    if (remind) {
      await phone.apply(addReminder(id, new Date('2027-05-01'), 'Look'))
    }
  }
  return phone
}

describe('export', () => {
  test("is named by the local date, and has the format's layout", async () => {
    setTimeZone('Pacific/Auckland')
    const phone = await fullPhone()
    phone.now = new Date('2027-01-08T00:30')
    const { zip } = await exportFrom(phone)

    expect(phone.temporaryFiles()).toEqual(['/cache/medicines-backup-20270108.zip'])
    expect(Object.keys(unzipSync(zip)).sort()).toEqual(['manifest.json', `photos/${idOf(1)}.jpg`])
    expect(manifestIn(zip)).toMatchObject({
      format: 'medcabinet-backup',
      version: 1,
      exportedAt: phone.now.toISOString(),
    })
    expect(phone.cabinet.settings.lastExportAt).toBe(phone.now.toISOString())
  })

  test('holds every column of every table', async () => {
    const phone = await fullPhone()
    const manifest = manifestIn((await exportFrom(phone)).zip)
    const [{ values }] = new (await loadSqlJs()).Database(phone.disk.read('/data/medlar.db')).exec(
      `SELECT t.name, c.name FROM sqlite_schema t, pragma_table_info(t.name) c
       WHERE t.type = 'table' AND c.name <> 'onlyRow'`,
    )
    expect(values.length).toBeGreaterThan(30)
    expect(
      values.filter(([table, column]) => [manifest[table]].flat()[0]?.[column] === undefined),
    ).toEqual([])
  })

  test('succeeds without a photo whose file is missing, and counts it', async () => {
    const phone = await fullPhone()
    await phone.disk.remove('/data/photos')
    const { zip, missingPhotos } = await exportFrom(phone)
    expect([missingPhotos, manifestIn(zip).medicines[0].photoPath]).toEqual([1, null])
  })

  test('leaves no trace when the share sheet is cancelled', async () => {
    const phone = await fullPhone()
    phone.shareOutcome = 'cancelled'
    await exportFrom(phone)
    expect([phone.cabinet.settings.lastExportAt, phone.temporaryFiles()]).toEqual([null, []])
  })
})

test('Replace brings back every field and the settings; Merge leaves the settings', async () => {
  const original = await fullPhone()
  const { zip } = await exportFrom(original)
  const [replaced, merged] = [await launchPhone({ realSql: true }), await launchPhone()]
  await replaced.save({ name: 'Old', location: 'Old place', expiry: '2029-01', photo: 'old' })

  expect(await importInto(replaced, zip)).toEqual({ imported: 1, kept: 0, skippedPhotos: 0 })
  expect([replaced.photoFiles().length, replaced.temporaryFiles()]).toEqual([2, []])
  expect(contentsOf(await replaced.launch())).toEqual(contentsOf(original))
  expect(replaced.cabinet.settings).toEqual(original.cabinet.settings)

  await mergeInto(merged, zip)
  expect(merged.cabinet.settings.warningDays).toBe(30)
})

test('export then Replace returns any cabinet', () =>
  holds(
    fc.asyncProperty(anyPacks, anyPacks, async (packs, otherPacks) => {
      const [original, other] = [await phoneWith(packs), await phoneWith(otherPacks)]
      await importInto(other, (await exportFrom(original)).zip)
      expect(contentsOf(await other.launch())).toEqual(contentsOf(original))
    }),
    40,
  ))

test('a second Merge of the same file changes nothing', () =>
  holds(
    fc.asyncProperty(anyPacks, anyPacks, async (packs, otherPacks) => {
      const { zip } = await exportFrom(await phoneWith(packs))
      const phone = await phoneWith(otherPacks)
      await mergeInto(phone, zip)
      const once = [phone.cabinet, phone.photoFiles(), phone.system().pending]

      expect((await mergeInto(phone, zip)).imported).toBe(0)
      expect([phone.cabinet, phone.photoFiles(), phone.system().pending]).toEqual(once)
    }),
    40,
  ))
