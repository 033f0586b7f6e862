import { type ReactNode, useRef } from 'react'
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyleHook } from '@/shared/theme'

export interface OverlayProps {
  title: string
  onClose: () => void
  onShow?: () => void
  children: ReactNode
}

/**
 * What dialogs and sheets stand on, shown for as long as it is mounted. The system's modal holds a
 * screen reader inside and answers Android's back button; on Android it needs its own gesture root.
 */
export const Overlay = ({ title, onClose, onShow, children }: OverlayProps) => {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const animationType = useReducedMotion() ? 'none' : 'fade'
  const shown = useRef(false)

  const handleShow = () => {
    shown.current = true
    onShow?.()
  }

  // Neither putting the keyboard away, nor the second tap of a double tap, should lose the dialog.
  const handleBackdrop = () => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss()
    } else if (shown.current) {
      onClose()
    }
  }

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onShow={handleShow}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView behavior='padding' style={styles.stage}>
          <View
            collapsable={false}
            style={[styles.stage, { marginTop: top }]}
            onAccessibilityEscape={onClose}
          >
            <Pressable
              role='button'
              aria-label='Close'
              style={StyleSheet.absoluteFill}
              onPress={handleBackdrop}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}

const useStyles = createStyleHook(palette => ({
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  stage: { flex: 1, justifyContent: 'center' },
}))
