import { type ReactNode, useState } from 'react'
import { formatCount } from '@/shared/lib'
import { Button } from '../basics/Button'

interface FirstFewProps<Item> {
  items: Item[]
  children: (item: Item) => ReactNode
}

/** A list inside a scrolling page. It is nearly always short, and must not stall when it isn't. */
export const FirstFew = <Item,>({ items, children }: FirstFewProps<Item>) => {
  const [shown, setShown] = useState(10)
  return (
    <>
      {items.slice(0, shown).map(item => children(item))}
      {items.length > shown && (
        <Button
          label={`Show more (${formatCount(items.length - shown)} left)`}
          variant='plain'
          onPress={() => setShown(shown + 50)}
        />
      )}
    </>
  )
}
