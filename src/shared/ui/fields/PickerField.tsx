import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { View } from 'react-native'
import { AppText } from '../basics/AppText'
import { type Glyph, Icon } from '../basics/Icon'
import { Touchable } from '../basics/Touchable'
import { useFieldStyles } from './useFieldStyles'

interface PickerFieldProps {
  label: string
  value: string
  icon?: Glyph
  onPress: () => void
}

/** Looks like a text field, and opens something to pick from. */
export const PickerField = ({ label, value, icon = ChevronDown, onPress }: PickerFieldProps) => {
  const field = useFieldStyles()
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      style={field.frame}
      onPress={onPress}
    >
      <View style={field.inside}>
        <AppText variant={value ? 'caption' : 'body'} color='secondary'>
          {label}
        </AppText>
        {value ? <AppText>{value}</AppText> : null}
      </View>
      <View style={field.trailing}>
        <Icon glyph={icon} />
      </View>
    </Touchable>
  )
}
