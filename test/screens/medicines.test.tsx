import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo, Image } from 'react-native'
import { control, openApp, renderApp, returnToApp, settled, tap, type } from '../support/renderApp'

const CABINET = [
  { name: 'Zinc', expiry: '2027-01-06', location: 'Hall', quantity: '20' },
  { name: 'Syrup', expiry: '2027-01-07', type: 'syrup', unit: 'ml', requiresPrescription: true },
  { name: 'Aspirin', quantity: '0', requiresPrescription: true },
]

const rows = () =>
  screen.queryAllByLabelText(/, \d+ (pieces?|ml)/).map(row => row.props.accessibilityLabel)
const names = () => rows().map(row => row.split(',')[0])

test('each row reads as one sentence', async () => {
  await openApp(CABINET)
  expect(rows()).toEqual([
    'Zinc, Tablet, Hall, 20 pieces, Expired',
    'Syrup, Syrup, 1 ml, Expires today',
    'Aspirin, Tablet, 0 pieces, Empty',
  ])
})

test('a status chip, a type chip and the search combine, and the count is announced', async () => {
  await openApp(CABINET)
  await tap('Prescription', 'radio')
  await tap('Tablet', 'checkbox')
  expect(names()).toEqual(['Aspirin'])
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 medicine'),
  )

  await type('Search', 'hall')
  expect(screen.getByText('Nothing matches')).toBeVisible()
  expect(screen.getByText('The filter chips are hiding 1 medicine.')).toBeVisible()

  await tap('Clear filters')
  expect(names()).toHaveLength(3)
})

test('an alert card sets its chip, and the cards hide while filtering', async () => {
  await openApp(CABINET)
  await tap('1 expiring soon')
  expect(names()).toEqual(['Syrup'])
  expect(control('Expiring soon', 'radio')).toBeChecked()
  expect(screen.queryByText('1 expired')).toBeNull()
})

test('the sort choice survives a restart', async () => {
  const phone = await openApp(CABINET)
  await tap(/^Sort/)
  await tap('Name', 'radio')
  screen.unmount()

  await openApp(CABINET)
  expect(names()).toEqual(['Zinc', 'Syrup', 'Aspirin'])
  screen.unmount()
  await renderApp(phone)
  expect(names()).toEqual(['Aspirin', 'Syrup', 'Zinc'])
})

test('coming back after midnight moves badges and counts to the new day', async () => {
  const phone = await openApp(CABINET)
  phone.now = new Date('2027-01-08T00:01')
  await returnToApp()
  expect(rows()[1]).toBe('Syrup, Syrup, 1 ml, Expired')
  expect(screen.getByText('2 expired')).toBeVisible()
})

test('a row shows the small photo, and the placeholder when its file is missing', async () => {
  await openApp([{ photo: 'box' }])
  const image = screen.UNSAFE_getByType(Image)
  expect(image.props.source.uri).toMatch(/\.small\.jpg$/)

  await settled(() => image.props.onError())
  expect(screen.UNSAFE_queryByType(Image)).toBeNull()
})

test('a long press selects, and an action reaches only the rows that are shown', async () => {
  const phone = await openApp(CABINET)
  await settled(() => fireEvent(control(/^Zinc/), 'longPress'))
  expect(screen.getByText('1 selected')).toBeVisible()

  await tap('Select all')
  await tap('Prescription', 'radio')
  await tap('Delete')
  await tap('Delete')
  expect(await phone.stored()).toMatchObject([{ name: 'Zinc' }])
})

test('no filter is left on after the last medicine is deleted', async () => {
  await openApp([CABINET[0]])
  for (const step of ['1 expired', 'Select', 'Select all', 'Delete', 'Delete', 'Add']) {
    await tap(step)
  }
  await type('Name', 'Fresh')
  await tap('Save')
  await tap('Back')
  expect(names()).toEqual(['Fresh'])
})
