/** Android cannot tell "never asked" from a refusal, and says `denied` for both. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

export interface PendingNotification {
  id: string
  fireAt: Date
  title: string
}

export interface NotificationEvent {
  type: 'delivered' | 'pressed'
  id: string
}

export interface Notifier {
  /** Replaces a pending notification with the same id. `title` is plain text. */
  schedule(id: string, fireAt: Date, title: string): Promise<void>
  cancel(id: string): Promise<void>
  permission(): Promise<NotificationPermission>
  requestPermission(): Promise<void>
  /** What the system has yet to show, exactly as it was given to `schedule`. */
  pending(): Promise<PendingNotification[]>
  /** Takes the notifications that were already shown off the screen. */
  dismissShown(): Promise<void>
  /** A press from before anyone listened, such as the one that launched the app, arrives once too. */
  subscribe(listener: (event: NotificationEvent) => void): () => void
}
