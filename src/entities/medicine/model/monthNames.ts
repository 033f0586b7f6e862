/** As packs and spreadsheets print them in German, French, Spanish, Italian, Portuguese and Dutch. */
const OTHER_SPELLINGS = {
  jan: 'januar janv janvier ene enero gen',
  feb: 'februar fev fevr fevrier febrero',
  mar: 'marz mrz mars marzo mrt',
  apr: 'avr avril abr abril',
  may: 'mai mayo mag mei',
  jun: 'juni juin junio giu',
  jul: 'juli juil juillet julio lug',
  aug: 'aout ago agosto',
  sep: 'sept septembre septiembre set',
  oct: 'okt oktober octobre octubre ott out',
  nov: 'novembre noviembre',
  dec: 'dez dezember decembre dic diciembre',
}

const ENGLISH = new Map(
  Object.entries(OTHER_SPELLINGS).flatMap(([english, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, english] as const),
  ),
)

/** Takes a folded word, and leaves it as it is unless it is a month that date-fns would not know. */
export const inEnglish = (word: string): string => ENGLISH.get(word) ?? word
