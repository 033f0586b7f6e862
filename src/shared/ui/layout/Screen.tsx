import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACE } from '@/shared/config'
import { createStyleHook } from '@/shared/theme'
import { AppText } from '../basics/AppText'
import { IconButton } from '../basics/Button'

interface ScreenFrameProps {
  title?: string
  onBack?: () => void
  /** Sits at the end of the header. */
  action?: ReactNode
  children: ReactNode
}

/** The page and its header, which grows with large text where a native one would cut it off. */
export const Screen = ({ title, onBack, action, children }: ScreenFrameProps) => {
  const styles = useStyles()
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {title !== undefined && (
        <View style={styles.header}>
          {onBack && <IconButton label='Back' icon={ArrowLeft} color='text' onPress={onBack} />}
          <View style={[styles.titleAndAction, !onBack && styles.indented]}>
            <AppText
              role='heading'
              aria-level={1}
              maxFontSizeMultiplier={onBack ? 2 : 1.5}
              variant={onBack ? 'heading' : 'title'}
              style={styles.title}
            >
              {title}
            </AppText>
            {action}
          </View>
        </View>
      )}
      {children}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    padding: SPACE.xs,
    paddingRight: SPACE.sm,
  },
  titleAndAction: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  indented: { paddingLeft: SPACE.md - SPACE.xs },
  title: { flexShrink: 1 },
}))
