import { changeSettings, deleteMedicines, EMPTY_CABINET, reviseMedicines } from '@/entities/cabinet'
import { addReminder } from '@/features/add-reminder/model/addReminder'
import { markThrownAway, moveMedicines } from '@/features/clear-out/model/changes'
import { eraseEverything } from '@/features/erase-data/model/eraseEverything'
import { addEntries } from '@/features/spreadsheet/model/addEntries'
import { aBackup, exportFrom, mergeInto } from '../support/backups'
import { launchPhone, settle } from '../support/phone'
import { aMedicine, FULL_ENTRY, typed } from '../support/records'

describe('photos', () => {
  test('replacing, removing and deleting each leave no file behind', async () => {
    const phone = await launchPhone()
    const { id } = await phone.save({ photo: 'old' })
    expect(phone.photoOf(await phone.save({ id, name: 'Renamed' })).shows).toBe('old')
    expect(phone.photoOf(await phone.save({ id, photo: 'new' })).shows).toBe('new')
    expect(phone.photoFiles()).toHaveLength(2)

    await phone.save({ id, photo: null })
    expect(phone.photoFiles()).toEqual([])

    await phone.save({ id, photo: 'again' })
    await phone.apply(deleteMedicines([id]))
    expect(phone.photoFiles()).toEqual([])
  })

  test.each(['new', null])(
    'a failed save of photo %s keeps the old one, and no new file',
    async photo => {
      const phone = await launchPhone()
      const before = await phone.save({ photo: 'old' })
      const files = phone.photoFiles()
      phone.failNextDatabaseWrite()

      await expect(phone.save({ id: before.id, photo })).rejects.toThrow()
      expect(phone.medicines()).toEqual([before])
      expect(phone.photoFiles()).toEqual(files)
    },
  )

  test('every photo is still found after the data folder has moved', async () => {
    const phone = await launchPhone({ realSql: true })
    await phone.save({ photo: 'box' })
    const contents = new Map(
      [...phone.disk.contents].map(([path, bytes]) => [`/moved${path}`, bytes]),
    )

    const moved = await launchPhone({ realSql: true, disk: { contents, dataDir: '/moved/data' } })
    expect(moved.photoOf(moved.medicines()[0]).shows).toBe('box')
  })

  test('start-up removes what a crash left behind', async () => {
    const phone = await launchPhone()
    await phone.save({ photo: 'box' })
    const kept = phone.photoFiles()
    await phone.disk.writeText('/data/photos/stray.jpg', '')
    await phone.disk.writeText('/cache/picked.jpg', '')

    await phone.launch()
    expect([...phone.disk.contents.keys()]).toEqual(kept)
  })
})

test('an edit is later than the last one even when the clock is behind', async () => {
  const phone = await launchPhone()
  const { id, updatedAt } = await phone.save()
  phone.now = new Date('2020-01-01')
  await phone.apply(reviseMedicines([id], () => ({ quantity: 2 })))
  expect(Date.parse(phone.medicines()[0].updatedAt)).toBeGreaterThan(Date.parse(updatedAt))
})

test('the 20,001st medicine is refused by every route', async () => {
  const phone = await launchPhone()
  await phone.apply(addEntries(Array(20_000).fill(typed({}).valid)))
  const limit = 'at most 20,000 medicines'

  await expect(phone.save()).rejects.toThrow(limit)
  await expect(phone.apply(addEntries([typed({}).valid]))).rejects.toThrow(limit)
  await expect(mergeInto(phone, aBackup({ medicines: [aMedicine()] }))).rejects.toThrow(limit)
  expect((await phone.save({ id: phone.medicines()[0].id, name: 'Edited' })).name).toBe('Edited')
  expect(phone.cabinet.medicines.size).toBe(20_000)
})

test.each([
  ['Move', ids => moveMedicines(ids, 'Attic'), { locationId: expect.any(String), quantity: 12.75 }],
  [
    'Thrown away',
    markThrownAway,
    {
      quantity: 0,
      expiryDate: null,
      expiryMonthOnly: false,
      openedDate: null,
      daysAfterOpening: null,
    },
  ],
])('%s changes every chosen pack in one transaction', async (_, change, result) => {
  const phone = await launchPhone({ realSql: true })
  await phone.apply(changeSettings({ autoExpiryNotify: false }))
  const save = () => phone.save({ ...FULL_ENTRY, location: '' })
  const [a, b, untouched] = [await save(), await save(), await save()]
  phone.fault = jest.fn()

  await phone.apply(change([a.id, b.id]))
  expect(phone.medicines()).toMatchObject([result, result, untouched])
  expect(phone.fault).toHaveBeenCalledTimes(1)
})

test('after Delete all data, no file, flag or notification holds a name', async () => {
  const phone = await launchPhone({ realSql: true })
  const disclaimerAcceptedAt = '2027-01-01T00:00:00.000Z'
  await phone.apply(changeSettings({ disclaimerAcceptedAt, warningDays: 60 }))
  const secret = {
    name: 'Secretol',
    location: 'Secretol box',
    expiry: '12/2027',
    notes: 'Secretol '.repeat(200),
  }
  await phone.apply(addEntries(Array(100).fill(typed(secret).valid)))
  await phone.apply(
    deleteMedicines(
      phone
        .medicines()
        .slice(0, 50)
        .map(({ id }) => id),
    ),
  )
  const { id } = await phone.save({ ...secret, photo: 'Secretol' })
  await phone.apply(addReminder(id, new Date('2027-01-08'), 'Secretol shown'))
  await phone.apply(addReminder(id, new Date('2027-05-08'), 'Secretol pending'))
  await phone.launch('2027-01-09')
  await exportFrom(phone)
  await phone.disk.writeText('/cache/picker/crop.jpg', 'Secretol')
  expect(Buffer.from(phone.disk.read('/data/medlar.db')).includes('Secretol')).toBe(true)

  await eraseEverything(phone.keeper, phone.services)
  await settle()
  expect([...phone.disk.contents.keys()]).toEqual(['/data/medlar.db'])
  expect(Buffer.from(phone.disk.read('/data/medlar.db')).includes('Secretol')).toBe(false)
  expect(phone.flags.size).toBe(0)
  expect(phone.system()).toMatchObject({ pending: [], shown: [] })
  expect(await phone.repository.load()).toEqual({
    ...EMPTY_CABINET,
    settings: { ...EMPTY_CABINET.settings, disclaimerAcceptedAt },
  })
})
