import type { ComponentType } from 'react'
import type { Archive, FileChooser, Files } from './files'
import type { Notifier } from './notifier'
import type { ImageEditor, PhotoSource } from './photos'
import type { Clock, DatePickerProps, Flags, Links, ShareSheet } from './system'

/** What the app needs from the device. An entry point builds these and hands them in. */
export interface Services {
  archive: Archive
  clock: Clock
  /** A labelled form field that opens the system's own picker. */
  DatePicker: ComponentType<DatePickerProps>
  fileChooser: FileChooser
  files: Files
  flags: Flags
  guideUrl: string
  hideSplash: () => void
  imageEditor: ImageEditor
  links: Links
  notifier: Notifier
  photoSource: PhotoSource
  shareSheet: ShareSheet
}
