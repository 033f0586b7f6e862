import AsyncStorage from '@react-native-async-storage/async-storage'
import { flags } from '@/platform/flags'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

test('a flag is kept until it is cleared', async () => {
  await flags.set('sort', 'name')
  expect(await flags.get('sort')).toBe('name')
  await flags.clear()
  expect(await flags.get('sort')).toBeNull()
})

test('a failed write rejects', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'))
  await expect(flags.set('sort', 'name')).rejects.toThrow('disk is full')
})
