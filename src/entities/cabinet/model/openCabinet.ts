import { createStore, type StoreApi } from 'zustand/vanilla'
import { bestEffort, type CalendarDay, toCalendarDay } from '@/shared/lib'
import type { Services } from '@/shared/services'
import { dropOrphanedReminders, markFired } from '../reminders/bookkeeping'
import { askPermissionOnce, isPermissionRefused } from '../reminders/permission'
import { syncNotifications } from '../reminders/syncNotifications'
import { sweepPhotoFolder } from '../storage/photoFolder'
import type { CabinetRepository } from '../storage/repository'
import type { Cabinet, Change } from './cabinet'
import { writeChanges } from './writeChanges'

export interface CabinetState extends Cabinet {
  today: CalendarDay
  notificationsRefused: boolean
}

/** The open cabinet. Screens read its store, and change it only through `apply`. */
export interface CabinetKeeper {
  store: StoreApi<CabinetState>
  /** Resolves once the change is stored, and rejects when nothing was. */
  apply: (change: Change) => Promise<void>
  /** Catches up with the clock and with the system's notifications. */
  refresh: () => Promise<void>
  noteDelivery: (notificationId: string) => Promise<void>
}

type KeeperServices = Pick<Services, 'clock' | 'files' | 'flags' | 'notifier'>

const createQueue = () => {
  let tail: Promise<unknown> = Promise.resolve()
  return (task: () => Promise<void>): Promise<void> => {
    const result = tail.then(task)
    tail = result.catch(() => undefined)
    return result
  }
}

export const openCabinet = async (
  repository: CabinetRepository,
  services: KeeperServices,
): Promise<CabinetKeeper> => {
  const { clock, files, notifier } = services
  const stored = await repository.load()
  const store = createStore<CabinetState>(() => ({
    ...stored,
    today: toCalendarDay(clock.now()),
    notificationsRefused: false,
  }))
  const enqueue = createQueue()

  const write = async (change: Change) => {
    const [cabinet, now] = [store.getState(), clock.now()]
    const context = { repository, files, now, publish: store.setState }
    await writeChanges(cabinet, change(cabinet, now), context)
  }

  const syncWithSystem = async () => {
    store.setState({ notificationsRefused: await isPermissionRefused(services) })
    const put = await syncNotifications(store.getState(), notifier, clock.now())
    if (put.length > 0) {
      await write(() => ({ reminders: { put } }))
    }
  }

  const refresh = () => {
    store.setState({ today: toCalendarDay(clock.now()) })
    return bestEffort(enqueue(syncWithSystem))
  }

  // The system's question waits for the user, so it must never hold up the queue.
  const followUpReminders = async () => {
    await refresh()
    if (await askPermissionOnce(store.getState(), services)) {
      await refresh()
    }
  }

  const apply = (change: Change) =>
    enqueue(async () => {
      const { reminders } = store.getState()
      await write(change)
      if (store.getState().reminders !== reminders) {
        void bestEffort(followUpReminders())
      }
    })

  // Only now that the database has been read is it safe to call any file or row a leftover.
  void bestEffort(enqueue(() => files.clearTemporary()))
  void bestEffort(enqueue(() => sweepPhotoFolder(files, store.getState())))
  void bestEffort(enqueue(() => write(dropOrphanedReminders)))

  return { store, apply, refresh, noteDelivery: id => bestEffort(apply(markFired(id))) }
}
