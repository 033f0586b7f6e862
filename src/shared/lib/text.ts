import deburr from 'lodash-es/deburr'

/** Drops case and accents. NFKD comes first because `deburr` alone misses Greek and Vietnamese. */
export const fold = (text: string): string =>
  deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[’‘]/g, "'")
    .replace(/ς/g, 'σ')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim()

/**
 * Puts b6 before b12 under a plain string comparison. A collator would too, but on Android each
 * of its comparisons is a call into Java.
 */
export const sortKeyOf = (folded: string): string =>
  folded.replace(
    /(\d+)(?:[.,](\d+))?/g,
    (_, whole: string, decimals?: string) =>
      whole.padStart(9, '0') + (decimals ? `.${decimals}` : ''),
  )

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0)

const numberFormat = new Intl.NumberFormat('en')

export const formatCount = (count: number): string => numberFormat.format(count)

/** "1 medicine", "1,200 medicines". */
export const countOf = (count: number, noun: string): string =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`
