import type { Change } from '@/entities/cabinet'
import { asCancelled } from '@/entities/reminder'

/** The cancelled row stays, so that merging an older backup can't bring the reminder back. */
export const deleteReminder =
  (id: string): Change =>
  ({ reminders }) => {
    const reminder = reminders.get(id)
    return { reminders: { put: reminder ? [asCancelled(reminder)] : [] } }
  }
