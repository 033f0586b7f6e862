import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { FULL_ENTRY } from '../support/records'
import { control, field, openApp, settled, tap, type } from '../support/renderApp'

const openDetail = async medicine => {
  const phone = await openApp([medicine])
  await tap(/, (Tablet|Drops),/)
  return phone
}

test('every field is shown', async () => {
  await openDetail(FULL_ENTRY)
  const { name, location, purpose, prescriptionNote, friendLabel, notes } = FULL_ENTRY
  const derived = [
    'Drops',
    '12.75 ml',
    '2.5 ml',
    'February 2028',
    '2 January 2027',
    '180 days',
    '174 days left',
  ]
  for (const text of [name, location, purpose, prescriptionNote, friendLabel, notes, ...derived]) {
    expect(screen.getByText(text, { exact: false })).toBeVisible()
  }
})

test('twenty quick taps add twenty, and the result is announced', async () => {
  const phone = await openDetail({ quantity: '1' })
  const plus = control('Increase quantity')
  await settled(() => Array.from({ length: 20 }).forEach(() => fireEvent.press(plus)))
  expect(await phone.stored()).toMatchObject([{ quantity: 21 }])
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('21 pieces'),
  )
})

test('a step that fails says so, and the quantity stays', async () => {
  const phone = await openDetail({ quantity: '5' })
  phone.failNextDatabaseWrite()
  await tap('Decrease quantity')
  expect(screen.getByText("Couldn't save")).toBeVisible()
  expect(control('Quantity: 5 pieces')).toBeVisible()
})

test('the quantity can be typed, by the rules of the Editor', async () => {
  await openDetail({})
  await tap('Quantity: 1 piece')
  await type('Quantity in pieces', '-1')
  await tap('Save')
  expect(screen.getByRole('alert')).toHaveTextContent("Quantity can't be negative")

  await type('Quantity in pieces', '7,5')
  await tap('Save')
  expect(control('Quantity: 7.5 pieces')).toBeVisible()
})

test.each([
  ['2028-01', 'The date after opening applies: good through 3 February 2027.'],
  ['2027-01-20', 'The printed date applies: it comes first.'],
])('opened today and printed %s: "%s"', async (expiry, verdict) => {
  await openDetail({ expiry })
  await tap('Opened today')
  expect(field('Days after opening')).toHaveDisplayValue('')
  await type('Days after opening', '28')
  await tap('Save')
  expect(screen.getByText(verdict)).toBeVisible()
})

test('a reminder in the past is an inline error, and a later one is listed', async () => {
  await openDetail({})
  await tap('Add reminder')
  const pick = (label, date) =>
    settled(() => screen.UNSAFE_getByProps({ label }).props.onChange(date))
  await type('Label', 'Ask')
  await pick('Date', new Date(2027, 0, 7))
  await tap('Save')
  expect(screen.getByRole('alert')).toHaveTextContent(/That time has passed/)

  await pick('Time', new Date(1970, 0, 1, 18, 30))
  await tap('Save')
  expect(screen.getByText('Custom: Ask')).toBeVisible()
  expect(screen.getByText('7 January 2027 at 18:30')).toBeVisible()
})
