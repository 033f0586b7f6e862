import type { Reminder } from '@/entities/reminder'
import { bestEffort } from '@/shared/lib'
import type { Notifier } from '@/shared/services'
import type { Cabinet } from '../model/cabinet'
import { type PlannedNotification, planReminders } from './planReminders'

/**
 * Brings the system's pending notifications in line with the plan, touching only those that differ,
 * and gives the reminder rows that need storing as a result.
 */
export const syncNotifications = async (
  cabinet: Cabinet,
  notifier: Notifier,
  now: Date,
): Promise<Reminder[]> => {
  const granted = (await notifier.permission()) === 'granted'
  const pending = new Map((await notifier.pending()).map(held => [held.id, held]))
  const plan = planReminders(cabinet, now)
  const wanted = granted ? plan.notifications : []

  // Android can show a notification an hour after its reminder counts as fired, so that one stays.
  const keptIds = new Set([
    ...wanted.map(({ id }) => id),
    ...plan.reminders.filter(({ state }) => state === 'fired').map(row => row.notificationId),
  ])
  for (const id of pending.keys()) {
    if (!keptIds.has(id)) {
      await bestEffort(notifier.cancel(id))
    }
  }

  const handedOver = new Map<Reminder, string>()
  const handOver = async ({ id, fireAt, title, reminders }: PlannedNotification) => {
    const held = pending.get(id)
    if (held?.title !== title || held.fireAt.getTime() !== fireAt.getTime()) {
      const scheduling = notifier.schedule(id, fireAt, title)
      // When only an update fails, the notification that the system holds still comes.
      await (held ? bestEffort(scheduling) : scheduling)
    }
    reminders.forEach(reminder => handedOver.set(reminder, id))
  }
  for (const notification of wanted) {
    await bestEffort(handOver(notification))
  }

  return plan.reminders
    .map(reminder => {
      const notificationId = handedOver.get(reminder) ?? null
      return reminder.state === 'scheduled' && notificationId !== reminder.notificationId
        ? { ...reminder, notificationId }
        : reminder
    })
    .filter(reminder => reminder !== cabinet.reminders.get(reminder.id))
}
