import * as v from 'valibot'
import { optionalLocationNameSchema } from '@/entities/location'
import { draftSchema, type MedicineDraft } from '@/entities/medicine'

/** A typed medicine together with its location's name: one Editor form, or one spreadsheet row. */
export const entrySchema = v.object({
  ...draftSchema.entries,
  location: optionalLocationNameSchema,
})

export type Entry = MedicineDraft & { location: string }
export type ValidEntry = v.InferOutput<typeof entrySchema>
