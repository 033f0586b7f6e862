import { aBackup, contentsOf, importInto } from '../support/backups'
import { FAULTS, injectFault } from '../support/faults'
import { launchPhone, picture } from '../support/phone'
import { aMedicine, aReminder, idOf } from '../support/records'

const backupOf = (count, name) => {
  const medicines = Array.from({ length: count }, (_, n) =>
    aMedicine({
      id: idOf(n),
      name,
      expiryDate: '2027-12-31',
      locationId: name,
      updatedAt: `2027-01-01T10:${count + 10}Z`,
    }),
  )
  return aBackup(
    { medicines, locations: [{ id: name, name }], reminders: [aReminder({ id: name })] },
    Object.fromEntries(medicines.map(({ id }) => [id, picture(name)])),
  )
}

const [held, incoming] = [backupOf(3, 'held'), backupOf(13, 'incoming')]

const importWith = async (mode, fault, hit) => {
  const phone = await launchPhone({ realSql: true })
  await importInto(phone, held)
  const before = contentsOf(phone)
  const counter = injectFault(phone, fault, hit)
  const acknowledged = await importInto(phone, incoming, { mode }).then(
    () => true,
    () => false,
  )
  injectFault(phone, null)
  await phone.launch()
  return { phone, before, after: contentsOf(phone), acknowledged, ...counter }
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}))

describe.each(['replace', 'merge'])('%s', mode => {
  test.each(Object.keys(FAULTS))(
    'leaves the 3 or all 13, whole, when %s at any step',
    async fault => {
      const clean = await importWith(mode, null, 0)
      expect(clean.after.medicines).toHaveLength(13)
      expect(clean.steps).toBeGreaterThan(50)

      for (let hit = 0; hit < clean.steps; hit++) {
        const { phone, before, after, acknowledged } = await importWith(mode, fault, hit)
        expect(after).toEqual(acknowledged ? clean.after : before)
        expect(phone.photoFiles()).toHaveLength(2 * after.medicines.length)
        expect(phone.temporaryFiles()).toEqual([])
      }
    },
  )
})
