import { Linking, NativeModules } from 'react-native'
import { links } from '@/platform/links'

test('hands an address and the settings page to the system', async () => {
  await links.open('https://example.com/guide')
  await links.openSettings()
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/guide')
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})

test('an address that no app opens rejects', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'))
  await expect(links.open('nothing://here')).rejects.toThrow('Could not open URL')
})

test('an empty address rejects, although React Native throws it at once', async () => {
  NativeModules.LinkingManager = { addListener: jest.fn(), removeListeners: jest.fn() }
  const realLinking = jest.requireActual('react-native/Libraries/Linking/Linking').default
  Linking.openURL.mockImplementationOnce(url => realLinking.openURL(url))
  await expect(links.open('')).rejects.toThrow('cannot be empty')
})
