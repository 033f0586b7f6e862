import Plus from 'lucide-react-native/icons/plus'
import { memo } from 'react'
import { SPACE } from '@/shared/config'
import { createStyleHook } from '@/shared/theme'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

const SIDE = 56
const INSET = 20

/** The room that a list leaves under its last row. */
export const FLOATING_BUTTON_CLEARANCE = SIDE + INSET + SPACE.md

interface FloatingButtonProps {
  label: string
  onPress: () => void
}

export const FloatingButton = memo(function FloatingButton({
  label,
  onPress,
}: FloatingButtonProps) {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon glyph={Plus} color='onPrimary' size={28} />
    </Touchable>
  )
})

const useStyles = createStyleHook(palette => ({
  button: {
    position: 'absolute',
    zIndex: 1,
    right: INSET,
    bottom: INSET,
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    borderRadius: SIDE / 2,
    backgroundColor: palette.primary,
    boxShadow: `0 4px 10px -3px ${palette.backdrop}`,
  },
}))
