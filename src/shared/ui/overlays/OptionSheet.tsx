import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/shared/config'
import { AppText } from '../basics/AppText'
import { type Glyph, Icon } from '../basics/Icon'
import { Touchable } from '../basics/Touchable'
import { Sheet } from './Sheet'

interface OptionListProps<Value> {
  title: string
  options: readonly Value[]
  value?: Value
  labelOf: (option: Value) => string
  iconOf?: (option: Value) => Glyph
  onChange: (option: Value) => void
}

export const OptionList = <Value extends string>(props: OptionListProps<Value>) => {
  const { title, options, value, labelOf, iconOf, onChange } = props
  return (
    <View role='radiogroup' aria-label={title}>
      {options.map(option => (
        <Touchable
          key={option}
          role='radio'
          aria-checked={option === value}
          style={styles.option}
          onPress={() => onChange(option)}
        >
          {iconOf && <Icon glyph={iconOf(option)} color='primary' />}
          <AppText variant={option === value ? 'strong' : 'body'} style={styles.label}>
            {labelOf(option)}
          </AppText>
          {option === value && <Icon glyph={Check} color='primary' />}
        </Touchable>
      ))}
    </View>
  )
}

export interface OptionSheetProps<Value> extends OptionListProps<Value> {
  value: Value
  onClose: () => void
}

export const OptionSheet = <Value extends string>({
  onClose,
  ...list
}: OptionSheetProps<Value>) => (
  <Sheet title={list.title} onClose={onClose}>
    <OptionList
      {...list}
      onChange={option => {
        onClose()
        list.onChange(option)
      }}
    />
  </Sheet>
)

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flex: 1 },
})
