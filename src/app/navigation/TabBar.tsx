import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import Bell from 'lucide-react-native/icons/bell'
import PillBottle from 'lucide-react-native/icons/pill-bottle'
import Settings from 'lucide-react-native/icons/settings'
import { Platform, View } from 'react-native'
import { CORNER, SPACE, type TabRoutes } from '@/shared/config'
import { createStyleHook } from '@/shared/theme'
import { AppText, type Glyph, Icon, Touchable } from '@/shared/ui'

const ICONS: Record<keyof TabRoutes, Glyph> = { Medicines: PillBottle, Reminders: Bell, Settings }

/** The library's own bar has a fixed height, which cuts off large text. */
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const styles = useStyles()
  return (
    <View role='tablist' style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {Object.entries(ICONS).map(([name, icon]) => {
        const selected = state.routes[state.index]?.name === name
        const color = selected ? 'accent' : 'secondary'
        return (
          <Touchable
            key={name}
            // VoiceOver has no trait for a tab, and would read it as plain text.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-selected={selected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View collapsable={false} style={[styles.pill, selected && styles.selected]}>
              <Icon glyph={icon} color={color} />
            </View>
            <AppText variant='caption' color={color} maxFontSizeMultiplier={2} style={styles.label}>
              {name}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.bar,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: { paddingHorizontal: 18, paddingVertical: SPACE.xs, borderRadius: CORNER.sheet },
  selected: { backgroundColor: palette.accentTint },
  label: { minWidth: 80, textAlign: 'center' },
}))
