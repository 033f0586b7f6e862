import { usePreventRemove } from '@react-navigation/native'
import { ActivityIndicator, View } from 'react-native'
import { CORNER, SPACE } from '@/shared/config'
import { createStyleHook, usePalette } from '@/shared/theme'
import { Announced } from '../basics/Announced'
import { showToast } from '../overlays/Toast'

interface ProgressProps {
  label: string
  /** From 0 to 1. Without it, a spinner. */
  fraction?: number
}

/** Holds its screen open, because leaving would take away the file that the work is reading. */
export const Progress = ({ label, fraction }: ProgressProps) => {
  const styles = useStyles()
  const { primary } = usePalette()
  const percent = Math.round((fraction ?? 0) * 100)
  usePreventRemove(true, () => showToast('Wait until this has finished'))
  return (
    <View style={styles.progress}>
      {fraction === undefined ? (
        <ActivityIndicator aria-label={label} size='large' color={primary} />
      ) : (
        <View role='progressbar' aria-label={label} aria-valuenow={percent} style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
      <Announced color='secondary'>{label}</Announced>
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  progress: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
  },
  track: { alignSelf: 'stretch', borderRadius: CORNER.badge, backgroundColor: palette.accentTint },
  done: { height: SPACE.sm, borderRadius: CORNER.badge, backgroundColor: palette.primary },
}))
