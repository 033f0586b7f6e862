import { fireEvent, screen } from '@testing-library/react-native'
import { control, field, openApp, settled, tap, type } from '../support/renderApp'

const openSettings = async (medicines?) => {
  const phone = await openApp(medicines)
  await tap('Settings')
  return phone
}

test('the warning window is checked, and moves the badges', async () => {
  await openSettings([{ expiry: '2027-02-26' }])
  await tap(/^Expiry warning window/)
  for (const days of ['0', '366', '1.5']) {
    await type('Days', days)
    await tap('Save')
    expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 365/)
  }
  await type('Days', '60')
  await tap('Save')
  await tap('Medicines')
  expect(screen.getByText('50 days left')).toBeVisible()
})

test('the switch turns automatic notifications off', async () => {
  const phone = await openSettings([{ expiry: '2027-12' }])
  await settled(() => fireEvent(field('Automatic expiry notifications'), 'valueChange', false))
  expect(phone.system().pending).toEqual([])
})

test('a location can be deleted only when nothing uses it', async () => {
  const id = crypto.randomUUID()
  await openSettings([{ id, location: 'Attic' }, { id, location: 'Hall' }, { location: 'Hall' }])
  await tap(/^Manage locations/)
  await tap('Delete Hall')
  await tap('Delete Attic')
  expect(screen.getByRole('alert')).toHaveTextContent(/used by 2 medicines/)
  expect(screen.queryByText('Attic')).toBeNull()
})

test("a suggestion shares only the user's text, and only when asked", async () => {
  const phone = await openSettings([{}])
  await tap(/^Share a suggestion/)
  await tap('Share')
  await type('Your suggestion', 'A bigger shelf')
  expect(phone.shared).toEqual([])
  await tap('Share')
  expect(phone.shared).toEqual(['A bigger shelf'])
})

test("the guide opens its address, or says that it couldn't", async () => {
  const { services } = await openSettings()
  services.links.open.mockRejectedValue(new Error('No browser'))
  await tap(/^Official guide/)
  expect(services.links.open).toHaveBeenCalledWith(services.guideUrl)
  expect(screen.getByText("Couldn't open the guide")).toBeVisible()
})

test('the export row gives the last export, and owns up to a missing photo', async () => {
  const phone = await openSettings([{ photo: 'box' }])
  expect(control(/Last export: never.*not encrypted/)).toBeVisible()
  await phone.disk.remove('/data/photos')
  await tap(/^Export backup/)
  expect(screen.getByText(/Last export: 7 January 2027 at 12:00/)).toBeVisible()
  expect(screen.getByText(/Exported without 1 photo/)).toBeVisible()
})

test.each([
  ['Yes', /Last export: 7 January/],
  ['No', /Last export: never/],
])("when the phone can't tell whether a backup was shared, %s decides", async (answer, status) => {
  const phone = await openSettings([{}])
  phone.shareOutcome = 'unknown'
  await tap(/^Export backup/)
  await tap(answer)
  expect(screen.getByText(status)).toBeVisible()
  expect(phone.temporaryFiles()).toEqual(phone.shared)
})

test('Delete all data waits for the word DELETE', async () => {
  const phone = await openSettings([{}])
  await tap(/^Delete all data/)
  await type('Type DELETE to confirm', 'delete')
  await tap('Delete all')
  expect(await phone.stored()).toHaveLength(1)

  await type('Type DELETE to confirm', 'DELETE')
  await tap('Delete all')
  expect(await phone.stored()).toEqual([])
})
