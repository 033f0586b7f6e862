import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'
import * as v from 'valibot'

/** SQLite ends a text at its first NUL, and Windows ends lines with CRLF. */
const tidy = (text: string): string =>
  text.replaceAll('\0', '').replace(/\r\n?/g, '\n').normalize('NFC').trim()

/** Counts code points, where valibot's `maxLength` would count an emoji twice. */
export const textSchema = (label: string, limit: number) =>
  v.pipe(
    v.string(`${label} must be text`),
    v.transform(tidy),
    v.check(
      text => text.length <= limit || [...text].length <= limit,
      `${label} can have at most ${limit} characters`,
    ),
  )

export const wholeNumberSchema = (label: string, max: number) => {
  const message = `${label} must be a whole number from 1 to ${max}`
  return v.pipe(
    v.number(message),
    v.check(number => Number.isInteger(number) && number >= 1 && number <= max, message),
  )
}

export const calendarDaySchema = v.pipe(
  v.string(),
  v.check(
    day => /^[1-9]\d{3}-\d\d-\d\d$/.test(day) && isValid(parseISO(day)),
    issue => `${issue.received} is not a date`,
  ),
)

/** Takes any ISO timestamp, and gives the one spelling of it that compares as a string. */
export const instantSchema = v.pipe(
  v.string(),
  v.check(
    text => /^[1-8]\d{3}-\d\d-\d\d[T ]\d\d/.test(text) && isValid(parseISO(text)),
    issue => `${issue.received} is not a timestamp`,
  ),
  v.transform(text => parseISO(text).toISOString()),
)
