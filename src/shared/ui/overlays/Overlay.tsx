import type { ReactNode } from 'react'
import { Modal, Pressable, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyleHook } from '@/shared/theme'

export interface OverlayProps {
  title: string
  onClose: () => void
  children: ReactNode
}

/**
 * What dialogs and sheets stand on, shown for as long as it is mounted. The system's modal holds a
 * screen reader inside and answers Android's back button; on Android it needs its own gesture root.
 */
export const Overlay = ({ title, onClose, children }: OverlayProps) => {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const animationType = useReducedMotion() ? 'none' : 'fade'
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView behavior='padding' style={styles.stage}>
          <View style={[styles.stage, { marginTop: top }]} onAccessibilityEscape={onClose}>
            <Pressable
              role='button'
              aria-label='Close'
              style={StyleSheet.absoluteFill}
              onPress={onClose}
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
