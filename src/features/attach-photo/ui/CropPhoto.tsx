import { usePreventRemove } from '@react-navigation/native'
import Expand from 'lucide-react-native/icons/expand'
import Shrink from 'lucide-react-native/icons/shrink'
import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'
import { centredSquare, type Picture } from '@/entities/medicine'
import type { Size } from '@/shared/services'
import { Button, IconButton, PhotoStage, Screen } from '@/shared/ui'
import { cropGeometry } from '../model/cropFrame'
import type { PhotoDraft } from '../model/usePhotoDraft'
import { CropStage } from './CropStage'

interface CropPhotoProps {
  picture: Picture
  draft: PhotoDraft
}

export const CropPhoto = ({ picture, draft: { busy, cancelCrop, finishCrop } }: CropPhotoProps) => {
  const [room, setRoom] = useState<Size>()
  const [frame, setFrame] = useState(centredSquare(picture.size))
  const { move, grow } = cropGeometry(picture.size)
  const step = centredSquare(picture.size).side / 10

  // Going back from here returns to the form, not past it.
  usePreventRemove(true, cancelCrop)
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Screen
      title='Crop photo'
      action={<Button label='Cancel' variant='plain' onPress={cancelCrop} />}
    >
      <PhotoStage
        onResize={setRoom}
        onNudge={(x, y) => setFrame(move(frame, x * step, y * step))}
        tools={
          <>
            <IconButton
              label='Smaller frame'
              icon={Shrink}
              onPress={() => setFrame(grow(frame, -step))}
            />
            <IconButton
              label='Larger frame'
              icon={Expand}
              onPress={() => setFrame(grow(frame, step))}
            />
          </>
        }
        footer={
          <Button label='Use photo' disabled={busy} onPress={() => finishCrop(picture, frame)} />
        }
      >
        {room && <CropStage picture={picture} room={room} frame={frame} onChange={setFrame} />}
      </PhotoStage>
    </Screen>
  )
}
