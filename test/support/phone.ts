import { openCabinet } from '@/entities/cabinet'
import { storedPhoto, toDraft } from '@/entities/medicine'
import { saveMedicine } from '@/features/edit-medicine/model/saveMedicine'
import { createMemoryDisk } from '../../dev/stand-ins/memoryDisk'
import { createRecordingNotifier } from '../../dev/stand-ins/recordingNotifier'
import { createZipArchive } from '../../dev/stand-ins/zipArchive'
import { createMemoryRepository } from './memoryRepository'
import { typed } from './records'
import { createRepositoryOn } from './sqlRepository'

/** Lets the work that the app leaves running behind a save finish. */
export const settle = () => new Promise(setImmediate)

/** A picture here is its own description. Real pixels are for the browser tests. */
export const picture = (shows, width = 800, height = width) =>
  JSON.stringify({ shows, width, height })

const createImageEditor = disk => {
  const decode = async path => JSON.parse(await disk.readText(path))
  return {
    measure: path => decode(path).then(({ width, height }) => ({ width, height })),
    renderJpeg: async (path, { size }) =>
      disk.writeTemporary(
        Buffer.from(picture((await decode(path)).shows, size.width, size.height)),
      ),
  }
}

/**
 * A phone made of stand-ins, which outlives the app on it. Times are local. `fault` runs before
 * every write and removal, of files and database alike, and can throw.
 */
export const createPhone = ({
  now = '2027-01-07T12:00',
  realSql = false,
  disk: diskOptions = {},
} = {}) => {
  const disk = createMemoryDisk({
    ...diskOptions,
    onChange: async (path, bytes) => phone.fault(bytes ? 'write' : 'remove', path),
  })
  const flags = new Map()
  const notifier = createRecordingNotifier()
  const share = async what => {
    phone.shared.push(what)
    return phone.shareOutcome
  }

  const phone = {
    now: new Date(now),
    fault: () => {},
    shared: [],
    shareOutcome: 'shared',
    disk,
    flags,
    notifier,
    repository: realSql
      ? createRepositoryOn(disk)
      : createMemoryRepository(() => phone.fault('write', 'medlar.db')),
    services: {
      archive: createZipArchive(disk),
      clock: { now: () => phone.now },
      DatePicker: 'DatePicker',
      fileChooser: { choose: jest.fn() },
      files: Object.assign(disk, { uriOf: path => `file://${path}` }),
      flags: {
        get: async key => flags.get(key) ?? null,
        set: async (key, value) => void flags.set(key, value),
        clear: async () => flags.clear(),
      },
      guideUrl: 'https://example.org/guide',
      hideSplash: jest.fn(),
      imageEditor: createImageEditor(disk),
      links: { open: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
      notifier,
      photoSource: { pick: jest.fn() },
      shareSheet: { shareText: share, shareFile: share },
    },

    get cabinet() {
      return phone.keeper.store.getState()
    },
    medicines: () => [...phone.cabinet.medicines.values()],
    reminders: () => [...phone.cabinet.reminders.values()],
    system: () => notifier.store.getState(),
    photoFiles: () => disk.pathsBelow(`${disk.dataDir}/photos`),
    temporaryFiles: () => disk.pathsBelow(disk.cacheDir),
    photoOf: ({ photoPath }) =>
      photoPath && JSON.parse(Buffer.from(disk.read(storedPhoto(disk, photoPath).full))),

    failNextDatabaseWrite() {
      phone.fault = (_, path) => {
        if (path.endsWith('medlar.db')) {
          phone.fault = () => {}
          throw new Error('Disk I/O error')
        }
      }
    },

    /** Time passes with the app closed, and the system shows what falls due. */
    waitUntil(time) {
      phone.now = new Date(time)
      notifier.fireDue(phone.now)
    },

    async launch(time?) {
      if (time) {
        phone.waitUntil(time)
      }
      phone.keeper = await openCabinet(phone.repository, phone.services)
      await phone.keeper.refresh()
      return phone
    },

    apply: change => phone.keeper.apply(change).finally(settle),

    /** Saves as the Editor does. `photo` is what a new picture shows, or null to remove it. */
    async save({ id = crypto.randomUUID(), photo, ...fields } = {}) {
      const existing = phone.cabinet.medicines.get(id)
      const { valid, errors } = typed(
        { ...(existing && toDraft(existing)), ...fields },
        phone.cabinet.today,
      )
      expect(errors).toEqual({})
      const path = photo && (await disk.writeTemporary(Buffer.from(picture(photo))))
      await phone.apply(saveMedicine(id, valid, path && { full: path, thumbnail: path }))
      disk.contents.delete(path)
      return phone.cabinet.medicines.get(id)
    },
  }
  return phone
}

export const launchPhone = (options?) => createPhone(options).launch()
