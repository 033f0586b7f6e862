import Share, { type ShareOptions } from 'react-native-share'
import type { ShareOutcome, ShareSheet } from '@/shared/services'
import { toFileUri } from './fileUri'

const share = async (content: ShareOptions): Promise<ShareOutcome> => {
  const { success } = await Share.open({ ...content, failOnCancel: false })
  return success ? 'shared' : 'cancelled'
}

export const shareSheet: ShareSheet = {
  shareText: text => share({ message: text }),
  shareFile: (path, mimeType) => share({ url: toFileUri(path), type: mimeType }),
}
