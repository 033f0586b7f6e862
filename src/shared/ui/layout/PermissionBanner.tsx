import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { View } from 'react-native'
import { CORNER, SPACE } from '@/shared/config'
import { bestEffort } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { createStyleHook } from '@/shared/theme'
import { Announced } from '../basics/Announced'
import { Button } from '../basics/Button'
import { Icon } from '../basics/Icon'
import { Row } from './Stack'

/** Explains a refused permission, and leads to where it can be given. */
export const PermissionBanner = ({ children }: { children: string }) => {
  const styles = useStyles()
  const { links } = useServices()
  return (
    <View style={styles.banner}>
      <Row gap='md'>
        <Icon glyph={TriangleAlert} color='warning' />
        <Announced variant='small' style={styles.message}>
          {children}
        </Announced>
      </Row>
      <Button
        label='Open settings'
        variant='plain'
        style={styles.action}
        onPress={() => bestEffort(links.openSettings())}
      />
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  banner: {
    paddingTop: SPACE.md,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: CORNER.card,
    backgroundColor: palette.warningTint,
  },
  message: { flex: 1 },
  action: { alignSelf: 'flex-end' },
}))
