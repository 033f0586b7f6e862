import { screen } from '@testing-library/react-native'
import { NewerDatabaseError } from '@/entities/cabinet'
import { createPhone } from '../support/phone'
import { control, openApp, renderApp, settled, tap, type } from '../support/renderApp'

test('the notice is shown once', async () => {
  const phone = createPhone()
  await renderApp(phone)
  expect(screen.getByText(/not a medical device/)).toBeVisible()
  expect(phone.services.hideSplash).toHaveBeenCalled()
  await tap('I understand')
  screen.unmount()

  await renderApp(phone)
  expect(screen.getByText('No medicines yet')).toBeVisible()
})

test.each([
  [new Error('Locked'), "Couldn't open your cabinet"],
  [new NewerDatabaseError(), 'Your cabinet is from a newer Medlar'],
])('a database that fails with %s says "%s", and can be tried again', async (error, title) => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
  const phone = createPhone()
  jest.spyOn(phone.repository, 'load').mockRejectedValueOnce(error)
  await renderApp(phone)
  warn.mockRestore()
  expect(screen.getByText(title)).toBeVisible()
  expect(phone.services.hideSplash).toHaveBeenCalled()

  await tap('Try again')
  expect(control('I understand')).toBeVisible()
})

test('a render error gets a screen of its own, and Try again recovers', async () => {
  const complain = jest.spyOn(console, 'error').mockImplementation(() => {})
  let broken
  await openApp([{ photo: 'box' }], ({ services }) => {
    broken = jest.spyOn(services.files, 'uriOf').mockImplementation(() => {
      throw new Error('Broken')
    })
  })
  complain.mockRestore()
  expect(screen.getByText('Something went wrong')).toBeVisible()

  broken.mockRestore()
  await tap('Try again')
  await settled()
  expect(control(/^Aspirin/)).toBeVisible()
})

describe('a tap on a notification', () => {
  const pressFirst = ({ notifier }) => notifier.press(notifier.store.getState().pending[0])

  test('opens its medicine from a cold start', async () => {
    await openApp([{ name: 'Zinc', expiry: '2027-12' }, {}], pressFirst)
    expect(screen.getByRole('heading', { name: 'Zinc' })).toBeVisible()
  })

  test('closes an open form first, with the usual question', async () => {
    const phone = await openApp([{ name: 'Zinc', expiry: '2027-12' }])
    await tap('Add medicine')
    await type('Name', 'Half typed')
    await settled(() => pressFirst(phone))
    await tap('Discard')
    expect(screen.getByRole('heading', { name: 'Zinc' })).toBeVisible()

    await tap('Back')
    expect(screen.getByText('1 medicine')).toBeVisible()
  })

  test('opens the list when it stands for several', async () => {
    const phone = await openApp([{ expiry: '2027-12' }, { expiry: '2027-12' }])
    await tap('Settings')
    await tap(/^Manage locations/)
    await settled(() => pressFirst(phone))
    expect(screen.getByText('2 medicines')).toBeVisible()
  })
})
