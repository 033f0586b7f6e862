import { useCabinet } from '@/entities/cabinet'
import { PermissionBanner } from '@/shared/ui'

export const NotificationsBanner = () =>
  useCabinet(state => state.notificationsRefused) && (
    <PermissionBanner>
      {"Notifications are off for Medlar. Reminders are kept, but your phone won't show them."}
    </PermissionBanner>
  )
