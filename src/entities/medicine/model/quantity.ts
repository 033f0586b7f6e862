import * as v from 'valibot'

const MAX_QUANTITY = 99_999

/** Rids a sum of its floating-point dust: 1.1 − 1 is 0.1. */
export const roundQuantity = (quantity: number): number => Math.round(quantity * 100) / 100

export const stepQuantity = (quantity: number, step: 1 | -1): number =>
  Math.min(MAX_QUANTITY, Math.max(0, roundQuantity(quantity + step)))

export const quantitySchema = (label: string) =>
  v.pipe(
    v.number(`${label} must be a number`),
    v.minValue(0, `${label} can't be negative`),
    v.maxValue(MAX_QUANTITY, `${label} can be at most ${MAX_QUANTITY}`),
    v.check(number => roundQuantity(number) === number, `${label} can have at most 2 decimals`),
  )
