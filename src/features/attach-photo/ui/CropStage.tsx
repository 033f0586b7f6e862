import { Image, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import type { Picture } from '@/entities/medicine'
import { TOUCH_TARGET } from '@/shared/config'
import { type Size, type Square, useServices } from '@/shared/services'
import { createStyleHook } from '@/shared/theme'
import { type Corner, cropGeometry } from '../model/cropFrame'

const CORNERS: Corner[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
  { x: 1, y: 1 },
]

/** Room round the picture for the handles: Android gives no touch to what overhangs its parent. */
const MARGIN = TOUCH_TARGET / 2

interface CropStageProps {
  picture: Picture
  room: Size
  frame: Square
  onChange: (frame: Square) => void
}

export const CropStage = ({ picture: { path, size }, room, frame, onChange }: CropStageProps) => {
  const styles = useStyles()
  const { files } = useServices()
  const atTouch = useSharedValue(frame)
  const { move, pullCorner } = cropGeometry(size)
  const scale = Math.min(
    (room.width - 2 * MARGIN) / size.width,
    (room.height - 2 * MARGIN) / size.height,
  )
  const [width, height] = [size.width * scale, size.height * scale]
  const [left, top, side] = [frame.x * scale, frame.y * scale, frame.side * scale]

  const drag = (reshape: (start: Square, dx: number, dy: number) => Square) =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => atTouch.set(frame))
      .onUpdate(({ translationX, translationY }) =>
        onChange(reshape(atTouch.get(), translationX / scale, translationY / scale)),
      )

  const shade = {
    borderLeftWidth: left,
    borderTopWidth: top,
    borderRightWidth: Math.max(0, width - left - side),
    borderBottomWidth: Math.max(0, height - top - side),
  }

  return (
    <View aria-hidden style={styles.stage}>
      <View style={{ width, height }}>
        <Image
          source={{ uri: files.uriOf(path) }}
          resizeMethod='resize'
          style={{ width, height }}
        />
        <View style={[StyleSheet.absoluteFill, styles.shade, shade]} />
      </View>
      <GestureDetector gesture={drag(move)}>
        <View
          testID='crop-frame'
          style={[
            styles.frame,
            { left: MARGIN + left, top: MARGIN + top, width: side, height: side },
          ]}
        />
      </GestureDetector>
      {CORNERS.map(corner => (
        <GestureDetector
          key={`${corner.x} ${corner.y}`}
          gesture={drag((start, dx, dy) =>
            pullCorner(start, corner, (dx * corner.x + dy * corner.y) / 2),
          )}
        >
          <View
            style={[
              styles.handle,
              { left: corner.x > 0 ? left + side : left, top: corner.y > 0 ? top + side : top },
            ]}
          >
            <View style={styles.knob} />
          </View>
        </GestureDetector>
      ))}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  stage: { padding: MARGIN },
  shade: { borderColor: palette.backdrop },
  frame: { position: 'absolute', borderWidth: 2, borderColor: palette.white },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: palette.white,
    backgroundColor: palette.primary,
  },
}))
