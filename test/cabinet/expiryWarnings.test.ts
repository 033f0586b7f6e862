import { changeSettings, deleteMedicines } from '@/entities/cabinet'
import { formatMoment, shiftDay } from '@/shared/lib'
import { aBackup, exportFrom, importInto, mergeInto } from '../support/backups'
import { launchPhone } from '../support/phone'
import { aMedicine, TODAY } from '../support/records'

const describeAll = held =>
  held.map(({ fireAt, title }) => `${formatMoment(new Date(fireAt).toISOString())}: ${title}`)
const pendingOn = phone => describeAll(phone.system().pending)
const shownOn = phone => describeAll(phone.system().shown)

test.each([
  [{ expiry: shiftDay(TODAY, 90) }, ['8 March 2027 at 09:00: 1 medicine expires soon']],
  [
    { expiry: '2030-01', openedDate: TODAY, daysAfterOpening: '60' },
    ['5 February 2027 at 09:00: 1 medicine expires soon'],
  ],
  [{ expiry: shiftDay(TODAY, 30) }, ['8 January 2027 at 09:00: 1 medicine expires soon']],
  [{ expiry: shiftDay(TODAY, -1) }, []],
  [{ expiry: '' }, []],
])('%j gives %j', async (fields, pending) => {
  const phone = await launchPhone()
  await phone.save(fields)
  expect(pendingOn(phone)).toEqual(pending)
})

test('it is at 09:00 across a clock change, and again after a change of zone', async () => {
  setTimeZone('Europe/Berlin')
  const phone = await launchPhone()
  await phone.save({ expiry: '2027-04-15' })
  expect(phone.system().pending).toMatchObject([{ fireAt: Date.parse('2027-03-16T09:00+01:00') }])

  setTimeZone('Pacific/Auckland')
  await phone.keeper.refresh()
  expect(phone.system().pending).toMatchObject([{ fireAt: Date.parse('2027-03-16T09:00+13:00') }])
  expect(formatMoment(phone.reminders()[0].fireAt)).toBe('16 March 2027 at 09:00')
})

test.each(['08:00', '20:00'])('daily launches and edits at %s give exactly one', async time => {
  const phone = await launchPhone({ now: `${TODAY}T${time}` })
  const { id } = await phone.save({ expiry: '2027-01-31' })
  for (let day = 1; day < 30; day++) {
    await phone.launch(`${shiftDay(TODAY, day)}T${time}`)
    await phone.save({ id, notes: `Day ${day}` })
  }
  expect(shownOn(phone)).toEqual(['8 January 2027 at 09:00: 1 medicine expires soon'])
})

test('only the last expiry counts, and a cleared date has none', async () => {
  const phone = await launchPhone()
  const { id } = await phone.save({ expiry: '2027-05-31' })
  await phone.save({ id, expiry: '2027-07-31' })
  await phone.save({ id, expiry: '2027-10-31' })
  expect(pendingOn(phone)).toEqual(['1 October 2027 at 09:00: 1 medicine expires soon'])

  await phone.save({ id, expiry: '' })
  expect([pendingOn(phone), phone.reminders()]).toEqual([[], []])
})

test.each([
  ['a new window', phone => phone.apply(changeSettings({ warningDays: 60 })), '1 April'],
  ['Replace', async phone => importInto(phone, (await exportFrom(phone)).zip), '1 May'],
  ['Merge', phone => mergeInto(phone, aBackup({ medicines: [aMedicine()] })), '1 May'],
])('%s cancels and reschedules everything, fired warnings too', async (_, act, laterDay) => {
  const phone = await launchPhone()
  await phone.save({ expiry: '2027-01-31' })
  await phone.save({ expiry: '2027-05-31' })
  await phone.launch('2027-01-10T12:00')
  const [held] = phone.system().pending

  await act(phone)
  expect(phone.system().calls).toContain(`cancel ${held.id}`)
  expect(pendingOn(phone)).toEqual([
    '11 January 2027 at 09:00: 1 medicine expires soon',
    `${laterDay} 2027 at 09:00: 1 medicine expires soon`,
  ])
})

test('added on its expiry day, it still comes next morning, in true words', async () => {
  const phone = await launchPhone()
  await phone.save({ expiry: TODAY })
  await phone.save({ expiry: '2027-01-20' })
  await phone.launch('2027-01-08T08:00')
  phone.waitUntil('2027-01-08T09:00')
  expect(shownOn(phone)).toEqual([
    '8 January 2027 at 09:00: 1 medicine expires soon and 1 medicine has expired',
  ])
})

test('twelve packs of one month are twelve rows and one notification, without names', async () => {
  const phone = await launchPhone()
  for (let pack = 0; pack < 12; pack++) {
    await phone.save({ expiry: '2027-03' })
  }
  expect(phone.reminders()).toHaveLength(12)
  expect(pendingOn(phone)).toEqual(['1 March 2027 at 09:00: 12 medicines expire soon'])

  await phone.apply(deleteMedicines([phone.medicines()[0].id]))
  expect(pendingOn(phone)).toEqual(['1 March 2027 at 09:00: 11 medicines expire soon'])
})

describe('when the time passes while the app is closed', () => {
  test('one that the system had is fired', async () => {
    const phone = await launchPhone()
    await phone.save({ expiry: '2027-01-31' })
    await phone.launch('2027-01-12T08:00')
    expect(phone.reminders()).toMatchObject([{ state: 'fired' }])
    expect(pendingOn(phone)).toEqual([])
  })

  test.each([
    ['2027-01-12T08:00', ['12 January 2027 at 09:00: 1 medicine expires soon']],
    ['2027-01-12T10:00', ['13 January 2027 at 09:00: 1 medicine expires soon']],
    ['2027-02-01T08:00', []],
  ])('one that it never had is, at %s, %j', async (time, pending) => {
    const phone = await launchPhone()
    phone.notifier.store.setState({ permission: 'denied' })
    await phone.save({ expiry: '2027-01-31' })
    phone.notifier.store.setState({ permission: 'granted' })
    await phone.launch(time)
    expect(pendingOn(phone)).toEqual(pending)
  })

  test('one that Android is late with still comes, once', async () => {
    const phone = await launchPhone()
    await phone.save({ expiry: '2027-01-31' })
    phone.now = new Date('2027-01-08T09:10')
    await phone.launch()
    await phone.save({ expiry: '2029-01' })
    await phone.launch('2027-01-20T12:00')
    expect(shownOn(phone)).toEqual(['8 January 2027 at 09:00: 1 medicine expires soon'])
  })
})
