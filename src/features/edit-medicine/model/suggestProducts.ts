import { foldedName, type Medicine } from '@/entities/medicine'
import { fold } from '@/shared/lib'

const MIN_LETTERS = 2
const MAX_SUGGESTIONS = 3

/** The newest pack of each name that holds the text. Names that start with it come first. */
export const suggestProducts = (medicines: Iterable<Medicine>, text: string): Medicine[] => {
  const typed = fold(text)
  const starting = new Map<string, Medicine>()
  const holding = new Map<string, Medicine>()
  for (const medicine of typed.length >= MIN_LETTERS ? medicines : []) {
    const name = foldedName(medicine)
    const position = name.indexOf(typed)
    if (position >= 0) {
      const found = position === 0 ? starting : holding
      const rival = found.get(name)
      if (rival ? rival.createdAt < medicine.createdAt : found.size < MAX_SUGGESTIONS) {
        found.set(name, medicine)
      }
    }
  }
  return [...starting.values(), ...holding.values()].slice(0, MAX_SUGGESTIONS)
}
