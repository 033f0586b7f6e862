import * as v from 'valibot'
import { calendarDaySchema, compareText, instantSchema, textSchema } from '@/shared/lib'

export const reminderLabelSchema = textSchema('Label', 100)

export const reminderSchema = v.object({
  id: v.pipe(textSchema('An id', 100), v.nonEmpty()),
  medicineId: v.pipe(v.string(), v.toLowerCase()),
  kind: v.picklist(['expiry', 'custom']),
  fireAt: instantSchema,
  /** The day of an expiry warning, which keeps it at 09:00 when the phone changes time zone. */
  fireDay: v.nullish(calendarDaySchema, null),
  label: v.nullish(reminderLabelSchema, ''),
  /** Set once the system has been given a notification for it. Warnings of one day share one. */
  notificationId: v.nullish(v.string(), null),
  state: v.picklist(['scheduled', 'fired', 'cancelled']),
})

export type Reminder = v.InferOutput<typeof reminderSchema>

export const asCancelled = (reminder: Reminder): Reminder => ({
  ...reminder,
  state: 'cancelled',
  label: '',
  notificationId: null,
})

/** The reminders that are still to come, soonest first. */
export const upcomingReminders = (reminders: Reminder[]): Reminder[] =>
  reminders
    .filter(({ state }) => state === 'scheduled')
    .sort((a, b) => compareText(a.fireAt, b.fireAt))
