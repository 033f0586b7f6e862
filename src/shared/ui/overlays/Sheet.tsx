import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import { useEffect, useState } from 'react'
import { Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CORNER, SPACE } from '@/shared/config'
import { createStyleHook } from '@/shared/theme'
import { AppText } from '../basics/AppText'
import { Overlay, type OverlayProps } from './Overlay'

const SLIDE = { duration: 200 }

// The library's own ground and handle present themselves to screen readers as sliders.
const Ground = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().ground]} />
)

const Handle = () => <View style={useStyles().handle} />

export const Sheet = ({ title, onClose, children }: OverlayProps) => {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const [room, setRoom] = useState<number>()
  useEffect(() => Keyboard.dismiss(), [])
  return (
    <Overlay title={title} onClose={onClose}>
      <View style={styles.ruler} onLayout={event => setRoom(event.nativeEvent.layout.height)} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        backgroundComponent={Ground}
        handleComponent={Handle}
        // Not `topInset`: the library will not move a sheet to the very top when the keyboard opens.
        maxDynamicContentSize={room && room - SPACE.xxl}
        enablePanDownToClose
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
          <View style={[styles.content, { paddingBottom: SPACE.md + bottom }]}>
            <AppText role='heading' variant='heading'>
              {title}
            </AppText>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  )
}

const useStyles = createStyleHook(palette => ({
  ruler: { position: 'absolute', top: 0, bottom: 0 },
  ground: {
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: palette.card,
  },
  handle: {
    alignSelf: 'center',
    width: SPACE.xxl,
    height: SPACE.xs,
    marginVertical: 12,
    borderRadius: CORNER.badge,
    backgroundColor: palette.border,
  },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
}))
