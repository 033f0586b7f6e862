import type { Services } from '@/shared/services'
import { archive } from './archive'
import { fileChooser } from './fileChooser'
import { files } from './files'
import { flags } from './flags'
import { imageEditor } from './imageEditor'
import { links } from './links'
import { notifier } from './notifier'
import { photoSource } from './photoSource'
import { shareSheet } from './shareSheet'
import { hideSplash } from './splash'
import { SystemDatePicker } from './SystemDatePicker'

export { openDatabase } from './database'
export { registerBackgroundNotificationHandler } from './notifier'

export const createPhoneServices = (guideUrl: string): Services => ({
  archive,
  clock: { now: () => new Date() },
  DatePicker: SystemDatePicker,
  fileChooser,
  files,
  flags,
  guideUrl,
  hideSplash,
  imageEditor,
  links,
  notifier,
  photoSource,
  shareSheet,
})
