// Hermes has no TextDecoder. Importing Expo's runtime installs one.
import 'expo'
import { NotUtf8Error } from '@/shared/services'

declare const TextDecoder: new (
  label: 'utf-8',
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array): string }

export const decodeUtf8 = (bytes: Uint8Array): string => {
  const decoder = new TextDecoder('utf-8', { fatal: true })
  try {
    return decoder.decode(bytes)
  } catch (cause) {
    throw new NotUtf8Error('The file is not UTF-8 text', { cause })
  }
}
