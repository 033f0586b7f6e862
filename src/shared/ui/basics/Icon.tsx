import type { LucideIcon } from 'lucide-react-native'
import { memo } from 'react'
import { View } from 'react-native'
import { Path, Svg } from 'react-native-svg'
import { type Palette, usePalette } from '@/shared/theme'

/** A Lucide icon, or the SVG path of an outline on the same grid of 24. */
export type Glyph = LucideIcon | string

const PEN = {
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const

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
  const ink = usePalette()[color]
  return (
    <View aria-hidden>
      {typeof Shape === 'string' ? (
        <Svg width={size} height={size} viewBox='0 0 24 24'>
          <Path d={Shape} stroke={ink} {...PEN} />
        </Svg>
      ) : (
        <Shape color={ink} size={size} />
      )}
    </View>
  )
})
