import { type ReactElement, useEffect, useRef, useState } from 'react'
import { type FlatList, Keyboard, StyleSheet } from 'react-native'
import type { Medicine } from '@/entities/medicine'
import { CardList, FLOATING_BUTTON_CLEARANCE } from '@/shared/ui'
import { useBrowseStore } from '../model/browseStore'

interface MedicineListProps {
  medicines: Medicine[]
  header: ReactElement
  whenEmpty: ReactElement
  renderRow: (medicine: Medicine) => ReactElement
}

/** Rows are keyed by position, so a keystroke changes their words instead of mounting new ones. */
const positionOf = (_: Medicine, index: number) => String(index)

export const MedicineList = ({ medicines, header, whenEmpty, renderRow }: MedicineListProps) => {
  const list = useRef<FlatList<Medicine>>(null)
  const [scrolled, setScrolled] = useState(false)

  useEffect(
    () =>
      useBrowseStore.subscribe(() => {
        if (scrolled) {
          list.current?.scrollToOffset({ offset: 0, animated: false })
        }
      }),
    [scrolled],
  )

  return (
    <CardList
      ref={list}
      data={medicines}
      keyExtractor={positionOf}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={whenEmpty}
      // At the top, where searching happens, a keystroke redraws only the rows on the screen.
      windowSize={scrolled ? 7 : 1}
      onScroll={event => setScrolled(event.nativeEvent.contentOffset.y > 0)}
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({ content: { paddingBottom: FLOATING_BUTTON_CLEARANCE } })
