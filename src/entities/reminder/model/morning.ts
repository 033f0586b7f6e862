import { setHours } from 'date-fns/setHours'
import { type CalendarDay, type Instant, shiftDay, toCalendarDay, toDate } from '@/shared/lib'

/** 09:00 on that day, where the phone is now. */
export const morningOf = (day: CalendarDay): Instant => setHours(toDate(day), 9).toISOString()

/** The day on which 09:00 next comes round. */
export const nextMorningDay = (now: Date): CalendarDay => {
  const today = toCalendarDay(now)
  return now.toISOString() < morningOf(today) ? today : shiftDay(today, 1)
}

/** The day to warn on: `warningDays` ahead of the expiry, or tomorrow if that morning has passed. */
export const warningDay = (expiry: CalendarDay, warningDays: number, now: Date): CalendarDay => {
  const day = shiftDay(expiry, -warningDays)
  return morningOf(day) > now.toISOString() ? day : shiftDay(toCalendarDay(now), 1)
}
