import { Linking } from 'react-native'
import type { Links } from '@/shared/services'

export const links: Links = {
  // Async, because `openURL` throws on an empty address before it makes a promise.
  async open(url) {
    await Linking.openURL(url)
  },
  openSettings: () => Linking.openSettings(),
}
