import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import { TOUCH_TARGET } from '@/shared/config'

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export const Touchable = ({ style, ...props }: TouchableProps) => (
  <Pressable
    role='button'
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
    {...props}
  />
)

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
})
