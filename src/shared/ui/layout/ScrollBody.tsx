import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACE } from '@/shared/config'
import { createStyleHook } from '@/shared/theme'

/** Large text can make a footer so tall that, on top of the keyboard, it would hide the form. */
const TALLEST_RIDING_FOOTER = 130

interface ScrollBodyProps {
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode
  children: ReactNode
}

/** A screen's content. It scrolls, and keeps the focused field clear of the keyboard. */
export const ScrollBody = ({ footer, children }: ScrollBodyProps) => {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const ridesKeyboard = footerHeight <= TALLEST_RIDING_FOOTER
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={(ridesKeyboard ? footerHeight : 0) + SPACE.xxl}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACE.lg + (footer ? 0 : bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView enabled={ridesKeyboard} offset={{ opened: bottom }}>
          <View
            style={[styles.footer, { paddingBottom: SPACE.sm + bottom }]}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  )
}

const useStyles = createStyleHook(palette => ({
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.page,
  },
}))
