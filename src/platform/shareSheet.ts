import { Platform } from 'react-native'
import Share, { type ShareOptions } from 'react-native-share'
import type { ShareOutcome, ShareSheet } from '@/shared/services'
import { toFileUri } from './fileUri'

const share = async (content: ShareOptions): Promise<ShareOutcome> => {
  const { success } = await Share.open({ ...content, failOnCancel: false })
  if (success) {
    return 'shared'
  }
  return Platform.OS === 'android' ? 'unknown' : 'cancelled'
}

export const shareSheet: ShareSheet = {
  shareText: text => share({ message: text }),
  shareFile: (path, mimeType) => share({ url: toFileUri(path), type: mimeType }),
}
