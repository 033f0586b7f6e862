import fc from 'fast-check'
import {
  describeTimeLeft,
  distinctReadings,
  effectiveExpiry,
  expiryStatus,
  formatIsoExpiry,
  formatPrintedExpiry,
  readTypedDate,
  warningWindow,
} from '@/entities/medicine'
import { holds, textOf } from '../support/property'
import { aMedicine, TODAY, typed } from '../support/records'

const ZONES = [
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
]

const meaningsOf = text => distinctReadings(readTypedDate(text).readings).map(formatPrintedExpiry)

describe.each(ZONES)('in %s', zone => {
  beforeEach(() => setTimeZone(zone))

  test('the test really runs in that zone', () => {
    const hourThere = new Date(0).toLocaleString('en-GB', { timeZone: zone, hour: 'numeric' })
    expect(new Date(0).getHours()).toBe(Number(hourThere))
  })

  test('a month is good through its last day, and is shown as a month', () => {
    const pack = aMedicine({ expiryDate: '2028-02-01', expiryMonthOnly: true })
    expect(effectiveExpiry(pack)).toBe('2028-02-29')
    expect(formatPrintedExpiry(pack)).toBe('February 2028')
  })

  test.each([
    ['2027-01-06', 'expired', 'Expired 1 day ago'],
    ['2027-01-07', 'expiringSoon', 'Expires today'],
    ['2027-02-06', 'expiringSoon', '30 days left'],
    ['2027-02-07', 'ok', '31 days left'],
    ['2027-09-05', 'ok', '241 days left'],
  ])('%s is %s: %s', (expiryDate, status, timeLeft) => {
    expect(expiryStatus(aMedicine({ expiryDate }), warningWindow(TODAY, 30))).toBe(status)
    expect(describeTimeLeft(expiryDate, TODAY)).toBe(timeLeft)
  })

  test.each([
    [null, 28, '2027-03-28'],
    ['2028-01-01', 28, '2027-03-28'],
    ['2027-03-10', 28, '2027-03-10'],
    ['2027-03-10', 1, '2027-03-01'],
    ['2027-03-10', null, '2027-03-10'],
    [null, null, null],
  ])('printed %s, opened on 1 March for %s days, is good through %s', (expiryDate, days, last) => {
    const pack = aMedicine({ expiryDate, openedDate: '2027-03-01', daysAfterOpening: days })
    expect(effectiveExpiry(pack)).toBe(last)
  })

  test.each([
    [
      'March 2027',
      '03/27|0327|3.2027|2027-03|EXP MAR 2027|Mar-27|03-2027|Exp. 03 / 2027|use by: march 2027|2027 MAR|MAR27|Mrz 27|März 2027|０３/２７',
    ],
    [
      '15 March 2027',
      '2027-03-15|15.03.2027|3/15/2027|15 Mar 2027|15MAR2027|March 15th, 2027|20270315|15032027|2027/3/15|2027-03-15 00:00:00|3/15/2027 12:00 AM',
    ],
    ['September 2027', 'Sept 2027|SEP 27|September 2027'],
    ['3 March 2027', '03/03/2027'],
  ])('%s can be typed as packs print it', (meaning, spellings) => {
    for (const text of spellings.split('|')) {
      expect([text, meaningsOf(text)]).toEqual([text, [meaning]])
    }
  })
})

test.each([
  ['03/04/2027', ['3 April 2027', '4 March 2027']],
  ['06 MAR 04', ['6 March 2004', '4 March 2006']],
])('%s offers its readings and is never guessed', (expiry, meanings) => {
  expect(meaningsOf(expiry)).toEqual(meanings)
  expect(typed({ expiry }).errors.expiry).toBe(`${expiry} could be ${meanings.join(' or ')}`)
})

test.each([
  ['31/02/2027', 'February 2027 has no day 31'],
  ['02/29/2027', 'February 2027 has no day 29'],
  ['31/02/27', 'February 2027 has no day 31'],
  ['13/27', 'There is no month 13'],
  ['Mzr 2027', 'There is no month mzr'],
  ['03/0227', 'The year 0227'],
  ['2027', 'Type a month and year'],
  ['15 Mar', 'Type a month and year'],
  ['46461', 'Type a month and year'],
])('%s is refused with its cause', (expiry, cause) => {
  expect(typed({ expiry }).errors.expiry).toContain(cause)
})

test.each([
  ['01/2027', 'needs a day'],
  ['2027-01-08', "can't be in the future"],
])('an opened date of %s is refused', (openedDate, cause) => {
  expect(typed({ openedDate }).errors.openedDate).toContain(cause)
})

test('any text gives a cause, or readings that read back as themselves', () => {
  const pieces = [...'0123/-. :T', '12', '31', '27', '2027', 'Mar', 'sept', 'EXP', 'é', 'th']
  holds(
    fc.property(fc.oneof(textOf(pieces), fc.string({ unit: 'binary' })), text => {
      const { readings, problem } = readTypedDate(text)
      expect(problem).not.toBe('')
      for (const reading of readings) {
        const meaning = formatPrintedExpiry(reading)
        expect(meaningsOf(meaning)).toEqual([meaning])
        expect(meaningsOf(formatIsoExpiry(reading))).toEqual([meaning])
      }
    }),
    2000,
  )
})
