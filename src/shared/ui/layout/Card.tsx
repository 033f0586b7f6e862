import { View, type ViewProps } from 'react-native'
import { CORNER, SPACE } from '@/shared/config'
import { createStyleHook } from '@/shared/theme'
import { Touchable, type TouchableProps } from '../basics/Touchable'

export const Card = ({ style, ...props }: ViewProps) => {
  const styles = useStyles()
  return <View style={[styles.card, styles.block, style]} {...props} />
}

/** A card that is one control, with its parts side by side. */
export const CardButton = ({ style, ...props }: TouchableProps) => {
  const styles = useStyles()
  return <Touchable style={[styles.card, styles.row, style]} {...props} />
}

const useStyles = createStyleHook(palette => ({
  card: {
    gap: 12,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
  block: { padding: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', padding: 12 },
}))
