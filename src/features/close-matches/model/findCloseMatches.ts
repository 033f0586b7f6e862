import { distance } from 'fastest-levenshtein'
import escapeRegExp from 'lodash-es/escapeRegExp'
import { foldedName, type Medicine } from '@/entities/medicine'
import { fold, oncePerObject } from '@/shared/lib'

export interface CloseMatch {
  medicine: Medicine
  reason: 'Similar spelling' | 'Same words'
}

const MAX_MATCHES = 10

/** "200mg" is two words, but "B12" and "2.5" are one each. */
const wordsOf = (text: string): string[] =>
  text.replace(/(\d),(?=\d)/g, '$1.').match(/\d+(?:\.\d+)*|[^\s,.;:/()+&"-]+/g) ?? []

const nameWords = oncePerObject((medicine: Medicine) => wordsOf(foldedName(medicine)))

const bySound = (word: string) => word.replaceAll('ph', 'f')

/** Digits and short words tell strengths and products apart, so they must match exactly. */
const mayBeMisspelt = (word: string) => word.length >= 5 && !/\d/.test(word)

const editsBetween = (typed: string, word: string): number =>
  mayBeMisspelt(typed) && mayBeMisspelt(word) ? distance(bySound(typed), bySound(word)) : Infinity

/** "eyedrops" and "ibuprofen200", but never two numbers run together. */
const lacksSpace = (typed: string, words: string[]) =>
  typed.length >= 5 &&
  words.some((word, index) => /\D$/.test(word) && word + words[index + 1] === typed)

/** One edit in the whole name at most: two would take prednisone to prednisolone. */
const reasonFor = (typedWords: string[], words: string[]): CloseMatch['reason'] | null => {
  const unused = [...words]
  const take = (accepts: (word: string) => boolean) => {
    const index = unused.findIndex(accepts)
    return index >= 0 && unused.splice(index, 1).length > 0
  }
  const misspelt = typedWords.filter(typed => !take(word => word === typed))
  if (misspelt.length === 0) {
    return 'Same words'
  }
  const [edited, ...others] = misspelt.filter(
    typed => !take(word => editsBetween(typed, word) === 0),
  )
  const isClose =
    edited === undefined ||
    (others.length === 0 &&
      (take(word => editsBetween(edited, word) === 1) || lacksSpace(edited, words)))
  return isClose ? 'Similar spelling' : null
}

/** One edit leaves one half of a word intact, which rules out most names at the cost of a search. */
const quickTestFor = (typedWords: string[]) => {
  const pieces = typedWords.map(typed => {
    const sound = bySound(typed)
    const middle = Math.floor(sound.length / 2)
    return mayBeMisspelt(typed)
      ? [sound.slice(0, middle), sound.slice(middle)]
      : (sound.match(/\d+|[^\d.]+/g) ?? [])
  })
  const patterns = pieces.map(
    halves => new RegExp(halves.map(escapeRegExp).join('|').replaceAll('f', '(?:f|ph)')),
  )
  return (name: string) => patterns.every(pattern => pattern.test(name))
}

export const findCloseMatches = (medicines: Medicine[], query: string): CloseMatch[] => {
  const typedWords = wordsOf(fold(query))
  const couldMatch = quickTestFor(typedWords)
  const matches: CloseMatch[] = []
  for (const medicine of typedWords.length > 0 ? medicines : []) {
    const reason = couldMatch(foldedName(medicine)) && reasonFor(typedWords, nameWords(medicine))
    if (reason && matches.push({ medicine, reason }) === MAX_MATCHES) {
      break
    }
  }
  return matches
}
