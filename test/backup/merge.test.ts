import { aBackup, mergeInto } from '../support/backups'
import { launchPhone, picture } from '../support/phone'
import { aMedicine, aReminder, idOf } from '../support/records'

const phoneHolding = async (parts, photos?) => {
  const phone = await launchPhone()
  await mergeInto(phone, aBackup(parts, photos))
  return phone
}

const local = aMedicine({ id: idOf(1), name: 'Local', updatedAt: '2027-01-02T10:00:00.000Z' })

test.each([
  ['2027-01-02T09:00:00Z', local],
  ['2027-01-02T12:00:00+02:00', local],
  ['2027-01-02T06:00:00-05:00', { name: 'Incoming', updatedAt: '2027-01-02T11:00:00.000Z' }],
])('a record edited at %s wins only if that instant is later', async (updatedAt, result) => {
  const phone = await phoneHolding({ medicines: [local] })
  await mergeInto(phone, aBackup({ medicines: [{ ...local, name: 'Incoming', updatedAt }] }))
  expect(phone.medicines()).toMatchObject([result])
})

test.each([
  ['missing', {}, 'local'],
  ['corrupt', { [local.id]: 'not a picture' }, 'local'],
  ['sound', { [local.id]: picture('incoming') }, 'incoming'],
])("when the winner's photo is %s", async (_, photos, shows) => {
  const skippedPhotos = shows === 'local' ? 1 : 0
  const phone = await phoneHolding({ medicines: [local] }, { [local.id]: picture('local') })
  const winner = { ...local, photoPath: 'photos/x.jpg', updatedAt: '2027-01-03T00:00:00Z' }

  expect(await mergeInto(phone, aBackup({ medicines: [winner] }, photos))).toMatchObject({
    skippedPhotos,
  })
  expect(phone.photoOf(phone.medicines()[0]).shows).toBe(shows)
  expect(phone.photoFiles()).toHaveLength(2)
})

test('locations match by name, never by id', async () => {
  const phone = await phoneHolding({ locations: [{ id: '1', name: 'Bathroom' }] })
  await mergeInto(
    phone,
    aBackup({
      locations: [
        { id: '9', name: 'bathroom' },
        { id: '1', name: 'Kitchen' },
      ],
      medicines: ['9', '1', 'unknown'].map(locationId => aMedicine({ locationId })),
    }),
  )
  const [bathroom, kitchen, ...others] = phone.cabinet.locations.values()
  expect([bathroom, kitchen.name, others]).toEqual([{ id: '1', name: 'Bathroom' }, 'Kitchen', []])
  expect(phone.medicines().map(({ locationId }) => locationId)).toEqual(['1', kitchen.id, null])
})

test('custom reminders unite, expiry ones are recomputed, and orphans are dropped', async () => {
  const medicines = [{ ...local, expiryDate: '2027-12-31' }]
  const phone = await phoneHolding({
    medicines,
    reminders: [
      aReminder({ id: 'here' }),
      aReminder({ id: 'cancelled here', state: 'cancelled' }),
      aReminder({ id: 'cancelled there' }),
    ],
  })
  const reminders = [
    aReminder({ id: 'there', notificationId: 'foreign' }),
    aReminder({ id: 'cancelled here' }),
    aReminder({ id: 'cancelled there', state: 'cancelled' }),
    aReminder({ id: 'past', fireAt: '2026-12-01T08:00:00Z' }),
    aReminder({ id: 'orphan', medicineId: idOf(2) }),
    aReminder({ id: 'warning', kind: 'expiry' }),
  ]
  await mergeInto(phone, aBackup({ medicines, reminders }))

  expect(
    phone
      .reminders()
      .map(row => `${row.fireDay ?? row.id}: ${row.state}`)
      .sort(),
  ).toEqual([
    '2027-12-01: scheduled',
    'cancelled here: cancelled',
    'cancelled there: cancelled',
    'here: scheduled',
    'past: fired',
    'there: scheduled',
  ])
  expect(phone.system().pending).toHaveLength(3)
  expect(JSON.stringify([phone.reminders(), phone.system()])).not.toContain('foreign')
})
