import { useEffect } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'
import { CORNER, SPACE } from '@/shared/config'
import { messageFor, SAVE_FAILED } from '@/shared/lib'
import { createStyleHook } from '@/shared/theme'
import { Announced } from '../basics/Announced'

const SHOWN_MS = 3500
const ABOVE_BARS = 80

const useToast = create<{ toast?: { message: string } }>(() => ({}))
const hideToast = () => useToast.setState({ toast: undefined })

export const showToast = (message: string): void => useToast.setState({ toast: { message } })

/** For a write that has no form or dialog to show its failure in. */
export const toastFailure = (error: unknown): void => showToast(messageFor(error, SAVE_FAILED))

export const ToastHost = () => {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const { toast } = useToast()

  useEffect(() => hideToast, [])
  useEffect(() => {
    const timer = toast && setTimeout(hideToast, SHOWN_MS)
    return () => clearTimeout(timer)
  }, [toast])

  return toast ? (
    <View style={[styles.host, { bottom: bottom + ABOVE_BARS }]}>
      <KeyboardStickyView style={styles.toast}>
        <Announced variant='small' color='page'>
          {toast.message}
        </Announced>
      </KeyboardStickyView>
    </View>
  ) : null
}

const useStyles = createStyleHook(palette => ({
  host: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderRadius: CORNER.card,
    backgroundColor: palette.text,
  },
}))
