import { changeSettings, checkEntry, openCabinet } from '@/entities/cabinet'
import { BLANK_DRAFT } from '@/entities/medicine'
import { morningOf } from '@/entities/reminder'
import { addReminder } from '@/features/add-reminder/model/addReminder'
import { saveMedicine } from '@/features/edit-medicine'
import { shiftDay } from '@/shared/lib'
import type { Preview } from '../browser/createPreview'
import { photographPack } from './packPicture'
import { samplePacks } from './samplePacks'

/** Replaces what is stored, through the app's own write path. Reload the page afterwards. */
export const loadSampleCabinet = async ({ repository, services, disk }: Preview) => {
  const { store, apply, refresh } = await openCabinet(repository, services)
  const { today } = store.getState()
  await apply(() => ({ wipe: true }))
  await apply(changeSettings({ disclaimerAcceptedAt: new Date().toISOString() }))

  for (const { picture, reminder, ...fields } of samplePacks(today)) {
    const id = crypto.randomUUID()
    const { valid, errors } = checkEntry({ ...BLANK_DRAFT, location: '', ...fields }, today)
    if (!valid) {
      throw new Error(Object.values(errors).join())
    }
    const photo = picture && {
      full: await disk.writeTemporary(await photographPack(picture, 1200)),
      thumbnail: await disk.writeTemporary(await photographPack(picture, 192)),
    }
    await apply(saveMedicine(id, valid, photo))
    if (reminder) {
      await apply(addReminder(id, new Date(morningOf(shiftDay(today, 9))), reminder))
    }
  }
  await refresh()
}
