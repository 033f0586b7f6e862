import { StyleSheet } from 'react-native'
import { CORNER, SPACE } from '@/shared/config'
import { type Tone, usePalette } from '@/shared/theme'
import { AppText } from './AppText'

export interface BadgeProps {
  label: string
  tone: Tone
}

export const Badge = ({ label, tone }: BadgeProps) => {
  const backgroundColor = usePalette()[`${tone}Tint`]
  return (
    <AppText variant='caption' color={tone} style={[styles.badge, { backgroundColor }]}>
      {label}
    </AppText>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: CORNER.badge },
})
