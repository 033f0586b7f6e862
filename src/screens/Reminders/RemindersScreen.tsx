import Bell from 'lucide-react-native/icons/bell'
import { useCallback } from 'react'
import { StyleSheet } from 'react-native'
import { NotificationsBanner, ReminderCard, useUpcomingReminders } from '@/features/list-reminders'
import { SPACE, type TabScreenProps } from '@/shared/config'
import { CardList, Placard, Screen } from '@/shared/ui'

export const RemindersScreen = ({ navigation: { navigate } }: TabScreenProps) => {
  const reminders = useUpcomingReminders()
  const handleOpen = useCallback((id: string) => navigate('Detail', { id }), [navigate])
  return (
    <Screen title='Reminders'>
      <CardList
        data={reminders}
        renderItem={({ item }) => <ReminderCard reminder={item} onOpenMedicine={handleOpen} />}
        ListHeaderComponent={NotificationsBanner}
        ListHeaderComponentStyle={styles.banner}
        ListEmptyComponent={
          <Placard
            icon={Bell}
            title='No reminders'
            lines={['Give a medicine an expiration date, or open one and add your own reminder.']}
          />
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACE.sm } })
