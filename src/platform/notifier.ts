import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type TriggerNotification,
} from '@notifee/react-native'
import escape from 'lodash-es/escape'
import { Platform } from 'react-native'
import type { NotificationEvent, Notifier, PendingNotification } from '@/shared/services'

const CHANNEL = { id: 'reminders', name: 'Reminders', sound: 'default' }
const ICON_TINT = '#338245'

const listeners = new Set<(event: NotificationEvent) => void>()
const unheardPresses: NotificationEvent[] = []
const reportedPresses = new Set<string>()
let hasRearmed = false

const emit = (event: NotificationEvent) => listeners.forEach(listener => listener(event))

const flushPresses = () => {
  if (listeners.size > 0) {
    unheardPresses.splice(0).forEach(emit)
  }
}

const givenWith = ({ data }: Notification, key: 'fireAt' | 'title'): string =>
  typeof data?.[key] === 'string' ? data[key] : ''

/** A press takes its notification off the screen, so a second report of one is an echo. */
const reportPress = (notification: Notification) => {
  const { id } = notification
  const key = `${id} ${givenWith(notification, 'fireAt')}`
  if (id && !reportedPresses.has(key)) {
    reportedPresses.add(key)
    unheardPresses.push({ type: 'pressed', id })
    flushPresses()
  }
}

const reportLaunchPress = async () => {
  const launch = await notifee.getInitialNotification()
  if (launch) {
    reportPress(launch.notification)
  }
}

const handleEvent = ({ type, detail: { notification } }: Event) => {
  if (type === EventType.PRESS && notification) {
    reportPress(notification)
  } else if (type === EventType.DELIVERED && notification?.id) {
    emit({ type: 'delivered', id: notification.id })
  }
}

const schedule: Notifier['schedule'] = async (id, fireAt, title) => {
  await notifee.createChannel(CHANNEL)
  await notifee.createTriggerNotification(
    {
      id,
      // Android parses the title as HTML.
      title: Platform.OS === 'android' ? escape(title) : title,
      data: { title, fireAt: fireAt.toISOString() },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        color: ICON_TINT,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      // The exact types need a special permission, and without it are dropped with no error.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  )
}

const toPending = ({ notification }: TriggerNotification): PendingNotification => ({
  id: String(notification.id),
  fireAt: new Date(givenWith(notification, 'fireAt')),
  title: givenWith(notification, 'title'),
})

/**
 * Notifee lists what it was asked for, not what the system holds. A force stop or hibernation drops
 * Android's alarms, and iOS keeps a clock time that a change of zone turns into another instant.
 */
const rearm = async (notifications: PendingNotification[]) => {
  for (const { id, fireAt, title } of notifications) {
    if (fireAt.getTime() > Date.now()) {
      await schedule(id, fireAt, title)
    }
  }
}

export const notifier: Notifier = {
  schedule,
  cancel: id => notifee.cancelTriggerNotification(id),
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings()
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined'
    }
    const isRefused =
      authorizationStatus === AuthorizationStatus.DENIED ||
      (await notifee.isChannelBlocked(CHANNEL.id))
    return isRefused ? 'denied' : 'granted'
  },
  async requestPermission() {
    await notifee.requestPermission({ badge: false, carPlay: false })
  },
  async pending() {
    const notifications = (await notifee.getTriggerNotifications()).map(toPending)
    if (!hasRearmed) {
      await rearm(notifications)
      hasRearmed = true
    }
    return notifications
  },
  dismissShown: () => notifee.cancelDisplayedNotifications(),
  subscribe(listener) {
    listeners.add(listener)
    flushPresses()
    // iOS holds a press until JavaScript has loaded. Android may drop it, so it has to be asked.
    if (Platform.OS === 'android') {
      void reportLaunchPress()
    }
    return () => {
      listeners.delete(listener)
    }
  },
}

/** Listens in the foreground too: the press that launched the app can come before any screen. */
export const registerBackgroundNotificationHandler = (): void => {
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)))
  notifee.onForegroundEvent(handleEvent)
}
