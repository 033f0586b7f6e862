import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useRef, useState } from 'react'
import { View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { CORNER } from '@/shared/config'
import { createStyleHook } from '@/shared/theme'
import { Icon } from '@/shared/ui'

interface SwipeToDeleteProps {
  onDelete: () => Promise<void>
  /** The end of a swipe can look like a tap on the row, which must then ignore it. */
  children: (swiping: boolean) => ReactNode
}

export const SwipeToDelete = ({ onDelete, children }: SwipeToDeleteProps) => {
  const styles = useStyles()
  const row = useRef<SwipeableMethods>(null)
  const [swiping, setSwiping] = useState(false)
  return (
    <Swipeable
      ref={row}
      rightThreshold={72}
      renderRightActions={() => (
        <View style={styles.underneath}>
          <Icon glyph={Trash} color='danger' />
        </View>
      )}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      // The row is still here afterwards only if the deletion failed.
      onSwipeableOpen={() => onDelete().then(() => row.current?.close())}
    >
      {children(swiping)}
    </Swipeable>
  )
}

const useStyles = createStyleHook(palette => ({
  underneath: {
    width: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.card,
    backgroundColor: palette.dangerTint,
  },
}))
