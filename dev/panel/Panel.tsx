import { useStore } from 'zustand'
import type { NotificationPermission } from '@/shared/services'
import type { Preview } from '../browser/createPreview'
import { clearBrowserStorage } from '../browser/storage'
import { loadSampleCabinet } from '../sample/loadSampleCabinet'
import type { HeldNotification } from '../stand-ins/recordingNotifier'
import './panel.css'

const PERMISSIONS: NotificationPermission[] = ['undetermined', 'granted', 'denied']

const thenRestart = (work: Promise<void>) => void work.then(() => location.reload())

interface HeldListProps {
  title: string
  held: HeldNotification[]
  verb: string
  onPress: (notification: HeldNotification) => void
}

const HeldList = ({ title, held, verb, onPress }: HeldListProps) => (
  <>
    <h2>{`${title} (${held.length})`}</h2>
    <ul>
      {held.map(notification => (
        <li key={notification.id}>
          {`${new Date(notification.fireAt).toLocaleString()}\n${notification.title}`}
          <button onClick={() => onPress(notification)}>{verb}</button>
        </li>
      ))}
    </ul>
  </>
)

const Log = ({ title, lines }: { title: string; lines: string[] }) => (
  <>
    <h2>{`${title} (${lines.length})`}</h2>
    <ul>
      {lines.slice(0, 100).map((line, index) => (
        <li key={index}>{line}</li>
      ))}
    </ul>
  </>
)

export const Panel = ({ preview }: { preview: Preview }) => {
  const { notifier, switches } = preview
  const { permission, pending, shown, calls } = useStore(notifier.store)
  const state = useStore(switches)

  const checkbox = (label: string, name: 'failNextWrite' | 'camera' | 'gallery') => (
    <label>
      {label}
      <input
        type='checkbox'
        checked={state[name]}
        onChange={({ target }) => switches.setState({ [name]: target.checked })}
      />
    </label>
  )

  return (
    <>
      <h2>Preview controls</h2>
      <p>
        <button onClick={() => thenRestart(loadSampleCabinet(preview))}>Load sample cabinet</button>
        <button onClick={() => thenRestart(clearBrowserStorage())}>Reset</button>
      </p>
      {checkbox('Fail the next write', 'failNextWrite')}
      <h2>Permissions</h2>
      {checkbox('Camera', 'camera')}
      {checkbox('Gallery', 'gallery')}
      <label>
        Notifications
        <select
          value={permission}
          onChange={({ target }) => preview.setPermission(target.value as NotificationPermission)}
        >
          {PERMISSIONS.map(option => (
            <option key={option}>{option}</option>
          ))}
        </select>
      </label>
      <HeldList title='Pending notifications' held={pending} verb='Fire' onPress={notifier.fire} />
      <HeldList title='Shown notifications' held={shown} verb='Tap' onPress={notifier.press} />
      <Log title='Handed to other apps' lines={state.handedOver} />
      <Log title='Notifier calls' lines={calls.toReversed()} />
    </>
  )
}
