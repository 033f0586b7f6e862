import fc from 'fast-check'
import { quantityLabel, stepQuantity, toDraft } from '@/entities/medicine'
import { deleteLocation, renameLocation } from '@/features/manage-locations/model/changes'
import { launchPhone } from '../support/phone'
import { holds, textOf } from '../support/property'
import { aMedicine, typed } from '../support/records'

describe('quantities', () => {
  test.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    ['.5', 0.5],
    [' 20 ', 20],
    ['0.500', 0.5],
    ['1 000', 1000],
    ['1,000.50', 1000.5],
    ['1.000,50', 1000.5],
    ['-0', 0],
    ['99999', 99999],
  ])('"%s" is %d', (quantity, value) => {
    expect(typed({ quantity }).valid.quantity).toBe(value)
  })

  test.each([
    ['1,000', 'could mean 1000 or 1'],
    ['2.500', 'could mean 2500 or 2.5'],
    ['1e3', 'written in digits'],
    ['0x10', 'written in digits'],
    ['-1', "can't be negative"],
    ['100000', 'at most 99999'],
    ['0.125', 'at most 2 decimals'],
    ['', 'required'],
  ])('"%s" is refused with its cause', (quantity, cause) => {
    expect(typed({ quantity }).errors.quantity).toContain(cause)
  })

  test.each([
    [1.1, -1, 0.1],
    [0.5, -1, 0],
    [0, -1, 0],
    [99998.5, 1, 99999],
  ])('%d stepped by %d is %d', (quantity, step, result) => {
    expect(stepQuantity(quantity, step)).toBe(result)
  })

  test('one of a unit is singular', () => {
    expect([1, 2].map(amount => quantityLabel(amount, 'doses'))).toEqual(['1 dose', '2 doses'])
  })

  test('a quantity is the same after being reopened and saved', () => {
    const resave = quantity => typed(toDraft(aMedicine({ quantity }))).valid.quantity
    expect(resave(1000.5)).toBe(1000.5)
    holds(
      fc.property(fc.nat(9_999_900), hundredths => resave(hundredths / 100) === hundredths / 100),
      500,
    )
  })

  test('any text gives an error, or a number with the digits that were typed', () => {
    const digitsOf = text => text.replace(/\D/g, '').replace(/^0+|0+$/g, '')
    holds(
      fc.property(textOf([..."0159.,- e+'", '000']), quantity => {
        const { valid, errors } = typed({ quantity })
        return valid
          ? digitsOf(String(valid.quantity)) === digitsOf(quantity)
          : errors.quantity.length > 0
      }),
      2000,
    )
  })
})

describe('names', () => {
  test.each([
    ['💊'.repeat(100), undefined],
    [` ${'e\u0301'.repeat(100)} `, undefined],
    ['💊'.repeat(101), 'Name can have at most 100 characters'],
    ['   ', 'Name is required'],
  ])('are counted in code points after trimming (%#)', (name, error) => {
    expect(typed({ name }).errors.name).toBe(error)
  })
})

describe('locations', () => {
  test('are the same in any case, but not without their accents', async () => {
    const phone = await launchPhone()
    for (const location of ['Küche', ' KÜCHE ', 'Ku\u0308che', 'Kuche']) {
      await phone.save({ location })
    }
    expect([...phone.cabinet.locations.values()].map(({ name }) => name)).toEqual([
      'Küche',
      'Kuche',
    ])
  })

  test('can be renamed while in use, but not onto another, and not deleted', async () => {
    const phone = await launchPhone()
    const { locationId } = await phone.save({ location: 'Bath' })
    await phone.save({ location: 'Küche' })

    await phone.apply(renameLocation(locationId, 'BATH'))
    await expect(phone.apply(renameLocation(locationId, 'KÜCHE'))).rejects.toThrow(
      'already a location called Küche',
    )
    await expect(phone.apply(deleteLocation(locationId))).rejects.toThrow('used by 1 medicine')
    expect(phone.cabinet.locations.get(locationId).name).toBe('BATH')
  })
})
