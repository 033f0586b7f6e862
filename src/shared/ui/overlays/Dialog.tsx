import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { CORNER, SPACE } from '@/shared/config'
import { createStyleHook } from '@/shared/theme'
import { AppText } from '../basics/AppText'
import { Button } from '../basics/Button'
import { Row } from '../layout/Stack'
import { Overlay } from './Overlay'

export interface DialogProps {
  title: string
  message?: string
  confirmLabel?: string
  cancelLabel?: string
  destructive?: boolean
  onConfirm: () => void
  onClose: () => void
  onShow?: () => void
  children?: ReactNode
}

export const Dialog = (props: DialogProps) => {
  const { title, message, confirmLabel = 'Save', cancelLabel = 'Cancel' } = props
  const { destructive, onConfirm, onClose, onShow, children } = props
  const styles = useStyles()
  return (
    <Overlay title={title} onClose={onClose} onShow={onShow}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
          <AppText role='heading' variant='heading'>
            {title}
          </AppText>
          {message ? <AppText color='secondary'>{message}</AppText> : null}
          {children}
          <Row wrap>
            <Button grow label={cancelLabel} variant='outlined' onPress={onClose} />
            <Button grow label={confirmLabel} destructive={destructive} onPress={onConfirm} />
          </Row>
        </ScrollView>
      </View>
    </Overlay>
  )
}

const useStyles = createStyleHook(palette => ({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: CORNER.sheet,
    backgroundColor: palette.card,
  },
  content: { gap: SPACE.md, padding: SPACE.lg },
}))
