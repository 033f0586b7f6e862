import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import set from 'lodash-es/set'
import * as v from 'valibot'
import { medicineSchema } from '@/entities/medicine'
import { parseManifest } from '@/features/backup/model/parseManifest'
import { MEGABYTE } from '@/shared/files'
import { Refusal } from '@/shared/lib'
import { aBackup, aManifest, importInto, zipOf } from '../support/backups'
import { launchPhone, picture } from '../support/phone'
import { holds } from '../support/property'
import { aMedicine, aReminder, idOf } from '../support/records'

const medicine = aMedicine({ id: 'abcdef00-0000-4000-8000-000000000001' })
const manifest = JSON.stringify(aManifest({ medicines: [medicine] }))
const photoName = `photos/${medicine.id}.jpg`
const sound = zipOf({ 'manifest.json': manifest, [photoName]: picture('box') })

let phone

beforeEach(async () => {
  phone = await launchPhone()
  await phone.save({ name: 'Held', photo: 'held', expiry: '2027-12' })
})

const everything = () => [phone.cabinet, [...phone.disk.contents.keys()], phone.system().pending]

const expectRefusal = async (zip, message) => {
  const before = everything()
  await expect(importInto(phone, zip)).rejects.toThrow(message)
  expect(everything()).toEqual(before)
}

const declareSize = (name, size) => {
  const { archive } = phone.services
  const { list } = archive
  archive.list = async path =>
    (await list(path)).map(entry => (entry.name === name ? { name, size } : entry))
  return jest.spyOn(archive, 'extract')
}

describe('imports', () => {
  test.each([
    [{ notes: null, purpose: undefined, colour: 'red' }, {}],
    [{ expiryDate: '2027-03' }, { expiryDate: '2027-03-01', expiryMonthOnly: true }],
    [
      { expiryDate: '2027-03-31', expiryMonthOnly: true },
      { expiryDate: '2027-03-01', expiryMonthOnly: true },
    ],
    [{ expiryDate: '2027-03-15T00:00:00.000Z' }, { expiryDate: '2027-03-15' }],
    [{ createdAt: '2027-01-01T12:00:00+02:00', updatedAt: '2027-01-01T10:00:00Z' }, {}],
    [{ id: medicine.id.toUpperCase() }, {}],
    [{ photoPath: '../medlar.db' }, {}],
  ])("another program's %j", async (written, read) => {
    await importInto(
      phone,
      aBackup({ medicines: [{ ...medicine, ...written }], writtenBy: 'another program' }),
    )
    expect(phone.medicines()).toEqual([{ ...medicine, ...read }])
  })

  test.each([
    [
      'on a Mac',
      {
        'My Backup/manifest.json': manifest,
        [`My Backup/${photoName}`]: picture('box'),
        '__MACOSX/My Backup/._manifest.json': '\0',
      },
    ],
    [
      'on Windows',
      {
        'manifest.json': `\ufeff${manifest}\r\n`,
        [photoName.replace('/', '\\').toUpperCase()]: picture('box'),
      },
    ],
  ])('a backup zipped again %s', async (_, entries) => {
    await importInto(phone, zipOf(entries))
    expect(phone.medicines().map(phone.photoOf)).toMatchObject([{ shows: 'box' }])
  })

  test("the manual's example", async () => {
    const [, example] = readFileSync('docs/backup-format.md', 'utf8').match(/```json(.*?)```/s)
    await importInto(phone, zipOf({ 'manifest.json': example }))
    expect(phone.medicines()).toMatchObject([{ name: 'Ibuprofen 200', locationId: 'bathroom' }])
  })

  test('a large photo, scaled down', async () => {
    await importInto(
      phone,
      aBackup({ medicines: [medicine] }, { [medicine.id]: picture('box', 4000, 3000) }),
    )
    expect(phone.photoOf(phone.medicines()[0])).toMatchObject({ width: 1600, height: 1200 })
  })

  test('200 photos of 60 MB, one at a time and with progress', async () => {
    const medicines = Array.from({ length: 200 }, () => aMedicine())
    const zip = aBackup(
      { medicines },
      Object.fromEntries(medicines.map(({ id }) => [id, picture(id).padEnd(0.3 * MEGABYTE)])),
    )
    const extract = jest.spyOn(phone.services.archive, 'extract')
    const steps = []

    const onProgress = fraction =>
      steps.push([extract.mock.calls.length - 1, Math.round(fraction * 201)])
    expect(await importInto(phone, zip, { onProgress })).toMatchObject({
      imported: 200,
      skippedPhotos: 0,
    })
    expect(steps).toEqual(medicines.map((_, index) => [index + 1, index + 1]))
  })

  test.each([
    ["won't unpack", () => sound.with(Buffer.from(sound).indexOf('box'), 0x66)],
    ["won't decode", () => zipOf({ 'manifest.json': manifest, [photoName]: 'text' })],
    ['is past 20 MB', () => declareSize(photoName, 20 * MEGABYTE + 1) && sound],
  ])('without a photo that %s, and counts it', async (_, zip) => {
    expect(await importInto(phone, zip())).toMatchObject({ imported: 1, skippedPhotos: 1 })
    expect([phone.medicines(), phone.disk.contents.size]).toEqual([[medicine], 0])
  })
})

