import { Pressable, StyleSheet, Switch } from 'react-native'
import { TOUCH_TARGET } from '@/shared/config'
import { usePalette } from '@/shared/theme'
import { AppText } from '../basics/AppText'
import { Row } from '../layout/Stack'

export interface SwitchFieldProps {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
}

export const SwitchField = ({ label, hint, value, onChange }: SwitchFieldProps) => {
  const palette = usePalette()
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.label}
        onPress={() => onChange(!value)}
      >
        <AppText aria-hidden>{label}</AppText>
        {hint ? (
          <AppText variant='small' color='secondary'>
            {hint}
          </AppText>
        ) : null}
      </Pressable>
      <Switch
        // Unlike other components, Switch does not pass `aria-label` on to the phone.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: palette.primary, false: palette.border }}
        thumbColor={palette.white}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
})
