import fc from 'fast-check'
import { MEDICINE_TYPES, UNITS } from '@/entities/medicine'
import { shiftDay } from '@/shared/lib'
import { TODAY, typed } from './records'

/** Seeded and quick. `PROPERTY_RUNS` and `PROPERTY_SEED` make a long run of any of them. */
export const holds = (property, numRuns = 100) =>
  fc.assert(property, {
    seed: Number(process.env.PROPERTY_SEED ?? 2027),
    numRuns: Number(process.env.PROPERTY_RUNS ?? numRuns),
  })

export const textOf = (pieces, maxLength = 8) =>
  fc.string({ unit: fc.constantFrom(...pieces), maxLength, size: 'max' })

const awkwardText = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 10 }),
  textOf([...'=+-@\'",;\t\n\r aÉß1💊', 'N/A', 'null', '__proto__'], 5),
)

const day = (min, max) => fc.integer({ min, max }).map(days => shiftDay(TODAY, days))
const amount = fc.nat(9_999_900).map(hundredths => String(hundredths / 100))
const orBlank = arbitrary => fc.oneof(fc.constant(''), arbitrary)

/** Anything that the Editor accepts. */
export const anyEntry = fc
  .record({
    name: awkwardText,
    type: fc.constantFrom(...MEDICINE_TYPES),
    purpose: awkwardText,
    requiresPrescription: fc.boolean(),
    prescriptionNote: awkwardText,
    quantity: amount,
    unit: fc.constantFrom(...UNITS),
    lowMark: orBlank(amount),
    location: fc.oneof(fc.constantFrom('', 'Bathroom', 'BATHROOM', 'Küche'), awkwardText),
    expiry: orBlank(
      fc.oneof(
        day(-40, 400),
        day(-40, 400).map(date => date.slice(0, 7)),
      ),
    ),
    openedDate: orBlank(day(-60, 0)),
    daysAfterOpening: orBlank(fc.integer({ min: 1, max: 200 }).map(String)),
    fromFriend: fc.boolean(),
    friendLabel: awkwardText,
    notes: awkwardText,
  })
  .filter(entry => typed(entry).valid !== undefined)