describe('refuses, and changes nothing for,', () => {
  test.each([
    ['not a zip file', Uint8Array.from(Buffer.from('hello'))],
    ['cut short', sound.slice(0, -40)],
    ['no manifest.json', zipOf({ 'readme.txt': '' })],
    ['more than one', zipOf({ 'a/manifest.json': manifest, 'b/manifest.json': manifest })],
    ['not readable JSON', zipOf({ 'manifest.json': '{' })],
    [
      'not UTF-8',
      zipOf({ 'manifest.json': Buffer.from(manifest.replace('Aspirin', 'Éosine'), 'latin1') }),
    ],
    ['format is not', zipOf({ 'manifest.json': '{}' })],
    ['version 2', aBackup({ version: 2 })],
    ['same id', aBackup({ medicines: [medicine, medicine] })],
    ['medicines #1, id: It is not a UUID', aBackup({ medicines: [{ ...medicine, id: '../x' }] })],
    [
      'expiryDate: "2027-02-31" is not a date',
      aBackup({ medicines: [{ ...medicine, expiryDate: '2027-02-31' }] }),
    ],
    ['reminders: It is missing', aBackup({ reminders: undefined })],
  ])('%s', (cause, zip) => expectRefusal(zip, new RegExp(`^Not a valid backup\n.*${cause}`)))

  test('more than 20,000 medicines', () =>
    expectRefusal(aBackup({ medicines: Array(20_001).fill({}) }), '20,000 medicines'))

  test('a manifest past 64 MB, without unpacking it', async () => {
    const extract = declareSize('manifest.json', 64 * MEGABYTE + 1)
    await expectRefusal(sound, '64 MB')
    expect(extract).not.toHaveBeenCalled()
  })

  test('too little free space, before any photo is unpacked', async () => {
    const extract = declareSize(photoName, 10 * MEGABYTE)
    phone.disk.freeSpace = async () => 5 * MEGABYTE
    await expectRefusal(sound, 'Not enough free space')
    expect(extract.mock.calls.map(([, name]) => name)).toEqual(['manifest.json'])
  })
})

test('a damaged archive is refused whole, or its records arrive unaltered', () =>
  holds(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.noBias(fc.nat(sound.length - 1)), fc.nat(255)), {
        minLength: 1,
        maxLength: 3,
      }),
      async damage => {
        const before = everything()
        const zip = damage.reduce((bytes, [index, byte]) => bytes.with(index, byte), sound)
        await importInto(phone, zip).then(
          () =>
            expect(phone.medicines().map(row => ({ ...row, photoPath: null }))).toEqual([medicine]),
          error => expect([error, everything()]).toEqual([expect.any(Refusal), before]),
        )
      },
    ),
    300,
  ))

test('a manifest with any value anywhere is refused with a cause, or is valid throughout', () => {
  const whole = aManifest({
    medicines: [aMedicine({ id: idOf(1) })],
    locations: [{ id: '1', name: 'Hall' }],
    reminders: [aReminder()],
    settings: { warningDays: 5, lastExportAt: null },
  })
  const pathsIn = value =>
    Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, inner]) => [
      [key],
      ...pathsIn(inner).map(path => [key, ...path]),
    ])
  const nearMisses = fc.constantFrom(
    '2027-13',
    '2027-02-30',
    '0000-01-01',
    '2027-01-01T25:00Z',
    '',
    -1,
    1e9,
    0.001,
  )

  holds(
    fc.property(
      fc.constantFrom(...pathsIn(whole)),
      fc.oneof(fc.jsonValue(), nearMisses),
      (path, value) => {
        let parsed
        try {
          parsed = parseManifest(JSON.stringify(set(structuredClone(whole), path, value)))
        } catch (error) {
          return error instanceof Refusal && /\n./.test(error.message)
        }
        expect(v.parse(v.array(medicineSchema), parsed.medicines)).toEqual(parsed.medicines)
        expect(parseManifest(JSON.stringify(parsed))).toEqual(parsed)
      },
    ),
    1000,
  )
})
