import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACE } from '@/shared/config'
import type { Size } from '@/shared/services'
import { createStyleHook } from '@/shared/theme'
import { IconButton } from '../basics/Button'
import { Row } from './Stack'

const NUDGES = [
  { label: 'Move left', icon: ArrowLeft, x: -1, y: 0 },
  { label: 'Move up', icon: ArrowUp, x: 0, y: -1 },
  { label: 'Move down', icon: ArrowDown, x: 0, y: 1 },
  { label: 'Move right', icon: ArrowRight, x: 1, y: 0 },
]

interface PhotoStageProps {
  onResize: (room: Size) => void
  onNudge: (x: number, y: number) => void
  /** Buttons beside the four arrows. */
  tools: ReactNode
  footer?: ReactNode
  children: ReactNode
}

/** A dark ground for a picture, over buttons that do whatever a drag or a pinch on it does. */
export const PhotoStage = ({ onResize, onNudge, tools, footer, children }: PhotoStageProps) => {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  return (
    <>
      <View style={styles.stage} onLayout={event => onResize(event.nativeEvent.layout)}>
        {children}
      </View>
      <View style={[styles.controls, { paddingBottom: SPACE.sm + bottom }]}>
        <Row spread style={styles.tools}>
          {NUDGES.map(({ label, icon, x, y }) => (
            <IconButton key={label} label={label} icon={icon} onPress={() => onNudge(x, y)} />
          ))}
          {tools}
        </Row>
        {footer}
      </View>
    </>
  )
}

const useStyles = createStyleHook(palette => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.black,
  },
  controls: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  tools: { gap: 0 },
}))
