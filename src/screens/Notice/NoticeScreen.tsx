import PillBottle from 'lucide-react-native/icons/pill-bottle'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { View } from 'react-native'
import { changeSettings, useKeeper } from '@/entities/cabinet'
import { DISCLAIMER, LOCAL_DATA_NOTE } from '@/entities/settings'
import { SPACE } from '@/shared/config'
import { useAction } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { createStyleHook } from '@/shared/theme'
import { AppText, Button, Card, Column, ErrorText, Icon, Screen, ScrollBody } from '@/shared/ui'

const TITLE = 'Welcome to Medlar'

const POINTS = [
  { icon: Stethoscope, text: DISCLAIMER },
  { icon: ShieldCheck, text: LOCAL_DATA_NOTE },
]

export const NoticeScreen = () => {
  const styles = useStyles()
  const { clock } = useServices()
  const { apply } = useKeeper()
  const { run, error } = useAction()

  const handleAccept = () =>
    run(() => apply(changeSettings({ disclaimerAcceptedAt: clock.now().toISOString() })))

  return (
    <Screen>
      <Column fill role='dialog' aria-modal aria-label={TITLE}>
        <ScrollBody>
          <View style={styles.welcome}>
            <View style={styles.circle}>
              <Icon glyph={PillBottle} color='primary' size={64} />
            </View>
            <AppText role='heading' variant='title' style={styles.centred}>
              {TITLE}
            </AppText>
            <AppText color='secondary' style={styles.centred}>
              The medicines you keep at home: what you have, where it is, and when it expires.
            </AppText>
          </View>
          {POINTS.map(({ icon, text }) => (
            <Card key={text} style={styles.point}>
              <Icon glyph={icon} color='primary' />
              <Column fill>
                <AppText>{text}</AppText>
              </Column>
            </Card>
          ))}
          <ErrorText>{error}</ErrorText>
          <Button label='I understand' onPress={handleAccept} />
        </ScrollBody>
      </Column>
    </Screen>
  )
}

const useStyles = createStyleHook(palette => ({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  circle: {
    marginBottom: SPACE.md,
    padding: SPACE.xl,
    borderRadius: 64,
    backgroundColor: palette.accentTint,
  },
  centred: { textAlign: 'center' },
  point: { flexDirection: 'row' },
}))
