import fc from 'fast-check'
import Papa from 'papaparse'
import { toCsv } from '@/features/spreadsheet/model/toCsv'
import { launchPhone } from '../support/phone'
import { anyEntry, holds } from '../support/property'
import { entriesOn, importSheet } from '../support/sheets'

const inAnyOrder = entries => entries.map(entry => JSON.stringify(entry)).sort()

test.each(['=1+1', '+49 30', '-', '@home', "'=quoted"])(
  '%s is text in the sheet, and comes back unchanged',
  async text => {
    const phone = await launchPhone()
    await phone.save({ name: text, notes: `${text}\nmore` })
    const csv = toCsv(phone.cabinet)

    expect(csv.startsWith('\ufeffName,Type,')).toBe(true)
    expect(Papa.parse(csv, { header: true }).data).toMatchObject([
      { Name: `'${text}`, Notes: `'${text}\nmore` },
    ])
    expect((await importSheet(csv)).entries).toEqual(entriesOn(phone))
  },
)

test('export then import returns the same fields, and adds nothing to the same cabinet', () =>
  holds(
    fc.asyncProperty(fc.array(anyEntry, { minLength: 1, maxLength: 5 }), async entries => {
      const phone = await launchPhone()
      for (const entry of entries) {
        await phone.save(entry)
      }
      const csv = toCsv(phone.cabinet)
      expect(inAnyOrder((await importSheet(csv)).entries)).toEqual(inAnyOrder(entriesOn(phone)))
      expect((await importSheet(csv, { phone })).added).toEqual([])
    }),
    200,
  ))

describe('pairing rows with records', () => {
  const HEADINGS = 'Name,Qty,Where,Type\n'

  test.each([
    ['Zinc,5,Hall', 'Zinc,5,HALL\nZinc,5,Hall', [3]],
    ['Zinc,5,Hall', 'Zinc', []],
    ['Zinc,5,Hall', 'Zinc,6,Hall', [2]],
    ['Zinc,5,Hall', 'Zinc\nZinc,5,Hall', [2]],
    ['Zinc,5,Car\nZinc,5,Hall', 'Zinc,5\nZinc,,Hall', []],
  ])('with %j held, %j adds lines %j', async (held, rows, lines) => {
    const { phone } = await importSheet(HEADINGS + held)
    expect((await importSheet(HEADINGS + rows, { phone })).added.map(({ line }) => line)).toEqual(
      lines,
    )
  })

  test('importing any sheet twice adds nothing the second time', () => {
    const row = fc.tuple(
      fc.constant('Zinc'),
      ...[
        ['1', '2'],
        ['Hall', 'Car'],
        ['other', 'syrup'],
      ].map(cells => fc.constantFrom('', ...cells)),
    )
    const sheet = fc
      .array(row, { minLength: 1, maxLength: 8 })
      .map(rows => HEADINGS + rows.join('\n'))
    return holds(
      fc.asyncProperty(sheet, sheet, async (held, text) => {
        const { phone } = await importSheet(held)
        const { readable, entries } = await importSheet(text, { phone })
        expect(entries.length).toBeGreaterThanOrEqual(readable.length)
        expect((await importSheet(text, { phone })).added).toEqual([])
      }),
      300,
    )
  })
})
