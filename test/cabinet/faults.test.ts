import fc from 'fast-check'
import { changeSettings, deleteMedicines, reviseMedicines } from '@/entities/cabinet'
import { stepQuantity } from '@/entities/medicine'
import { addReminder } from '@/features/add-reminder/model/addReminder'
import { markThrownAway, moveMedicines } from '@/features/clear-out/model/changes'
import { eraseEverything } from '@/features/erase-data/model/eraseEverything'
import { deleteReminder } from '@/features/list-reminders/model/deleteReminder'
import { deleteLocation, renameLocation } from '@/features/manage-locations/model/changes'
import { addEntries } from '@/features/spreadsheet/model/addEntries'
import { Refusal, shiftDay } from '@/shared/lib'
import { exportFrom, importInto, mergeInto } from '../support/backups'
import { FAULTS, injectFault } from '../support/faults'
import { launchPhone, settle } from '../support/phone'
import { holds } from '../support/property'
import { idOf, typed } from '../support/records'

const HOUR = 3_600_000

/** A pack as the model keeps it: what the user was told is saved. */
const packsOn = phone =>
  Object.fromEntries(
    phone.medicines().map(medicine => [
      medicine.id,
      {
        name: medicine.name,
        quantity: medicine.quantity,
        place:
          medicine.locationId &&
          phone.cabinet.locations.get(medicine.locationId).name.toLowerCase(),
        photo: phone.photoOf(medicine)?.shows ?? null,
      },
    ]),
  )

const revise =
  (change, revision) =>
  async ({ phone, model, id, ...given }) => {
    await phone.apply(change([id], given))
    if (model.packs[id]) {
      Object.assign(model.packs[id], revision(model.packs[id], given))
    }
  }

const onOne =
  (rowsOf, change) =>
  ({ phone, n }) => {
    const rows = [...rowsOf(phone.cabinet).values()]
    return rows.length > 0 && phone.apply(change(rows[n % rows.length], phone))
  }

/** Each acts on the app and, only once that is acknowledged, on the model. */
const OPERATIONS = {
  async save({ phone, model, id, n, place }) {
    const [name, photo] = [`Pack ${n}`, [`photo ${n}`, null, undefined][n % 3]]
    const expiry = shiftDay(phone.cabinet.today, n - 5)
    await phone.save({ id, name, photo, expiry, quantity: String(n), location: place })
    const kept = model.packs[id]?.photo ?? null
    model.packs[id] = { name, quantity: n, place, photo: photo === undefined ? kept : photo }
  },
  step: revise(
    ids => reviseMedicines(ids, ({ quantity }) => ({ quantity: stepQuantity(quantity, -1) })),
    ({ quantity }) => ({ quantity: Math.max(0, quantity - 1) }),
  ),
  open: revise(
    (ids, { n }) =>
      reviseMedicines(ids, () => ({ openedDate: '2027-01-07', daysAfterOpening: n + 1 })),
    () => ({}),
  ),
  move: revise(
    (ids, { place }) => moveMedicines(ids, place),
    (_, { place }) => ({ place }),
  ),
  throwAway: revise(markThrownAway, () => ({ quantity: 0 })),
  async delete({ phone, model, id }) {
    await phone.apply(deleteMedicines([id]))
    delete model.packs[id]
  },
  addReminder: onOne(
    cabinet => cabinet.medicines,
    ({ id }, { now }) => addReminder(id, new Date(+now + 99 * HOUR), 'Look'),
  ),
  deleteReminder: onOne(
    cabinet => cabinet.reminders,
    ({ id }) => deleteReminder(id),
  ),
  renameLocation: onOne(
    cabinet => cabinet.locations,
    ({ id, name }) => renameLocation(id, name.toUpperCase()),
  ),
  deleteLocation: onOne(
    cabinet => cabinet.locations,
    ({ id }) => deleteLocation(id),
  ),
  settings: ({ phone, n }) =>
    phone.apply(changeSettings({ warningDays: n + 1, autoExpiryNotify: n % 4 > 0 })),
  async importSheet({ phone, model, n, place }) {
    await phone.apply(addEntries([typed({ name: `Row ${n}`, location: place }).valid]))
    const { id } = phone.medicines().find(({ id }) => !model.packs[id])
    model.packs[id] = { name: `Row ${n}`, quantity: 1, place, photo: null }
  },
  async export({ phone, model }) {
    const { zip } = await exportFrom(phone)
    model.backup = { zip, packs: structuredClone(model.packs) }
  },
  async replace({ phone, model }) {
    await importInto(phone, model.backup.zip)
    model.packs = structuredClone(model.backup.packs)
  },
  async merge({ phone, model }) {
    await mergeInto(phone, model.backup.zip)
    model.packs = { ...structuredClone(model.backup.packs), ...model.packs }
  },
  async erase({ phone, model }) {
    // Its one refusal says that the medicines are deleted, but that traces remain.
    await eraseEverything(phone.keeper, phone.services).catch(
      error => error instanceof Refusal || Promise.reject(error),
    )
    model.packs = {}
  },
}

const anyStep = fc.record({
  operation: fc.oneof(fc.constant('save'), {
    arbitrary: fc.noBias(fc.constantFrom(...Object.keys(OPERATIONS))),
    weight: 3,
  }),
  id: fc.nat(3).map(idOf),
  n: fc.nat(90),
  place: fc.constantFrom('hall', 'attic', 'car'),
  fault: fc.constantFrom(null, null, ...Object.keys(FAULTS)),
  hit: fc.oneof(fc.nat(2), fc.nat(20)),
  restart: fc.boolean(),
})

const expectNoOrphans = phone => {
  const pictured = phone.medicines().filter(({ photoPath }) => photoPath)
  const scheduled = phone.reminders().filter(({ state }) => state === 'scheduled')
  expect(phone.photoFiles()).toHaveLength(2 * pictured.length)
  expect(phone.temporaryFiles()).toEqual([])
  expect(phone.reminders().filter(row => !phone.cabinet.medicines.has(row.medicineId))).toEqual([])
  expect(new Set(phone.system().pending.map(({ id }) => id))).toEqual(
    new Set(scheduled.map(row => row.notificationId)),
  )
}

const survive = async steps => {
  const phone = await launchPhone({ realSql: true })
  phone.notifier.store.setState({ permission: 'granted' })
  const model = { packs: {} }
  await OPERATIONS.export({ phone, model })

  for (const { operation, fault, hit, restart, ...given } of steps) {
    phone.waitUntil(+phone.now + (1 + given.n) * HOUR)
    injectFault(phone, fault, hit)
    try {
      await OPERATIONS[operation]({ phone, model, ...given })
    } catch (error) {
      expect(error instanceof Refusal ? 'Injected' : error.message).toBe('Injected')
    }
    await settle()
    injectFault(phone, null)
    expect(packsOn(phone)).toEqual(model.packs)
    expect(phone.cabinet).toEqual({ ...phone.cabinet, ...(await phone.repository.load()) })

    if (restart || fault === 'the app dies') {
      await phone.launch()
      expect(packsOn(phone)).toEqual(model.packs)
      expectNoOrphans(phone)
    }
  }
  phone.repository.close()
}

test('any sequence of operations, faults and restarts loses nothing that was acknowledged', () => {
  console.warn = () => {}
  return holds(fc.asyncProperty(fc.array(anyStep, { minLength: 10, maxLength: 25 }), survive), 60)
}, 3_600_000)
