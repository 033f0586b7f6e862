import type { Entry } from '@/entities/cabinet'
import { BLANK_DRAFT, type Medicine, productDraft, toDraft } from '@/entities/medicine'
import type { StackRoutes } from '@/shared/config'

export type EditorMode = StackRoutes['Editor']['mode']

export const startingEntry = (mode: EditorMode, location: string, source?: Medicine): Entry => ({
  ...BLANK_DRAFT,
  ...(source && (mode === 'edit' ? toDraft(source) : productDraft(source))),
  location,
})
