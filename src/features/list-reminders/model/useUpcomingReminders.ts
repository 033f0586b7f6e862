import { useMemo } from 'react'
import { useCabinet } from '@/entities/cabinet'
import { upcomingReminders } from '@/entities/reminder'

/** Of one medicine, or of all. */
export const useUpcomingReminders = (medicineId?: string) => {
  const reminders = useCabinet(state => state.reminders)
  return useMemo(() => {
    const all = [...reminders.values()]
    return upcomingReminders(medicineId ? all.filter(row => row.medicineId === medicineId) : all)
  }, [reminders, medicineId])
}
