import { Platform } from 'react-native'
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker'
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions'
import type { PhotoPick, PhotoSource } from '@/shared/services'
import { fromFileUri } from './fileUri'

const toPick = ({ assets, didCancel, errorCode, errorMessage }: ImagePickerResponse): PhotoPick => {
  if (didCancel) {
    return { outcome: 'cancelled' }
  }
  if (errorCode === 'permission') {
    return { outcome: 'denied' }
  }
  if (errorCode === 'camera_unavailable') {
    return { outcome: 'unavailable' }
  }
  const uri = assets?.[0]?.uri
  if (!uri) {
    throw new Error(errorMessage ?? 'The picker gave no photo')
  }
  return { outcome: 'picked', path: fromFileUri(uri) }
}

const takePhoto = async (): Promise<PhotoPick> => {
  // Android's camera app needs no permission from us. On iOS the picker does not notice a refusal
  // and would show a black viewfinder.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA)
    if (status !== RESULTS.GRANTED) {
      return { outcome: status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied' }
    }
  }
  return toPick(await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }))
}

const choosePhoto = async () => toPick(await launchImageLibrary({ mediaType: 'photo' }))

export const photoSource: PhotoSource = {
  pick: origin => (origin === 'camera' ? takePhoto() : choosePhoto()),
}
