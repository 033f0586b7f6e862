import { fireEvent, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { picture } from '../support/phone'
import { FULL_ENTRY } from '../support/records'
import { control, field, openApp, settled, tap, type } from '../support/renderApp'

const openEditorOn = async medicine => {
  const phone = await openApp([medicine])
  await tap(/, (Tablet|Drops),/)
  await tap('Edit')
  return phone
}

const takePhoto = async (phone, shows) => {
  const path = await phone.disk.writeTemporary(Buffer.from(picture(shows)))
  phone.services.photoSource.pick.mockResolvedValue({ outcome: 'picked', path })
  await tap('Take photo')
  await tap('Use photo')
}

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a day picked in %s stays that day',
  async zone => {
    setTimeZone(zone)
    const phone = await openEditorOn({})
    await tap('Pick expiration date')
    await tap('Exact day', 'radio')
    await settled(() =>
      screen.UNSAFE_getByType('DatePicker').props.onChange(new Date(2027, 9, 2, 20)),
    )
    for (const step of ['Use 2 October 2027', 'Save', 'Edit', 'Save']) {
      await tap(step)
    }
    expect(await phone.stored()).toMatchObject([
      { expiryDate: '2027-10-02', expiryMonthOnly: false },
    ])
    expect(screen.getByText('2 October 2027')).toBeVisible()
  },
)

test('a typed date is echoed in words, and a past one warns but saves', async () => {
  const phone = await openEditorOn({})
  await type('Expiration date', '0326')
  expect(screen.getByText('March 2026')).toBeVisible()
  expect(screen.getByText('Already expired')).toBeVisible()
  await tap('Save')
  expect(await phone.stored()).toMatchObject([{ expiryDate: '2026-03-01', expiryMonthOnly: true }])
})

test('saving without edits changes no field', async () => {
  const phone = await openEditorOn({ ...FULL_ENTRY, photo: 'box' })
  const [before] = await phone.stored()
  await tap('Save')
  expect(await phone.stored()).toEqual([{ ...before, updatedAt: expect.any(String) }])
  expect(control('Edit')).toBeVisible()
})

test('a double tap on Save makes one record', async () => {
  const phone = await openApp()
  await tap('Add')
  await type('Name', 'Zinc')
  await settled(() => [1, 2].forEach(() => fireEvent.press(control('Save'))))
  expect(await phone.stored()).toMatchObject([{ name: 'Zinc', quantity: 1 }])
})

test('a failed write says so and keeps the form', async () => {
  const phone = await openEditorOn({})
  await type('Name', 'Zinc')
  phone.failNextDatabaseWrite()
  await tap('Save')
  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save")

  await tap('Save')
  expect(await phone.stored()).toMatchObject([{ name: 'Zinc' }])
})

test("Cancel and Android's back button ask first, but only after a change", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener')
  await openEditorOn({})
  await tap('Cancel')
  await tap('Edit')
  await type('Notes', 'Half typed')

  await settled(() => listen.mock.calls.at(-1)[1]())
  await tap('Keep editing')
  expect(field('Notes')).toHaveDisplayValue('Half typed')

  await tap('Cancel')
  await tap('Discard')
  expect(screen.queryByLabelText('Notes')).toBeNull()
})

test('the type presets the unit until the user picks one', async () => {
  await openApp()
  await tap('Add')
  const choose = async (picker, option) => {
    await tap(picker)
    await tap(option, 'radio')
  }
  await choose(/^Type/, 'Syrup')
  await choose('Unit: ml', 'doses')
  await choose(/^Type/, 'Cream')
  expect(control('Unit: doses')).toBeVisible()
})

describe('a second pack gets what describes the product and nothing of the old pack', () => {
  const { name, type: kind, unit, purpose, requiresPrescription, prescriptionNote } = FULL_ENTRY
  const secondPack = {
    ...{ name, type: kind, unit, purpose, requiresPrescription, prescriptionNote, lowMark: 2.5 },
    ...{ quantity: 1, expiryDate: null, openedDate: null, daysAfterOpening: null },
    ...{ notes: '', fromFriend: false, friendLabel: '' },
  }

  test('from a suggested name', async () => {
    const phone = await openApp([FULL_ENTRY])
    await tap('Add medicine')
    await type('Name', 'eos')
    await tap(`Fill in ${name}`)
    await tap('Save')
    expect((await phone.stored())[1]).toMatchObject({ ...secondPack, locationId: null })
  })

  test('from Detail, with the location and its own copy of the photo', async () => {
    const phone = await openApp([{ ...FULL_ENTRY, photo: 'box' }])
    for (const step of [/, Drops,/, 'Add another pack', 'Save']) {
      await tap(step)
    }
    const [first, second] = await phone.stored()
    expect(second).toMatchObject({ ...secondPack, locationId: first.locationId })
    expect([phone.photoOf(second).shows, phone.photoFiles().length]).toEqual(['box', 4])
    expect(screen.getByText('30 June 2027 · 12.75 ml')).toBeVisible()
  })
})

test("a suggested name leaves the user's own words", async () => {
  await openApp([FULL_ENTRY])
  await tap('Add medicine')
  await type('Purpose', 'Mine')
  await settled(() => fireEvent(field('Purpose'), 'blur'))
  await type('Name', 'eos')
  await tap(/^Fill in/)
  expect(field('Purpose')).toHaveDisplayValue('Mine')
})

describe('the photo', () => {
  test.each([
    ['replaced', phone => takePhoto(phone, 'new')],
    ['removed', () => tap('Remove photo')],
  ])('is intact, with no new file, when %s and then discarded', async (_, act) => {
    const phone = await openEditorOn({ photo: 'old' })
    const files = [...phone.disk.contents.keys()]
    await act(phone)
    await tap('Cancel')
    await tap('Discard')
    await settled()
    expect([...phone.disk.contents.keys()]).toEqual(files)
  })

  test('of a denied source explains, and the other source still works', async () => {
    const { services } = await openEditorOn({})
    services.photoSource.pick.mockResolvedValue({ outcome: 'denied' })
    await tap('Take photo')
    expect(screen.getByText(/isn't allowed to use the camera/)).toBeVisible()

    await tap('Open settings')
    await tap('Choose from gallery')
    expect(services.links.openSettings).toHaveBeenCalled()
    expect(services.photoSource.pick).toHaveBeenLastCalledWith('gallery')
  })
})
