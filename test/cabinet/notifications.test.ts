import { changeSettings, deleteMedicines } from '@/entities/cabinet'
import { addReminder } from '@/features/add-reminder/model/addReminder'
import { deleteReminder } from '@/features/list-reminders/model/deleteReminder'
import { addEntries } from '@/features/spreadsheet/model/addEntries'
import { shiftDay, toCalendarDay } from '@/shared/lib'
import { createPhone, launchPhone } from '../support/phone'
import { TODAY, typed } from '../support/records'

const titlesOn = phone => phone.system().pending.map(({ title }) => title)

const stock = (phone, count, days) =>
  phone.apply(
    addEntries(
      Array.from(
        { length: count },
        (_, n) => typed({ expiry: shiftDay(TODAY, 31 + (n % days)) }).valid,
      ),
    ),
  )

const withCustomReminder = async () => {
  const phone = await launchPhone()
  const { id } = await phone.save()
  await phone.apply(addReminder(id, new Date('2027-02-01T18:30'), '<b>Ring</b> & ask'))
  return phone
}

describe('a custom reminder', () => {
  test("shows the user's own label, and stays when automatic ones are switched off", async () => {
    const phone = await withCustomReminder()
    await phone.save({ expiry: '2027-12' })
    await phone.apply(changeSettings({ autoExpiryNotify: false }))
    expect(titlesOn(phone)).toEqual(['<b>Ring</b> & ask'])

    await phone.apply(changeSettings({ autoExpiryNotify: true }))
    expect(titlesOn(phone)).toEqual(['<b>Ring</b> & ask', '1 medicine expires soon'])
  })

  test.each([
    ['it is deleted', ({ id }) => deleteReminder(id), 1],
    ['its medicine is deleted', ({ medicineId }) => deleteMedicines([medicineId]), 0],
  ])('is cancelled and loses its label when %s', async (_, change, rowsAfterRestart) => {
    const phone = await withCustomReminder()
    await phone.apply(change(phone.reminders()[0]))
    expect(phone.reminders()).toMatchObject([{ state: 'cancelled', label: '' }])
    expect(titlesOn(phone)).toEqual([])
    expect((await phone.launch()).reminders()).toHaveLength(rowsAfterRestart)
  })

  test('is handed over anew, for the same instant, after a change of zone', async () => {
    const phone = await withCustomReminder()
    const [before] = phone.system().pending
    setTimeZone('Asia/Tokyo')
    await phone.keeper.refresh()
    expect(phone.system().pending).toEqual([
      { ...before, id: expect.not.stringContaining(before.id) },
    ])
  })
})

test('of 200 dates the nearest 50 are pending, topped up on each return', async () => {
  const phone = await launchPhone()
  await stock(phone, 200, 200)
  const days = () => phone.system().pending.map(({ fireAt }) => toCalendarDay(new Date(fireAt)))
  const fiftyFrom = first => Array.from({ length: 50 }, (_, n) => shiftDay(first, n))
  expect(days()).toEqual(fiftyFrom('2027-01-08'))

  phone.waitUntil('2027-01-17T12:00')
  await phone.keeper.refresh()
  expect(days()).toEqual(fiftyFrom('2027-01-18'))
})

test('with 5,000 medicines, saving one makes a handful of calls', async () => {
  const phone = await launchPhone()
  await stock(phone, 5000, 900)
  phone.notifier.store.setState({ calls: [] })
  await phone.save({ id: phone.medicines()[3].id, expiry: shiftDay(TODAY, 40) })
  expect(phone.system().calls).toHaveLength(2)
})

test('what the system dropped is pending again on the next return', async () => {
  const phone = await withCustomReminder()
  await phone.save({ expiry: '2027-12' })
  const { pending } = phone.system()
  phone.notifier.store.setState({ pending: [] })
  await phone.keeper.refresh()
  expect(phone.system().pending).toEqual(pending)
})

test('a failing notifier fails no save, and the warning comes later', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
  const phone = await launchPhone()
  const schedule = jest.spyOn(phone.notifier, 'schedule').mockRejectedValue(new Error('Refused'))
  await phone.save({ expiry: '2027-01-31' })
  expect(phone.reminders()).toMatchObject([{ state: 'scheduled', notificationId: null }])

  schedule.mockRestore()
  warn.mockRestore()
  expect(titlesOn(await phone.launch('2027-01-10T12:00'))).toEqual(['1 medicine expires soon'])
})

describe('permission', () => {
  test('is asked for once, with the first reminder and not at launch', async () => {
    const phone = await launchPhone()
    await phone.save()
    expect(phone.system().calls).toEqual([])

    await phone.save({ expiry: '2027-11' })
    await phone.save({ expiry: '2027-12' })
    expect(phone.system().calls.filter(call => call === 'requestPermission')).toHaveLength(1)
  })

  test('holds up no save while the user thinks about it', async () => {
    const phone = await launchPhone()
    jest.spyOn(phone.notifier, 'requestPermission').mockReturnValue(new Promise(() => {}))
    await phone.save({ expiry: '2027-11' })
    await phone.save()
    expect(phone.medicines()).toHaveLength(2)
  })

  test('counts as refused only after the question, and can be granted later', async () => {
    const phone = createPhone()
    phone.notifier.store.setState({ permission: 'denied' })
    expect((await phone.launch()).cabinet.notificationsRefused).toBe(false)

    await phone.save({ expiry: '2027-12' })
    expect(phone.cabinet.notificationsRefused).toBe(true)
    expect([phone.reminders()[0].state, titlesOn(phone)]).toEqual(['scheduled', []])

    phone.notifier.store.setState({ permission: 'granted' })
    await phone.keeper.refresh()
    expect(phone.cabinet.notificationsRefused).toBe(false)
    expect(titlesOn(phone)).toHaveLength(1)
  })
})
