import { EMPTY_CABINET, NewerDatabaseError } from '@/entities/cabinet'
import { createMedicine } from '@/entities/medicine'
import { createMemoryDisk } from '../../dev/stand-ins/memoryDisk'
import { createMemoryRepository } from '../support/memoryRepository'
import { launchPhone } from '../support/phone'
import { aMedicine, aReminder, byId, FULL_ENTRY, typed } from '../support/records'
import { createRepositoryOn, loadSqlJs } from '../support/sqlRepository'

const { location: name, ...draft } = typed(FULL_ENTRY).valid
const location = { id: 'kitchen', name }
const medicine = {
  ...createMedicine(draft, new Date()),
  locationId: location.id,
  photoPath: 'photos/a.jpg',
}
const reminder = aReminder({ medicineId: medicine.id, fireDay: '2027-06-01', notificationId: 'n' })
const settings = {
  warningDays: 60,
  autoExpiryNotify: false,
  disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z',
  lastExportAt: '2027-01-02T00:00:00.000Z',
}
const stocked = {
  medicines: byId([medicine]),
  locations: byId([location]),
  reminders: byId([reminder]),
  settings,
}

describe.each([
  ['the in-memory fake', () => createMemoryRepository()],
  ['the real SQL', () => createRepositoryOn(createMemoryDisk())],
])('%s', (_, create) => {
  let repository

  beforeEach(async () => {
    repository = create()
    await repository.load()
    await repository.write({
      medicines: { put: [medicine] },
      locations: { put: [location] },
      reminders: { put: [reminder] },
      settings,
    })
  })

  test('starts empty, with the default settings', async () => {
    expect(await create().load()).toEqual(EMPTY_CABINET)
  })

  test('gives back every field', async () => {
    expect(await repository.load()).toEqual(stocked)
  })

  test('replaces rows by id, a location in use too', async () => {
    const [edited, renamed] = [
      aMedicine({ id: medicine.id, name: '007' }),
      { ...location, name: 'Hall' },
    ]
    const changed = { ...settings, warningDays: 7 }
    await repository.write({
      medicines: { put: [edited] },
      locations: { put: [renamed] },
      settings: changed,
    })
    expect(await repository.load()).toEqual({
      ...stocked,
      medicines: byId([edited]),
      locations: byId([renamed]),
      settings: changed,
    })
  })

  test('drops a location together with its medicine', async () => {
    await repository.write({
      locations: { drop: [location.id] },
      medicines: { drop: [medicine.id] },
      reminders: { drop: [reminder.id] },
    })
    expect(await repository.load()).toEqual({ ...EMPTY_CABINET, settings })
  })

  test('wipes before it puts', async () => {
    const other = aMedicine()
    await repository.write({ wipe: true, medicines: { put: [other] } })
    expect(await repository.load()).toEqual({
      ...EMPTY_CABINET,
      medicines: byId([other]),
      settings,
    })
  })

  test.each([
    [{ wipe: true, medicines: { put: [aMedicine(), aMedicine({ locationId: 'nowhere' })] } }],
    [{ locations: { drop: [location.id] }, reminders: { drop: [reminder.id] } }],
  ])('stores nothing of a write that would lose a location (%#)', async changes => {
    await expect(repository.write(changes)).rejects.toThrow()
    expect(await repository.load()).toEqual(stocked)
  })

  test('accepts a write with nothing in it', async () => {
    await repository.write({})
    expect(await repository.load()).toEqual(stocked)
  })
})

const fromNewerRelease = async bytes => {
  const database = new (await loadSqlJs()).Database(bytes)
  database.run('PRAGMA user_version = 99')
  return database.export()
}

test.each([
  ['from a newer release', fromNewerRelease, NewerDatabaseError],
  ['that is damaged', bytes => bytes.map(() => 7), /not a database/],
])('a database %s is refused, and neither it nor any photo is touched', async (_, spoil, error) => {
  const phone = await launchPhone({ realSql: true })
  await phone.save({ photo: 'box' })
  phone.disk.contents.set('/data/medlar.db', await spoil(phone.disk.read('/data/medlar.db')))
  phone.fault = jest.fn()

  await expect(phone.launch()).rejects.toThrow(error)
  expect(phone.fault).not.toHaveBeenCalled()
  expect(phone.photoFiles()).toHaveLength(2)
})
