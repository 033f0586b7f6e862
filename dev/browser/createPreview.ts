import initSqlJs from 'sql.js'
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url'
import { createStore } from 'zustand/vanilla'
import { createSqlRepository } from '@/entities/cabinet'
import type { NotificationPermission, Services } from '@/shared/services'
import { CAMERA_SAMPLE, photographPack } from '../sample/packPicture'
import { createRecordingNotifier, type NotifierState } from '../stand-ins/recordingNotifier'
import { type DatabaseFile, openSqlJs } from '../stand-ins/sqlJsDatabase'
import { createZipArchive } from '../stand-ins/zipArchive'
import { BrowserDatePicker } from './BrowserDatePicker'
import { createCanvasImageEditor } from './canvasImageEditor'
import { download, upload } from './fileExchange'
import { loadBrowserDatabaseFile, loadBrowserDisk } from './storage'
import './page.css'

export type Preview = Awaited<ReturnType<typeof createPreview>>

const NOTIFIER_KEY = 'notifier'
const FLAG_PREFIX = 'flag:'

/** Like the system's, its notifications outlive the app and come when they are due. */
const createLastingNotifier = () => {
  const saved = JSON.parse(localStorage.getItem(NOTIFIER_KEY) ?? '{}') as Partial<NotifierState>
  const notifier = createRecordingNotifier(saved)
  notifier.store.subscribe(state =>
    localStorage.setItem(NOTIFIER_KEY, JSON.stringify({ ...state, calls: [] })),
  )
  notifier.fireDue(new Date())
  setInterval(() => notifier.fireDue(new Date()), 1000)
  return notifier
}

const flags: Services['flags'] = {
  get: key => Promise.resolve(localStorage.getItem(FLAG_PREFIX + key)),
  set: (key, value) => Promise.resolve(localStorage.setItem(FLAG_PREFIX + key, value)),
  clear: () => {
    const keys = Object.keys(localStorage).filter(key => key.startsWith(FLAG_PREFIX))
    return Promise.resolve(keys.forEach(key => localStorage.removeItem(key)))
  },
}

/** Builds the browser's stand-ins for a phone, and the switches that the panel works them with. */
export const createPreview = async () => {
  const [sqlJs, disk, databaseFile] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    loadBrowserDisk(),
    loadBrowserDatabaseFile(),
  ])
  const notifier = createLastingNotifier()
  const switches = createStore(() => ({
    failNextWrite: false,
    camera: true,
    gallery: true,
    handedOver: [] as string[],
  }))

  const handOver = (what: string) => {
    switches.setState(({ handedOver }) => ({ handedOver: [what, ...handedOver] }))
    return Promise.resolve('shared' as const)
  }

  const write: DatabaseFile['write'] = (...given) => {
    if (switches.getState().failNextWrite) {
      switches.setState({ failNextWrite: false })
      throw new Error('The panel failed this write')
    }
    return databaseFile.write(...given)
  }

  const services: Services = {
    archive: createZipArchive(disk),
    clock: { now: () => new Date() },
    DatePicker: BrowserDatePicker,
    fileChooser: { choose: () => upload(disk) },
    files: disk,
    flags,
    guideUrl: new URL('/guide', location.href).href,
    hideSplash: () => undefined,
    imageEditor: createCanvasImageEditor(disk),
    links: {
      open: url => (window.open(url) ? Promise.resolve() : Promise.reject(new Error('Blocked'))),
      openSettings: async () => void (await handOver("The phone's settings")),
    },
    notifier,
    photoSource: {
      async pick(origin) {
        if (!switches.getState()[origin]) {
          return { outcome: 'denied' }
        }
        const path =
          origin === 'camera'
            ? await disk.writeTemporary(await photographPack(CAMERA_SAMPLE, 2400, 1800))
            : (await upload(disk, 'image/*'))?.path
        return path ? { outcome: 'picked', path } : { outcome: 'cancelled' }
      },
    },
    shareSheet: {
      shareText: handOver,
      shareFile: (path, mimeType) => {
        download(disk, path, mimeType)
        return handOver(path)
      },
    },
  }

  // On a phone this happens in the system's settings, so the app sees the user return.
  const setPermission = (permission: NotificationPermission) => {
    notifier.store.setState({ permission })
    document.dispatchEvent(new Event('visibilitychange'))
  }

  const repository = createSqlRepository(() =>
    Promise.resolve(openSqlJs(sqlJs, { ...databaseFile, write })),
  )
  return { repository, services, databaseFile, disk, notifier, switches, setPermission }
}
