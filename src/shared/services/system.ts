export interface Clock {
  now(): Date
}

/** Small choices that outlive a launch. Never anything about a medicine. */
export interface Flags {
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  clear(): Promise<void>
}

/** Android gives `unknown` for a cancel, and also for a receiving app that reports nothing back. */
export type ShareOutcome = 'shared' | 'cancelled' | 'unknown'

export interface ShareSheet {
  shareText(text: string): Promise<ShareOutcome>
  /** The file lies below `Files.cacheDir`. Android's receiver may read it after this resolves. */
  shareFile(path: string, mimeType: string): Promise<ShareOutcome>
}

export interface Links {
  /** Rejects an empty address, and one that no app opens. */
  open(url: string): Promise<void>
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>
}

export interface DatePickerProps {
  label: string
  mode: 'date' | 'time'
  value: Date
  onChange: (value: Date) => void
}
