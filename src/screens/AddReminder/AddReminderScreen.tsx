import { useCabinet } from '@/entities/cabinet'
import { ReminderForm } from '@/features/add-reminder'
import type { ScreenProps } from '@/shared/config'
import { Screen } from '@/shared/ui'

export const AddReminderScreen = ({ navigation, route }: ScreenProps<'AddReminder'>) => {
  const medicine = useCabinet(state => state.medicines.get(route.params.id))
  return (
    <Screen title='Add reminder' onBack={navigation.goBack}>
      {medicine && <ReminderForm medicine={medicine} onSaved={navigation.goBack} />}
    </Screen>
  )
}
