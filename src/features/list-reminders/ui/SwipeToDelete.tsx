import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useRef } from 'react'
import { View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { CORNER } from '@/shared/config'
import { createStyleHook } from '@/shared/theme'
import { Icon } from '@/shared/ui'

interface SwipeToDeleteProps {
  onDelete: () => Promise<void>
  children: ReactNode
}

export const SwipeToDelete = ({ onDelete, children }: SwipeToDeleteProps) => {
  const styles = useStyles()
  const row = useRef<SwipeableMethods>(null)
  return (
    <Swipeable
      ref={row}
      rightThreshold={72}
      renderRightActions={() => (
        <View style={styles.underneath}>
          <Icon glyph={Trash} color='danger' />
        </View>
      )}
      // The row is still here afterwards only if the deletion failed.
      onSwipeableOpen={() => onDelete().then(() => row.current?.close())}
    >
      {children}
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
