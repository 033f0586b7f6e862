import { StyleSheet } from 'react-native'
import { CORNER, SPACE } from '@/shared/config'
import { type Palette, usePalette } from '@/shared/theme'
import { AppText } from './AppText'
import { type Glyph, Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface ButtonProps extends TouchableProps {
  label: string
  variant?: 'filled' | 'outlined' | 'plain'
  destructive?: boolean
  icon?: Glyph
  /** Shares the width of a row with its neighbours. */
  grow?: boolean
}

export const Button = ({
  label,
  variant = 'filled',
  destructive,
  icon,
  grow,
  style,
  ...props
}: ButtonProps) => {
  const hue = usePalette()[destructive ? 'danger' : 'primary']
  const color = variant === 'filled' ? 'onPrimary' : destructive ? 'danger' : 'accent'
  const look = {
    filled: { backgroundColor: hue },
    outlined: { borderWidth: 1, borderColor: hue },
    plain: { paddingHorizontal: SPACE.sm },
  }[variant]
  return (
    <Touchable style={[styles.button, look, grow && styles.grow, style]} {...props}>
      {icon && <Icon glyph={icon} color={color} size={20} />}
      <AppText variant='strong' color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

interface IconButtonProps extends TouchableProps {
  label: string
  icon: Glyph
  color?: keyof Palette
}

export const IconButton = ({ label, icon, color, style, ...props }: IconButtonProps) => (
  <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
    <Icon glyph={icon} color={color} />
  </Touchable>
)

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.field,
  },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center' },
})
