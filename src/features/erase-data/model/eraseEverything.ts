import type { CabinetKeeper } from '@/entities/cabinet'
import { DEFAULT_SETTINGS } from '@/entities/settings'
import { Refusal } from '@/shared/lib'
import type { Services } from '@/shared/services'

export const eraseEverything = async (
  { apply }: CabinetKeeper,
  { files, flags, notifier }: Pick<Services, 'files' | 'flags' | 'notifier'>,
): Promise<void> => {
  await apply(({ settings: { disclaimerAcceptedAt } }) => ({
    wipe: true,
    settings: { ...DEFAULT_SETTINGS, disclaimerAcceptedAt },
  }))
  const results = await Promise.allSettled([
    files.clearTemporary(),
    flags.clear(),
    notifier.dismissShown(),
  ])
  if (results.some(({ status }) => status === 'rejected')) {
    throw new Refusal("Your medicines are deleted, but some traces couldn't be removed. Try again.")
  }
}
