import memoize from 'lodash-es/memoize'
import { effectiveExpiry } from '@/entities/medicine'
import { asCancelled, morningOf, nextMorningDay, type Reminder } from '@/entities/reminder'
import { type CalendarDay, compareText, countOf, formatTime, toCalendarDay } from '@/shared/lib'
import type { PendingNotification } from '@/shared/services'
import type { Cabinet } from '../model/cabinet'

/** Android holds 50 pending notifications for an app, and iOS 64. */
const MAX_PENDING = 50

type Group = [Reminder, ...Reminder[]]

export interface PlannedNotification extends PendingNotification {
  reminders: Reminder[]
}

interface ReminderPlan {
  /** Every reminder, as it stands at this moment. */
  reminders: Reminder[]
  /** What the system should hold, soonest first. */
  notifications: PlannedNotification[]
}

const isExpiredOn = (day: CalendarDay, { medicineId }: Reminder, { medicines }: Cabinet) => {
  const medicine = medicines.get(medicineId)
  return medicine !== undefined && (effectiveExpiry(medicine) ?? day) < day
}

const catchUpWithClock = (cabinet: Cabinet, now: Date): Reminder[] => {
  const [instant, today, nextDay] = [now.toISOString(), toCalendarDay(now), nextMorningDay(now)]
  const localMorning = memoize(morningOf)

  return [...cabinet.reminders.values()].map(reminder => {
    if (reminder.state !== 'scheduled') {
      return reminder
    }
    // After a change of zone, Android goes by the old instant and iOS by the new one.
    const fireAt = reminder.fireDay ? localMorning(reminder.fireDay) : reminder.fireAt
    if (fireAt > instant && reminder.fireAt > instant) {
      return fireAt === reminder.fireAt ? reminder : { ...reminder, fireAt }
    }
    if (reminder.notificationId !== null) {
      return { ...reminder, state: 'fired' }
    }
    if (reminder.kind === 'expiry' && isExpiredOn(today, reminder, cabinet)) {
      return asCancelled(reminder)
    }
    return { ...reminder, fireAt: localMorning(nextDay), fireDay: reminder.fireDay && nextDay }
  })
}

/** Counts only, because a locked phone may show it, in words that are true on that morning. */
const warningTitle = (day: CalendarDay, group: Group, cabinet: Cabinet): string => {
  const expired = group.filter(reminder => isExpiredOn(day, reminder, cabinet)).length
  const soon = group.length - expired
  return [
    soon > 0 && `${countOf(soon, 'medicine')} ${soon === 1 ? 'expires' : 'expire'} soon`,
    expired > 0 && `${countOf(expired, 'medicine')} ${expired === 1 ? 'has' : 'have'} expired`,
  ]
    .filter(Boolean)
    .join(' and ')
}

const notificationFor = (group: Group, cabinet: Cabinet): PlannedNotification => {
  const [{ id, fireAt, fireDay, label }] = group
  const shared = { fireAt: new Date(fireAt), reminders: group }
  if (fireDay === null) {
    // iOS keeps the time on the clock face, so in a new zone this must become a new notification.
    return { ...shared, id: `${id}@${formatTime(fireAt)}`, title: label || 'Medicine reminder' }
  }
  const heldId = group.find(reminder => reminder.notificationId !== null)?.notificationId
  return { ...shared, id: heldId ?? id, title: warningTitle(fireDay, group, cabinet) }
}

export const planReminders = (cabinet: Cabinet, now: Date): ReminderPlan => {
  const reminders = catchUpWithClock(cabinet, now)
  const groups = new Map<string, Group>()
  for (const reminder of reminders.filter(({ state }) => state === 'scheduled')) {
    const key = reminder.fireDay ?? reminder.id
    const group = groups.get(key)
    if (group) {
      group.push(reminder)
    } else {
      groups.set(key, [reminder])
    }
  }
  const notifications = [...groups.values()]
    .sort((a, b) => compareText(a[0].fireAt, b[0].fireAt))
    .slice(0, MAX_PENDING)
    .map(group => notificationFor(group, cabinet))
  return { reminders, notifications }
}
