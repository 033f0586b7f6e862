import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { isValid } from 'date-fns/isValid'
import { parse } from 'date-fns/parse'
import { setDate } from 'date-fns/setDate'
import uniqBy from 'lodash-es/uniqBy'
import { fold, formatMonth, toCalendarDay } from '@/shared/lib'
import { formatPrintedExpiry, type PrintedExpiry } from './expiry'
import { inEnglish } from './monthNames'

/** The order in which day, month and year are written. */
export type DateOrder = 'my' | 'ym' | 'dmy' | 'mdy' | 'ymd'

export interface DateReading extends PrintedExpiry {
  order: DateOrder
}

const ORDERS: DateOrder[] = ['my', 'ym', 'dmy', 'mdy', 'ymd']
const HOW_TO_TYPE = 'Type a month and year, such as 03/2027, or a day, such as 15 Mar 2027'

/** date-fns puts a two-digit year within fifty years of this: 1980 to 2079. */
const CENTURY_PIVOT = new Date(2030, 0, 1)

const LEAD_IN = /^(?:exp[a-z]*\.?(?: date)?|use (?:by|before)|best (?:by|before)(?: end)?)/
const TIME_OF_DAY = /(\d)[t, ]+\d\d?:\d\d.*$/
const DIGIT_RUNS = [
  /^(?!20)(\d\d)(\d\d)$/,
  /^(\d\d)(20\d\d)$/,
  /^(20\d\d)(\d\d)$/,
  /^(\d\d)(\d\d)(\d\d|20\d\d)$/,
  /^(20\d\d)(\d\d)(\d\d)$/,
]

/** Each way to cut the text into parts. Only a run of digits, such as 032027, has several. */
const cutsOf = (text: string): string[][] => {
  const parts: string[] =
    fold(text)
      .replace(LEAD_IN, '')
      .replace(TIME_OF_DAY, '$1')
      .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1')
      .match(/\d+|[^\d\s.,:/\\'\-–—−]+/g) ?? []
  if (parts.length > 1) {
    return [parts]
  }
  return DIGIT_RUNS.map(run => run.exec(parts.join(''))?.slice(1) ?? [])
}

const isReading = (result: DateReading | string | null) =>
  typeof result === 'object' && result !== null

/** A reading, the reason why there is none, or null when the parts don't have that shape at all. */
const readAs = (parts: string[], order: DateOrder): DateReading | string | null => {
  const [day, month = '', year = ''] = [...'dmy'].map(unit => parts[order.indexOf(unit)])
  const hasShape =
    parts.length === order.length &&
    /^(?:\d\d?|[a-z]{3,})$/.test(month) &&
    (order === 'ym' ? /^\d{4}$/ : /^(?:\d\d){1,2}$/).test(year) &&
    (day === undefined || /^\d\d?$/.test(day))
  if (!hasShape) {
    return null
  }
  // 31/02/27 is a slip, not 27 February 2031: a short year in front is only ever a second reading.
  if (order === 'ymd' && year.length === 2 && !isReading(readAs(parts, 'dmy'))) {
    return null
  }
  if (!/^(?:19|20|21)?\d\d$/.test(year)) {
    return `The year ${year} is not between 1900 and 2199`
  }
  const pattern = `${/\d/.test(month) ? 'M' : 'MMMM'} ${'y'.repeat(year.length)}`
  const first = parse(`${inEnglish(month)} ${year}`, pattern, CENTURY_PIVOT)
  if (!isValid(first)) {
    return `There is no month ${month}`
  }
  const dayOfMonth = Number(day ?? 1)
  if (dayOfMonth < 1 || dayOfMonth > getDaysInMonth(first)) {
    return `${formatMonth(toCalendarDay(first))} has no day ${dayOfMonth}`
  }
  const expiryDate = toCalendarDay(setDate(first, dayOfMonth))
  return { order, expiryDate, expiryMonthOnly: day === undefined }
}

/** Every date that the text can mean, as packs and spreadsheets write them, or why it means none. */
export const readTypedDate = (text: string): { readings: DateReading[]; problem: string } => {
  const results = cutsOf(text).flatMap(parts => ORDERS.map(order => readAs(parts, order)))
  const problems = results.filter(result => typeof result === 'string')
  // For 02/31/2027, the missing day is a likelier cause than a 31st month.
  const likeliest = problems.find(problem => problem.includes('no day')) ?? problems[0]
  return {
    readings: results.filter(isReading),
    problem: likeliest ?? HOW_TO_TYPE,
  }
}

/** 03/03/2027 has two orders and one meaning. */
export const distinctReadings = (readings: DateReading[]): DateReading[] =>
  readings.length > 1 ? uniqBy(readings, formatPrintedExpiry) : readings
