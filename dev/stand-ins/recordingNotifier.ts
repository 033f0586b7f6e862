import { createStore } from 'zustand/vanilla'
import type { NotificationEvent, NotificationPermission, Notifier } from '@/shared/services'

export interface HeldNotification {
  id: string
  /** In milliseconds. */
  fireAt: number
  title: string
}

export interface NotifierState {
  permission: NotificationPermission
  pending: HeldNotification[]
  shown: HeldNotification[]
  calls: string[]
}

/** As on iOS, which keeps the soonest and drops the rest without a word. */
const SYSTEM_LIMIT = 64

/** Records the app's calls, and fires or taps a notification on demand. */
export const createRecordingNotifier = (initial: Partial<NotifierState> = {}) => {
  const store = createStore<NotifierState>(() => ({
    permission: 'undetermined',
    pending: [],
    shown: [],
    calls: [],
    ...initial,
  }))
  const unheardPresses: NotificationEvent[] = []
  let listener: ((event: NotificationEvent) => void) | undefined

  const without = (list: 'pending' | 'shown', id: string) =>
    store.getState()[list].filter(held => held.id !== id)

  const record = (call: string, change: Partial<NotifierState>) => {
    store.setState(({ calls }) => ({ ...change, calls: [...calls, call] }))
    return Promise.resolve()
  }

  const notifier: Notifier = {
    schedule: (id, fireAt, title) =>
      record(`schedule ${fireAt.toISOString()} ${title}`, {
        pending: [...without('pending', id), { id, fireAt: fireAt.getTime(), title }]
          .sort((a, b) => a.fireAt - b.fireAt)
          .slice(0, SYSTEM_LIMIT),
      }),
    cancel: id => record(`cancel ${id}`, { pending: without('pending', id) }),
    permission: () => Promise.resolve(store.getState().permission),
    requestPermission: () =>
      record('requestPermission', {
        permission: store.getState().permission === 'denied' ? 'denied' : 'granted',
      }),
    pending: () =>
      Promise.resolve(
        store.getState().pending.map(held => ({ ...held, fireAt: new Date(held.fireAt) })),
      ),
    dismissShown: () => record('dismissShown', { shown: [] }),
    subscribe: subscriber => {
      listener = subscriber
      unheardPresses.splice(0).forEach(subscriber)
      return () => {
        listener = undefined
      }
    },
  }

  const fire = (held: HeldNotification) => {
    const { permission, shown } = store.getState()
    store.setState({ pending: without('pending', held.id) })
    if (permission === 'granted') {
      store.setState({ shown: [...shown, held] })
      listener?.({ type: 'delivered', id: held.id })
    }
  }

  const fireDue = (now: Date) =>
    store
      .getState()
      .pending.filter(({ fireAt }) => fireAt <= now.getTime())
      .forEach(fire)

  const press = ({ id }: HeldNotification) => {
    store.setState({ shown: without('shown', id) })
    if (listener) {
      listener({ type: 'pressed', id })
    } else {
      unheardPresses.push({ type: 'pressed', id })
    }
  }

  return { ...notifier, store, fire, fireDue, press }
}
