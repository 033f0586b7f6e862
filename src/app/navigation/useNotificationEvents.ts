import { CommonActions, type NavigationContainerRef, StackActions } from '@react-navigation/native'
import { useEffect } from 'react'
import { useKeeper } from '@/entities/cabinet'
import { clearFilters } from '@/features/browse-medicines'
import type { StackRoutes } from '@/shared/config'
import { useServices } from '@/shared/services'

/** Records that a notification came and, on a tap, opens its medicine, or the list for several. */
export const useNotificationEvents = (
  navigation: NavigationContainerRef<StackRoutes>,
  ready: boolean,
) => {
  const { notifier } = useServices()
  const { store, noteDelivery } = useKeeper()

  useEffect(() => {
    if (!ready) {
      return
    }
    const open = (notificationId: string) => {
      const [first, second] = [...store.getState().reminders.values()].filter(
        reminder => reminder.notificationId === notificationId,
      )
      if (first && !second) {
        // Closes any form first, which would otherwise save over what is changed on Detail.
        const tabs = { name: 'Tabs', key: navigation.getRootState()?.routes[0]?.key }
        const detail = { name: 'Detail', params: { id: first.medicineId } }
        navigation.dispatch(CommonActions.reset({ routes: [tabs, detail] }))
      } else {
        clearFilters()
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Medicines' }))
      }
    }
    return notifier.subscribe(({ type, id }) => {
      void noteDelivery(id)
      if (type === 'pressed') {
        open(id)
      }
    })
  }, [ready, navigation, notifier, store, noteDelivery])
}
