import ImageOff from 'lucide-react-native/icons/image-off'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { PackPhoto } from '@/entities/medicine'
import { IconButton, PhotoStage } from '@/shared/ui'

const MAX_ZOOM = 6
const ZOOM_STEP = 1.6
const NUDGE = 80

export const ZoomablePhoto = ({ path }: { path: string | undefined }) => {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 })
  const side = Math.min(width, height)
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 })

  /** Never leaves a gap between an edge of the enlarged photo and the edge of the stage. */
  const adjust = (factor: number, dx: number, dy: number) => {
    'worklet'
    const before = view.get()
    const zoom = clamp(before.zoom * factor, 1, MAX_ZOOM)
    const slackX = Math.max(0, (side * zoom - width) / 2)
    const slackY = Math.max(0, (side * zoom - height) / 2)
    view.set({
      zoom,
      x: clamp((before.x * zoom) / before.zoom + dx, -slackX, slackX),
      y: clamp((before.y * zoom) / before.zoom + dy, -slackY, slackY),
    })
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(event => adjust(event.scaleChange, 0, 0)),
    Gesture.Pan().onChange(event => adjust(1, event.changeX, event.changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(16)
      .onStart(() => adjust(view.get().zoom > 1 ? 1 / MAX_ZOOM : MAX_ZOOM / 2, 0, 0)),
  )

  const transform = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] }
  })

  return (
    <PhotoStage
      onResize={setRoom}
      onNudge={(x, y) => adjust(1, -x * NUDGE, -y * NUDGE)}
      tools={
        <>
          <IconButton label='Zoom out' icon={ZoomOut} onPress={() => adjust(1 / ZOOM_STEP, 0, 0)} />
          <IconButton label='Zoom in' icon={ZoomIn} onPress={() => adjust(ZOOM_STEP, 0, 0)} />
        </>
      }
    >
      <GestureDetector gesture={gesture}>
        <View accessible role='img' aria-label='Photo of the package' style={styles.surface}>
          <Animated.View style={transform}>
            <PackPhoto path={path} placeholder={ImageOff} style={[styles.photo, { width: side }]} />
          </Animated.View>
        </View>
      </GestureDetector>
    </PhotoStage>
  )
}

const styles = StyleSheet.create({
  surface: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  photo: { aspectRatio: 1, borderRadius: 0 },
})
