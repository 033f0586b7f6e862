import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'
import { CORNER, SPACE } from '@/shared/config'
import { createStyleHook } from '@/shared/theme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface ChipProps extends TouchableProps {
  label: string
  /** For a chip with the role of a radio or a checkbox. */
  checked?: boolean
}

export const Chip = ({ label, checked, ...props }: ChipProps) => {
  const styles = useStyles()
  return (
    <Touchable aria-checked={checked} style={styles.target} {...props}>
      <View style={[styles.chip, checked && styles.checked]}>
        {checked && <Icon glyph={Check} color='onPrimary' size={16} />}
        <AppText variant='label' color={checked ? 'onPrimary' : 'text'} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  )
}

const useStyles = createStyleHook(palette => ({
  target: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: palette.chipBorder,
    backgroundColor: palette.input,
  },
  checked: { paddingLeft: 10, borderColor: palette.primary, backgroundColor: palette.primary },
  label: { flexShrink: 1, fontWeight: '500' },
}))
