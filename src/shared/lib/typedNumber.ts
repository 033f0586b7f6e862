import * as v from 'valibot'

const THOUSAND_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/
const GROUPED = /^[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/
const PLAIN = /^[+-]?(?:\d+[.,]?\d*|[.,]\d+)$/

/** Reads a number as people type it in any locale, and refuses one that has two readings. */
export const typedNumberSchema = (label: string) =>
  v.pipe(
    v.string(),
    v.transform(text => text.normalize('NFKC').trim()),
    v.rawTransform(({ dataset: { value: text }, addIssue, NEVER }) => {
      const refuse = (message: string) => {
        addIssue({ message })
        return NEVER
      }
      if (text === '') {
        return refuse(`${label} is required`)
      }
      if (THOUSAND_OR_DECIMAL.test(text)) {
        const readings = `${text.replace(/\D/, '')} or ${Number(text.replace(',', '.'))}`
        return refuse(
          `${text} could mean ${readings}. Use no thousands mark and at most 2 decimals`,
        )
      }
      const groupMark = GROUPED.exec(text)?.[1]
      const plain = groupMark ? text.replaceAll(groupMark, '') : text
      // Adding 0 turns a typed -0 into 0.
      return PLAIN.test(plain)
        ? Number(plain.replace(',', '.')) + 0
        : refuse(`${label} must be a number written in digits`)
    }),
  )
