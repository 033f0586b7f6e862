import { useIsFocused } from '@react-navigation/native'
import BellPlus from 'lucide-react-native/icons/bell-plus'
import Pencil from 'lucide-react-native/icons/pencil'
import { useEffect } from 'react'
import { useCabinet } from '@/entities/cabinet'
import { QuantityCard } from '@/features/adjust-quantity'
import { DeleteMedicineButton } from '@/features/delete-medicine'
import { NotificationsBanner, ReminderCard, useUpcomingReminders } from '@/features/list-reminders'
import { OtherPacks } from '@/features/other-packs'
import type { ScreenProps } from '@/shared/config'
import { Button, FirstFew, Screen, ScrollBody, Section } from '@/shared/ui'
import { ExpiryCard } from './ExpiryCard'
import { FactsCard } from './FactsCard'
import { PackHeading } from './PackHeading'

export const DetailScreen = ({ navigation, route }: ScreenProps<'Detail'>) => {
  const { id } = route.params
  const medicine = useCabinet(state => state.medicines.get(id))
  const reminders = useUpcomingReminders(id)
  const shouldLeave = useIsFocused() && !medicine

  useEffect(() => {
    if (shouldLeave) {
      navigation.goBack()
    }
  }, [shouldLeave, navigation])

  if (!medicine) {
    return null
  }
  return (
    <Screen
      title='Medicine'
      onBack={navigation.goBack}
      action={
        <Button
          label='Edit'
          variant='plain'
          icon={Pencil}
          onPress={() => navigation.navigate('Editor', { mode: 'edit', id })}
        />
      }
    >
      <ScrollBody>
        <PackHeading medicine={medicine} onZoom={() => navigation.navigate('Photo', { id })} />
        <QuantityCard medicine={medicine} />
        <ExpiryCard medicine={medicine} />
        <FactsCard medicine={medicine} />
        <Section title='Reminders'>
          {reminders.length > 0 && <NotificationsBanner />}
          <FirstFew items={reminders}>
            {reminder => <ReminderCard key={reminder.id} reminder={reminder} />}
          </FirstFew>
          <Button
            label='Add reminder'
            variant='outlined'
            icon={BellPlus}
            onPress={() => navigation.navigate('AddReminder', { id })}
          />
        </Section>
        <OtherPacks
          medicine={medicine}
          onOpen={packId => navigation.push('Detail', { id: packId })}
          onAdd={() => navigation.navigate('Editor', { mode: 'anotherPack', id })}
        />
        <DeleteMedicineButton medicine={medicine} />
      </ScrollBody>
    </Screen>
  )
}
