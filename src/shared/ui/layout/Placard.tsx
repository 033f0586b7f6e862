import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/shared/config'
import { type Tone, usePalette } from '@/shared/theme'
import { Announced } from '../basics/Announced'
import { AppText } from '../basics/AppText'
import { type Glyph, Icon } from '../basics/Icon'

interface PlacardProps {
  icon?: Glyph
  tone?: Tone
  title: string
  lines: (string | false)[]
  /** What to do next. */
  children?: ReactNode
}

/** A centred message that fills an empty list, or tells how something ended. */
export const Placard = ({ icon, tone = 'accent', title, lines, children }: PlacardProps) => {
  const backgroundColor = usePalette()[`${tone}Tint`]
  return (
    <View style={styles.placard}>
      {icon && (
        <View style={[styles.circle, { backgroundColor }]}>
          <Icon glyph={icon} color={tone} size={48} />
        </View>
      )}
      <Announced role='heading' variant='heading' style={styles.centred}>
        {title}
      </Announced>
      {lines
        .filter(line => line !== false)
        .map(line => (
          <AppText key={line} color='secondary' style={styles.centred}>
            {line}
          </AppText>
        ))}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  placard: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.lg,
  },
  circle: { padding: SPACE.lg, borderRadius: SPACE.xxl, marginBottom: SPACE.sm },
  centred: { textAlign: 'center', width: 300, maxWidth: '100%' },
  actions: { gap: SPACE.xs, width: 220, maxWidth: '100%', marginTop: SPACE.sm },
})
