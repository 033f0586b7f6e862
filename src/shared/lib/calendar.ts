import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'

/** `YYYY-MM-DD`: the same day in every time zone. Days compare as strings. */
export type CalendarDay = string

/** The output of `toISOString()`. Instants compare as strings too. */
export type Instant = string

export const toCalendarDay = (date: Date): CalendarDay =>
  formatISO(date, { representation: 'date' })

/** The start of that day where the phone is. */
export const toDate = (day: CalendarDay): Date =>
  new Date(Number(day.slice(0, -6)), Number(day.slice(-5, -3)) - 1, Number(day.slice(-2)))

export const shiftDay = (day: CalendarDay, days: number): CalendarDay =>
  toCalendarDay(addDays(toDate(day), days))

export const daysBetween = (from: CalendarDay, to: CalendarDay): number =>
  differenceInCalendarDays(toDate(to), toDate(from))

/** Takes an instant too, and gives the day on which it falls where the phone is. */
export const formatDay = (day: CalendarDay): string => format(parseISO(day), 'd MMMM yyyy')

export const formatMonth = (day: CalendarDay): string => format(toDate(day), 'MMMM yyyy')

export const formatTime = (instant: Instant): string => format(parseISO(instant), 'HH:mm')

export const formatMoment = (instant: Instant): string =>
  `${formatDay(instant)} at ${formatTime(instant)}`
