import Bell from 'lucide-react-native/icons/bell'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Trash from 'lucide-react-native/icons/trash'
import { memo } from 'react'
import { View } from 'react-native'
import { useCabinet, useKeeper } from '@/entities/cabinet'
import type { Reminder } from '@/entities/reminder'
import { CORNER } from '@/shared/config'
import { formatMoment } from '@/shared/lib'
import { createStyleHook } from '@/shared/theme'
import { AppText, Card, Column, Icon, IconButton, toastFailure, Touchable } from '@/shared/ui'
import { deleteReminder } from '../model/deleteReminder'
import { SwipeToDelete } from './SwipeToDelete'

const KINDS = {
  expiry: { name: 'Expiry warning', icon: CalendarClock, tone: 'warning' },
  custom: { name: 'Custom', icon: Bell, tone: 'accent' },
} as const

interface ReminderCardProps {
  reminder: Reminder
  /** Names the medicine on the card, and opens it on a tap. */
  onOpenMedicine?: (id: string) => void
}

export const ReminderCard = memo(function ReminderCard({
  reminder,
  onOpenMedicine,
}: ReminderCardProps) {
  const { id, medicineId, kind, label, fireAt } = reminder
  const styles = useStyles()
  const { apply } = useKeeper()
  const medicineName = useCabinet(state => state.medicines.get(medicineId)?.name)
  const { name, icon, tone } = KINDS[kind]
  const what = label ? `${name}: ${label}` : name
  const when = formatMoment(fireAt)
  const [title, ...lines] = onOpenMedicine ? [medicineName, what, when] : [what, when]
  const handleDelete = () => apply(deleteReminder(id)).catch(toastFailure)

  const content = (
    <>
      <View style={[styles.disc, styles[tone]]}>
        <Icon glyph={icon} color={tone} size={20} />
      </View>
      <Column fill>
        <AppText variant='strong'>{title}</AppText>
        {lines.map(line => (
          <AppText key={line} variant='small' color='secondary'>
            {line}
          </AppText>
        ))}
      </Column>
    </>
  )

  const renderCard = (swiping = false) => (
    <Card style={styles.card}>
      {onOpenMedicine ? (
        <Touchable
          aria-label={[title, ...lines].join(', ')}
          style={styles.main}
          onPress={() => !swiping && onOpenMedicine(medicineId)}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.main}>
          {content}
        </View>
      )}
      {kind === 'custom' && (
        <IconButton
          label={`Delete reminder: ${label || when}`}
          icon={Trash}
          onPress={handleDelete}
        />
      )}
    </Card>
  )

  return kind === 'custom' ? (
    <SwipeToDelete onDelete={handleDelete}>{renderCard}</SwipeToDelete>
  ) : (
    renderCard()
  )
})

const useStyles = createStyleHook(palette => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  disc: { padding: 10, borderRadius: CORNER.pill },
  warning: { backgroundColor: palette.warningTint },
  accent: { backgroundColor: palette.accentTint },
}))
