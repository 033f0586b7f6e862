import { readdirSync, readFileSync } from 'node:fs'
import { unzipSync } from 'fflate'
import omit from 'lodash-es/omit'
import { createMemoryDisk } from '../../dev/stand-ins/memoryDisk'
import { importInto } from '../support/backups'
import { launchPhone } from '../support/phone'
import { createRepositoryOn } from '../support/sqlRepository'

const keyed = rows => Object.fromEntries([...rows.values()].map(row => [row.id, row]))

const tablesOf = ({ medicines, locations, reminders, settings }) => ({
  medicines: keyed(medicines),
  locations: keyed(locations),
  reminders: keyed(reminders),
  settings,
})

// Each folder holds what one format version wrote. Add a folder for a new one; never edit the old.
describe.each(readdirSync('test/fixtures'))('what %s stored', version => {
  const read = name => Uint8Array.from(readFileSync(`test/fixtures/${version}/${name}`))
  const frozen = JSON.parse(Buffer.from(read('cabinet.json')))

  test('opens whole as a database', async () => {
    const disk = createMemoryDisk({ contents: new Map([['/data/medlar.db', read('medlar.db')]]) })
    expect(tablesOf(await createRepositoryOn(disk).load())).toMatchObject(tablesOf(frozen))
  })

  test('opens whole as a backup', async () => {
    const phone = await launchPhone({ realSql: true, now: frozen.settings.lastExportAt })
    phone.services.imageEditor = {
      measure: async () => ({ width: 64, height: 64 }),
      renderJpeg: path => phone.disk.writeTemporary(phone.disk.read(path)),
    }
    await importInto(phone, read('backup.zip'))

    const medicines = frozen.medicines.map(row => ({
      ...row,
      photoPath: row.photoPath && expect.any(String),
    }))
    const reminders = frozen.reminders
      .filter(({ kind }) => kind === 'custom')
      .map(row => omit(row, 'notificationId'))
    expect(tablesOf(await phone.repository.load())).toMatchObject(
      tablesOf({ ...frozen, medicines, reminders }),
    )

    const { id, photoPath } = phone.medicines().find(row => row.photoPath)
    expect([...phone.disk.read(`/data/${photoPath}`)]).toEqual([
      ...unzipSync(read('backup.zip'))[`photos/${id}.jpg`],
    ])
  })
})
