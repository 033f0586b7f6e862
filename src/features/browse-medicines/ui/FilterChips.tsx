import { memo, useEffect, useRef } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { MEDICINE_TYPES, typeLabel } from '@/entities/medicine'
import { SPACE } from '@/shared/config'
import { Chip, Row } from '@/shared/ui'
import { setFilters, useBrowseStore } from '../model/browseStore'
import { STATUS_CHIPS } from '../model/chips'

interface ChipStripProps<Option> {
  label: string
  chipRole: 'radio' | 'checkbox'
  options: readonly Option[]
  checked: Option | null
  labelOf: (option: Option) => string
  onPress: (option: Option) => void
}

/** Keeps the checked chip in view, because an alert card can check one that is scrolled away. */
const ChipStrip = <Option extends string>(props: ChipStripProps<Option>) => {
  const { label, chipRole, options, checked, labelOf, onPress } = props
  const strip = useRef<ScrollView>(null)
  const offsets = useRef(new Map<Option | null, number>())
  const animated = !useReducedMotion()

  useEffect(() => {
    const x = Math.max(0, (offsets.current.get(checked) ?? 0) - 2 * SPACE.xxl)
    strip.current?.scrollTo({ x, animated })
  }, [checked, animated])

  return (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps='handled'
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <Row
        role={chipRole === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
        style={styles.chips}
      >
        {options.map(option => (
          <Chip
            key={option}
            role={chipRole}
            label={labelOf(option)}
            checked={option === checked}
            onLayout={event => offsets.current.set(option, event.nativeEvent.layout.x)}
            onPress={() => onPress(option)}
          />
        ))}
      </Row>
    </ScrollView>
  )
}

export const FilterChips = memo(function FilterChips() {
  const status = useBrowseStore(state => state.status)
  const type = useBrowseStore(state => state.type)
  return (
    <>
      <ChipStrip
        label='Filter by status'
        chipRole='radio'
        options={STATUS_CHIPS}
        checked={status}
        labelOf={String}
        onPress={chip => setFilters({ status: chip === status ? 'All' : chip })}
      />
      <ChipStrip
        label='Filter by type'
        chipRole='checkbox'
        options={MEDICINE_TYPES}
        checked={type}
        labelOf={typeLabel}
        onPress={chip => setFilters({ type: chip === type ? null : chip })}
      />
    </>
  )
})

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.md },
  chips: { paddingHorizontal: SPACE.md },
})
