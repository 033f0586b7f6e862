import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { App } from '@/app'
import { changeSettings } from '@/entities/cabinet'
import { launchPhone } from './phone'

/** Lists and tabs finish their updates on short timers. */
const LIBRARY_TIMERS_MS = 60

export const settled = async (action = () => {}) => {
  await act(async () => action())
  await act(async () => {
    await new Promise(resolve => setTimeout(resolve, LIBRARY_TIMERS_MS))
  })
}

export const control = (name, role = 'button') => screen.getAllByRole(role, { name }).at(-1)
export const tap = (name, role?) => settled(() => fireEvent.press(control(name, role)))
export const field = label => screen.getByLabelText(label)
export const type = (label, text) => settled(() => fireEvent.changeText(field(label), text))

export const returnToApp = () =>
  settled(() => AppState.addEventListener.mock.calls.at(-1)[1]('active'))

export const renderApp = async phone => {
  render(<App repository={phone.repository} services={phone.services} />)
  await settled()
}

/** Opens the app, past the notice, on a phone that already holds these medicines. */
export const openApp = async (medicines = [], prepare?) => {
  const phone = await launchPhone()
  await phone.apply(changeSettings({ disclaimerAcceptedAt: phone.now.toISOString() }))
  for (const medicine of medicines) {
    await phone.save(medicine)
  }
  await prepare?.(phone)
  await renderApp(phone)
  return Object.assign(phone, {
    stored: async () => [...(await phone.repository.load()).medicines.values()],
  })
}
