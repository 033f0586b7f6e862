import { useState } from 'react'
import {
  type PhotoFiles,
  type Picture,
  renderFullPhoto,
  renderThumbnail,
  storedPhoto,
} from '@/entities/medicine'
import { Refusal, useAction } from '@/shared/lib'
import { type PhotoOrigin, type Square, useServices } from '@/shared/services'
import { useTemporaryFiles } from './useTemporaryFiles'

export type PhotoDraft = ReturnType<typeof usePhotoDraft>

/** The Editor's photo. It lives in temporary files, so the stored one is untouched until Save. */
export const usePhotoDraft = (startingPath: string | null) => {
  const { files, imageEditor, photoSource } = useServices()
  const temporary = useTemporaryFiles()
  const [starting] = useState(() => (startingPath ? storedPhoto(files, startingPath) : null))
  const [photo, setPhoto] = useState<PhotoFiles | null>(starting)
  const [toCrop, setToCrop] = useState<Picture>()
  const [touched, setTouched] = useState(false)
  const [denied, setDenied] = useState<PhotoOrigin>()
  const { run, busy, error } = useAction("Couldn't use that picture. Try another one.")

  const pick = (origin: PhotoOrigin) =>
    run(async () => {
      setTouched(true)
      const result = await photoSource.pick(origin)
      setDenied(result.outcome === 'denied' ? origin : undefined)
      if (result.outcome === 'unavailable') {
        throw new Refusal(`The ${origin} is not available on this phone.`)
      }
      if (result.outcome === 'picked') {
        const path = temporary(result.path)
        setToCrop({ path, size: await imageEditor.measure(path) })
      }
    })

  const finishCrop = (picture: Picture, crop: Square) =>
    run(async () => {
      try {
        const full = temporary(await renderFullPhoto(imageEditor, { ...picture, crop }))
        const thumbnail = temporary(await renderThumbnail(imageEditor, { ...picture, crop }))
        setPhoto({ full, thumbnail })
      } finally {
        setToCrop(undefined)
      }
    })

  /** The files for Save to copy. Another pack's photo may have gone missing, which is no failure. */
  const filesToStore = async (): Promise<PhotoFiles | null> => {
    const isLost =
      photo === starting &&
      photo !== null &&
      !((await files.exists(photo.full)) && (await files.exists(photo.thumbnail)))
    return isLost ? null : photo
  }

  return {
    photo,
    changed: photo !== starting,
    touched,
    toCrop,
    denied,
    busy,
    error,
    pick,
    finishCrop,
    filesToStore,
    cancelCrop: () => setToCrop(undefined),
    remove: () => setPhoto(null),
  }
}
