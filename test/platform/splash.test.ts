import BootSplash from 'react-native-bootsplash'
import { hideSplash } from '@/platform/splash'

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn().mockResolvedValue(undefined) }))

test('fades the splash out, and gives nothing that an effect would take for a clean-up', () => {
  expect(hideSplash()).toBeUndefined()
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true })
})
