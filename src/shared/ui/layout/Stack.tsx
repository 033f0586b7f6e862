import { StyleSheet, View, type ViewProps } from 'react-native'
import { SPACE } from '@/shared/config'

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE
  /** Takes the room that its neighbours leave. */
  fill?: boolean
}

export const Column = ({ gap, fill, style, ...props }: StackProps) => (
  <View style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]} {...props} />
)

interface RowProps extends StackProps {
  /** Moves what does not fit to the next line, as large text needs. */
  wrap?: boolean
  spread?: boolean
}

export const Row = ({ gap = 'sm', wrap, spread, style, ...props }: RowProps) => (
  <Column
    gap={gap}
    style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    {...props}
  />
)

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
})
