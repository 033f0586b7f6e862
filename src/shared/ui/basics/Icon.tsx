import type { LucideIcon } from 'lucide-react-native'
import { memo } from 'react'
import { View } from 'react-native'
import { type Palette, usePalette } from '@/shared/theme'

export type Glyph = LucideIcon

interface IconProps {
  glyph: Glyph
  color?: keyof Palette
  size?: number
}

/** Always decoration: the control around it carries the name. */
export const Icon = memo(function Icon({
  glyph: Shape,
  color = 'secondary',
  size = 22,
}: IconProps) {
  const palette = usePalette()
  return (
    <View aria-hidden>
      <Shape color={palette[color]} size={size} />
    </View>
  )
})
