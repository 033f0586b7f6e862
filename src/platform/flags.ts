import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Flags } from '@/shared/services'

export const flags: Flags = {
  get: key => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  clear: () => AsyncStorage.clear(),
}
