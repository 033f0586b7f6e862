import type { Ref } from 'react'
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native'
import { SPACE } from '@/shared/config'

const GAP = <View style={{ height: SPACE.sm }} />
const Gap = () => GAP

interface CardListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>
}

/** Mounts a few screens of cards, however long the list is. */
export const CardList = <Item,>({ contentContainerStyle, ...props }: CardListProps<Item>) => (
  <FlatList
    initialNumToRender={7}
    windowSize={5}
    keyboardShouldPersistTaps='handled'
    ItemSeparatorComponent={Gap}
    contentContainerStyle={[styles.content, contentContainerStyle]}
    {...props}
  />
)

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.md, paddingBottom: SPACE.xxl },
})
