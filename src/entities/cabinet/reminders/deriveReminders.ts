import memoize from 'lodash-es/memoize'
import { v4 as uuid } from 'uuid'
import { effectiveExpiry, type Medicine } from '@/entities/medicine'
import { asCancelled, morningOf, type Reminder, warningDay } from '@/entities/reminder'
import type { Settings } from '@/entities/settings'
import { type CalendarDay, toCalendarDay } from '@/shared/lib'
import type { Cabinet, Changes, TableChanges } from '../model/cabinet'

interface Transition {
  before: Cabinet
  after: Cabinet
  changes: Changes
}

/** Any other edit must neither move a pending warning nor repeat a fired one. */
const medicinesToRearm = ({ before, after, changes }: Transition): Medicine[] => {
  if (
    changes.rearm ||
    before.settings.warningDays !== after.settings.warningDays ||
    before.settings.autoExpiryNotify !== after.settings.autoExpiryNotify
  ) {
    return [...after.medicines.values()]
  }
  return (changes.medicines?.put ?? []).filter(medicine => {
    const old = before.medicines.get(medicine.id)
    return effectiveExpiry(medicine) !== (old ? effectiveExpiry(old) : null)
  })
}

const warningsFor = (medicines: Medicine[], settings: Settings, now: Date): Reminder[] => {
  const today = toCalendarDay(now)
  const timeFor = memoize((expiry: CalendarDay) => {
    const fireDay = warningDay(expiry, settings.warningDays, now)
    return { fireDay, fireAt: morningOf(fireDay) }
  })
  return medicines.flatMap(medicine => {
    const expiry = effectiveExpiry(medicine)
    if (!settings.autoExpiryNotify || expiry === null || expiry < today) {
      return []
    }
    return {
      id: uuid(),
      medicineId: medicine.id,
      kind: 'expiry',
      ...timeFor(expiry),
      label: '',
      notificationId: null,
      state: 'scheduled',
    }
  })
}

/** The reminder rows that must change along with a change to medicines or settings. */
export const deriveReminders = (
  transition: Transition,
  now: Date,
): Required<TableChanges<Reminder>> => {
  const { after, changes } = transition
  const rearmed = medicinesToRearm(transition)
  const rearmedIds = new Set(rearmed.map(({ id }) => id))
  const deletedIds = new Set(changes.medicines?.drop)
  const put = warningsFor(rearmed, after.settings, now)
  const drop: string[] = []

  if (rearmedIds.size + deletedIds.size > 0) {
    after.reminders.forEach(reminder => {
      if (deletedIds.has(reminder.medicineId)) {
        put.push(asCancelled(reminder))
      } else if (reminder.kind === 'expiry' && rearmedIds.has(reminder.medicineId)) {
        drop.push(reminder.id)
      }
    })
  }
  return { put, drop }
}
