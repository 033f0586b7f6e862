import type { Change } from '../model/cabinet'

export const markFired =
  (notificationId: string): Change =>
  ({ reminders }) => ({
    reminders: {
      put: [...reminders.values()]
        .filter(row => row.notificationId === notificationId && row.state === 'scheduled')
        .map(row => ({ ...row, state: 'fired' })),
    },
  })

export const dropOrphanedReminders: Change = ({ reminders, medicines }) => ({
  reminders: {
    drop: [...reminders.values()].filter(row => !medicines.has(row.medicineId)).map(row => row.id),
  },
})
