import Minus from 'lucide-react-native/icons/minus'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { reviseMedicines, useKeeper } from '@/entities/cabinet'
import { draftSchema, quantityLabel, type Medicine, stepQuantity } from '@/entities/medicine'
import { CORNER } from '@/shared/config'
import { createStyleHook } from '@/shared/theme'
import {
  AppText,
  Card,
  Icon,
  IconButton,
  PromptDialog,
  Row,
  toastFailure,
  Touchable,
  useAnnouncement,
} from '@/shared/ui'

const STEPS = [
  { label: 'Decrease quantity', icon: Minus, step: -1 },
  { label: 'Increase quantity', icon: Plus, step: 1 },
] as const

export const QuantityCard = ({ medicine: { id, quantity, unit } }: { medicine: Medicine }) => {
  const styles = useStyles()
  const { apply } = useKeeper()
  const [typing, setTyping] = useState(false)
  const amount = quantityLabel(quantity, unit)
  useAnnouncement(amount)

  // Steps from the stored quantity and not the shown one, so that quick taps all count.
  const handleStep = (step: 1 | -1) =>
    apply(
      reviseMedicines([id], stored => ({ quantity: stepQuantity(stored.quantity, step) })),
    ).catch(toastFailure)

  return (
    <Card>
      <Row wrap spread>
        <Touchable
          aria-label={`Quantity: ${amount}`}
          accessibilityHint='Lets you type a quantity'
          style={styles.amount}
          onPress={() => setTyping(true)}
        >
          <AppText variant='caption' color='secondary'>
            Quantity
          </AppText>
          <Row>
            <AppText variant='heading' style={styles.amount}>
              {amount}
            </AppText>
            <Icon glyph={Pencil} size={16} />
          </Row>
        </Touchable>
        <Row>
          {STEPS.map(({ label, icon, step }) => (
            <IconButton
              key={label}
              label={label}
              icon={icon}
              color='accent'
              style={styles.step}
              onPress={() => handleStep(step)}
            />
          ))}
        </Row>
      </Row>
      {typing && (
        <PromptDialog
          title='Set the quantity'
          label={`Quantity in ${unit}`}
          initialText={String(quantity)}
          keyboard={{ inputMode: 'decimal' }}
          schema={draftSchema.entries.quantity}
          onSubmit={typed => apply(reviseMedicines([id], () => ({ quantity: typed })))}
          onClose={() => setTyping(false)}
        />
      )}
    </Card>
  )
}

const useStyles = createStyleHook(palette => ({
  amount: { flexShrink: 1 },
  step: { borderRadius: CORNER.pill, backgroundColor: palette.accentTint },
}))
