import * as v from 'valibot'
import { optionalLocationNameSchema } from '@/entities/location'
import { draftSchema, type MedicineDraft } from '@/entities/medicine'
import type { CalendarDay } from '@/shared/lib'

const entrySchema = v.object({ ...draftSchema.entries, location: optionalLocationNameSchema })

/** A typed medicine together with its location's name: one Editor form, or one spreadsheet row. */
export type Entry = MedicineDraft & { location: string }
export type ValidEntry = v.InferOutput<typeof entrySchema>

interface EntryCheck {
  valid?: ValidEntry
  errors: Partial<Record<keyof Entry, string>>
}

export const checkEntry = (entry: Entry, today: CalendarDay): EntryCheck => {
  const { success, output, issues } = v.safeParse(entrySchema, entry, { abortPipeEarly: true })
  if (!success) {
    return {
      errors: Object.fromEntries(issues.map(issue => [String(v.getDotPath(issue)), issue.message])),
    }
  }
  // A slip here would make an opened pack look good for longer than it is.
  if (output.openedDate && output.openedDate > today) {
    return { errors: { openedDate: "The opened date can't be in the future" } }
  }
  return { valid: output, errors: {} }
}
