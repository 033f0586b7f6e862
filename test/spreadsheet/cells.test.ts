import { importSheet } from '../support/sheets'

const sheetOf = (heading, cells) =>
  [`Name;${heading}`, ...cells.map((cell, n) => `Pack ${n};${cell}`)].join('\n')

test.each([
  ['Expiry', 'Jan-2028', { expiry: 'January 2028' }],
  ['Expiry', '03-2027', { expiry: 'March 2027' }],
  ['Expiry', '2027-03-15', { expiry: '15 March 2027' }],
  ...['N/A', '-', ''].map(cell => [
    'Expiry',
    cell,
    { expiry: '', type: 'other', quantity: '1', unit: 'pieces' },
  ]),
  ['Qty', '2,5', { quantity: '2.5' }],
  ['Qty', '0', { quantity: '0' }],
  ['Qty', '100 ml', { quantity: '100', unit: 'ml' }],
  ['Qty', '7,5G', { quantity: '7.5', unit: 'g' }],
  ['Qty;Unit', '3;Doses', { quantity: '3', unit: 'doses' }],
  ['Form', 'Tablets', { type: 'tablet' }],
  ['Form', 'PATCHES', { type: 'patch' }],
  ...['yes', 'Y', 'x', 'TRUE'].map(cell => ['Rx', cell, { requiresPrescription: true }]),
  ['Rx', 'FALSE', { requiresPrescription: false }],
])('%s "%s" is %j', async (heading, cell, fields) => {
  const { entries, added } = await importSheet(sheetOf(heading, [cell]))
  expect(entries).toMatchObject([{ ...fields, notes: '' }])
  expect(added[0].flags).toEqual([])
})

test.each([
  ['Qty', '2 bottles', { quantity: '2', notes: 'Quantity: 2 bottles' }],
  ['Qty', '500 mg', { quantity: '1', notes: 'Quantity: 500 mg' }],
  ['Qty', '500 мг', { quantity: '1', notes: 'Quantity: 500 мг' }],
  ['Qty', '5 mg/ml', { quantity: '1', notes: 'Quantity: 5 mg/ml' }],
  ['Qty;Unit', '500;mg', { quantity: '1', notes: 'Quantity: 500 mg' }],
  ['Qty', '20 (2 strips)', { quantity: '20', notes: 'Quantity: 20 (2 strips)' }],
  ['Rx', 'ask', { requiresPrescription: false, notes: 'Rx: ask' }],
  ['Type', 'Ointment', { type: 'other', notes: 'Type: Ointment' }],
])('%s "%s" is flagged and kept in the notes', async (heading, cell, fields) => {
  const { entries, added } = await importSheet(sheetOf(heading, [cell]))
  expect(entries).toMatchObject([{ ...fields, unit: 'pieces' }])
  expect(added[0].flags).toEqual([fields.notes])
})

test('a column that feeds no field goes into the notes', async () => {
  const { entries } = await importSheet(sheetOf('Amount (mg);Notes;', ['500;Mine;loose']))
  expect(entries).toMatchObject([
    { quantity: '1', notes: 'Mine\nAmount (mg): 500\nColumn 4: loose' },
  ])
})

test('a mistyped date is no clue to the others', async () => {
  const cells = ['15/03/28', '31/04/27', '30/06/26']
  const { entries, unreadable } = await importSheet(sheetOf('Expiry', cells), { dateOrder: 'dmy' })
  expect(entries.map(({ expiry }) => expiry)).toEqual(['15 March 2028', '30 June 2026'])
  expect(unreadable[0].cause).toContain('April 2027 has no day 31')
})

describe('03/04/2027', () => {
  const datesWith = (others, choices?) =>
    importSheet(sheetOf('Expiry', ['03/04/2027', ...others]), choices)

  test.each([
    ['25/12/2027', '3 April 2027'],
    ['12/25/2027', '4 March 2027'],
  ])('beside %s is %s', async (clue, expiry) => {
    const { entries, dateQuestion } = await datesWith([clue])
    expect([entries[0].expiry, dateQuestion]).toEqual([expiry, undefined])
  })

  test.each([[[]], [['2027-12-25', '25 Dec 2027']], [['25/12/2027', '12/25/2027']]])(
    'beside %j is asked about',
    async others => {
      const { entries, dateQuestion } = await datesWith(others)
      expect([entries.length, dateQuestion.cell]).toEqual([others.length, '03/04/2027'])
    },
  )

  test('has one answer for the whole file', async () => {
    const { entries } = await datesWith(['5/6/2027', '2027-01-02'], { dateOrder: 'mdy' })
    expect(entries.map(({ expiry }) => expiry)).toEqual([
      '4 March 2027',
      '6 May 2027',
      '2 January 2027',
    ])
  })
})
