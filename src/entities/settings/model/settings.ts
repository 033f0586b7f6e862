import * as v from 'valibot'
import { instantSchema, typedNumberSchema, wholeNumberSchema } from '@/shared/lib'

const warningDaysSchema = wholeNumberSchema('The window', 365)

export const typedWarningDaysSchema = v.pipe(typedNumberSchema('The window'), warningDaysSchema)

export const settingsSchema = v.object({
  warningDays: v.nullish(warningDaysSchema, 30),
  autoExpiryNotify: v.nullish(v.boolean(), true),
  disclaimerAcceptedAt: v.nullish(instantSchema, null),
  lastExportAt: v.nullish(instantSchema, null),
})

export type Settings = v.InferOutput<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {})
