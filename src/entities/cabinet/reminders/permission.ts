import type { Services } from '@/shared/services'
import type { Cabinet } from '../model/cabinet'

type PermissionServices = Pick<Services, 'flags' | 'notifier'>

/** Android says "denied" before the first question too, so the app remembers having asked. */
const ASKED_FLAG = 'askedForNotifications'

export const isPermissionRefused = async ({ flags, notifier }: PermissionServices) =>
  (await notifier.permission()) === 'denied' && (await flags.get(ASKED_FLAG)) !== null

/** Asks when there is first something to be reminded of, and says whether it did. */
export const askPermissionOnce = async (
  { reminders }: Cabinet,
  { flags, notifier }: PermissionServices,
): Promise<boolean> => {
  // iOS restores flags to a new phone, where the question is still open.
  const answered =
    (await flags.get(ASKED_FLAG)) !== null && (await notifier.permission()) !== 'undetermined'
  if (answered || ![...reminders.values()].some(({ state }) => state === 'scheduled')) {
    return false
  }
  await flags.set(ASKED_FLAG, 'yes')
  await notifier.requestPermission()
  return true
}
