import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { ActivityIndicator, View } from 'react-native'
import { SPACE } from '@/shared/config'
import { createStyleHook, usePalette } from '@/shared/theme'
import { ErrorText } from '../basics/Announced'
import { AppText } from '../basics/AppText'
import { type Glyph, Icon } from '../basics/Icon'
import { Touchable } from '../basics/Touchable'
import { SwitchField, type SwitchFieldProps } from '../fields/SwitchField'
import { Column } from './Stack'

interface SettingsRowProps {
  icon: Glyph
  title: string
  subtitle: string
  destructive?: boolean
  busy?: boolean
  error?: string
  onPress: () => void
}

export const SettingsRow = (props: SettingsRowProps) => {
  const { icon, title, subtitle, destructive, busy, error, onPress } = props
  const styles = useStyles()
  const { primary } = usePalette()
  return (
    <Touchable
      aria-label={[title, subtitle.replace('\n', '. '), error].filter(Boolean).join(', ')}
      aria-busy={busy}
      onPress={onPress}
      style={styles.row}
    >
      <Icon glyph={icon} color={destructive ? 'danger' : 'primary'} />
      <Column fill>
        <AppText color={destructive ? 'danger' : 'text'}>{title}</AppText>
        <AppText variant='small' color='secondary'>
          {subtitle}
        </AppText>
        <ErrorText>{error}</ErrorText>
      </Column>
      {busy ? <ActivityIndicator aria-hidden color={primary} /> : <Icon glyph={ChevronRight} />}
    </Touchable>
  )
}

export const SettingsSwitch = ({ icon, ...props }: SwitchFieldProps & { icon: Glyph }) => {
  const styles = useStyles()
  return (
    <View style={styles.row}>
      <Icon glyph={icon} color='primary' />
      <Column fill>
        <SwitchField {...props} />
      </Column>
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: palette.divider,
  },
}))
