import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker'
import type { FileChooser } from '@/shared/services'
import { fromFileUri } from './fileUri'

/** The provider's name for a file may be missing or hold a slash, so it never names the copy. */
const COPY_NAME = 'chosen-file'

const pickDocument = async () => {
  try {
    // On iOS `keepLocalCopy` moves its source, and only this mode makes that a copy of the original.
    const [document] = await pick({ mode: 'import' })
    return document
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null
    }
    throw error
  }
}

export const fileChooser: FileChooser = {
  async choose() {
    const document = await pickDocument()
    if (!document) {
      return null
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: COPY_NAME }],
      destination: 'cachesDirectory',
    })
    if (copy.status === 'error') {
      throw new Error(copy.copyError)
    }
    return { name: document.name ?? COPY_NAME, path: fromFileUri(copy.localUri) }
  },
}
