import { v4 as uuid } from 'uuid'
import type { Change } from '@/entities/cabinet'
import type { Reminder } from '@/entities/reminder'
import { instantSchema, parseOrRefuse, Refusal } from '@/shared/lib'

export const addReminder =
  (medicineId: string, fireAt: Date, label: string): Change =>
  (_, now) => {
    if (fireAt <= now) {
      throw new Refusal('That time has passed. Choose a later one.')
    }
    const reminder: Reminder = {
      id: uuid(),
      medicineId,
      kind: 'custom',
      fireAt: parseOrRefuse(instantSchema, fireAt.toISOString()),
      fireDay: null,
      label,
      notificationId: null,
      state: 'scheduled',
    }
    return { reminders: { put: [reminder] } }
  }
