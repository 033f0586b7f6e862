import fc from 'fast-check'
import { changeSettings, deleteMedicines } from '@/entities/cabinet'
import { shiftDay, toCalendarDay } from '@/shared/lib'
import { launchPhone } from '../support/phone'
import { holds } from '../support/property'

const HOUR = 3_600_000
const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland']

/**
 * The test keeps its own book of the warnings that are owed, by the rule and not by the app's code.
 * Each time the phone wakes, what it showed must equal what fell due, morning by morning.
 */
const liveTwoYears = async randomNumbers => {
  const below = limit => randomNumbers.next().value % limit
  setTimeZone(ZONES[0])
  const phone = await launchPhone()
  const expiries = new Map()
  const owed = new Map()
  let window = 30
  let warned = 0

  const morning = day => new Date(`${day}T09:00`).getTime()
  const owe = id => {
    const [today, day] = [toCalendarDay(phone.now), shiftDay(expiries.get(id), -window)]
    owed.delete(id)
    if (expiries.get(id) >= today) {
      owed.set(id, morning(day) > phone.now ? day : shiftDay(today, 1))
    }
  }
  const saveWithNewDate = async (id = crypto.randomUUID()) => {
    const expiry = shiftDay(toCalendarDay(phone.now), below(700) - 10)
    await phone.save({ id, expiry })
    if (expiry !== expiries.get(id)) {
      expiries.set(id, expiry)
      owe(id)
    }
  }
  const anyId = () => [...expiries.keys()][below(expiries.size)]

  const actions = [
    () => saveWithNewDate(anyId()),
    () => phone.save({ id: anyId(), quantity: String(below(50)) }),
    async () => {
      const id = anyId()
      await phone.apply(deleteMedicines([id]))
      expiries.delete(id)
      owed.delete(id)
      await saveWithNewDate()
    },
    () => phone.notifier.store.setState({ pending: [] }) ?? phone.keeper.refresh(),
    async () => {
      // A flight on the eve of a warning can skip its 09:00 altogether, which has its own test.
      if ([...owed.values()].every(day => morning(day) > phone.now.getTime() + 24 * HOUR)) {
        setTimeZone(ZONES[below(ZONES.length)])
        await phone.keeper.refresh()
      }
    },
    async () => {
      phone.now = new Date(phone.now - below(30) * HOUR)
      await phone.keeper.refresh()
    },
    async () => {
      if (below(10) === 0) {
        window = window === 30 ? 60 : 30
        await phone.apply(changeSettings({ warningDays: window }))
        expiries.forEach((_, id) => owe(id))
      }
    },
  ]

  while (expiries.size < 200) {
    await saveWithNewDate()
  }
  while (phone.now < new Date('2029-01-07')) {
    await phone.launch(phone.now.getTime() + (1 + below(100)) * HOUR)

    const due = {}
    for (const [id, day] of [...owed].filter(([, day]) => morning(day) <= phone.now)) {
      due[morning(day)] = (due[morning(day)] ?? 0) + 1
      owed.delete(id)
      warned++
    }
    const counted = title => title.match(/\d+/g).reduce((sum, count) => sum + Number(count), 0)
    const shown = phone.system().shown.map(({ fireAt, title }) => [String(fireAt), counted(title)])
    expect(shown.sort()).toEqual(Object.entries(due).sort())

    phone.notifier.store.setState({ shown: [], calls: [] })
    await actions[below(actions.length)]()
  }
  expect(warned).toBeGreaterThan(150)
}

test('over two years no warning is lost, doubled or given for a deleted medicine', () =>
  holds(fc.asyncProperty(fc.noBias(fc.infiniteStream(fc.nat())), liveTwoYears), 3))

test('a flight east that skips 09:00 still gives the warning, once', async () => {
  setTimeZone('America/New_York')
  const phone = await launchPhone()
  await phone.save({ expiry: '2027-01-31' })
  setTimeZone('Europe/Berlin')
  await phone.launch('2027-01-08T10:00')
  await phone.launch('2027-01-09T08:00')
  await phone.launch('2027-01-20T08:00')
  expect(phone.system().shown).toHaveLength(1)
})
