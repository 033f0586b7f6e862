import fc from 'fast-check'
import * as v from 'valibot'
import { medicineSchema } from '@/entities/medicine'
import { MEGABYTE } from '@/shared/files'
import { Refusal } from '@/shared/lib'
import { zipOf } from '../support/backups'
import { holds, textOf } from '../support/property'
import { importSheet } from '../support/sheets'

const CLEAN =
  'Name,Quantity,Expiration date,Location,Notes\nÉosine,2,2028-01,Hall,"One\ntwo"\nZinc,5,,,\n'

test.each([
  ['a clean file', CLEAN],
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a BOM and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['empty rows', `\n\n${CLEAN.replace('Zinc', ',,,,\n\nZinc')},,,,\n`],
  ['a title', `Medicines, January\n\n${CLEAN.replaceAll(',', ';')}`],
  ['a padded title', `Medicines,,,,\n,,,,\n${CLEAN}`],
  ["Excel's sep line", `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['repeated headings', CLEAN.replace('Zinc', `${CLEAN.split('\n')[0]}\nZinc`)],
  ['other headings', CLEAN.replace(/.*/, 'MEDICINE,Qty, Exp. date ,Where,Comments')],
  ['yet other headings', CLEAN.replace(/.*/, 'drug_name,Amount,Use by (MM/YY),Place,Note')],
])('%s gives the same medicines', async (_, text) => {
  expect((await importSheet(text)).entries).toMatchObject([
    { name: 'Éosine', quantity: '2', expiry: 'January 2028', location: 'Hall', notes: 'One\ntwo' },
    { name: 'Zinc', quantity: '5', expiry: '', location: '', notes: '' },
  ])
})

test('a sheet in another language works once its columns are chosen', async () => {
  const text = 'Hausapotheke\nArznei;Menge;Haltbar bis\nSaft;2,5;03.2028\nGel;1,5;'
  const { entries } = await importSheet(text, { roles: ['name', 'quantity', 'expiry'] })
  expect(entries).toMatchObject([
    { name: 'Saft', quantity: '2.5', expiry: 'March 2028' },
    { name: 'Gel' },
  ])
})

test.each([
  'Medicines\nName\nAspirin\nZinc',
  'Name\nAspirin\nDoliprane, comprimé\nZinc',
  'Name,Qty\nAspirin,2\nZinc,3\nName,Qty,Expiry\nOther,4,03/2028',
  'Item,Name\n1,Aspirin\n2,Zinc',
  'Name,Medication\nMum,Aspirin\nDad,Zinc',
])('the names are found in %j', async text => {
  expect((await importSheet(text)).entries.map(({ name }) => name)).toEqual(['Aspirin', 'Zinc'])
})

test('a sheet without headings keeps its first row', async () => {
  const { entries } = await importSheet('Aspirin,20\nZinc,5', { roles: ['name', 'quantity'] })
  expect(entries.map(({ name }) => name)).toEqual(['Aspirin', 'Zinc'])
})

test("each row that can't be read is named by its line and cause, and the rest import", async () => {
  const lines = [
    'Name,Qty,Expiry,Rx,Notes',
    'Good,,,,"two\nlines"',
    '',
    ',5',
    'A,"1,000"',
    'B,,13/27',
    'C,2,5,,,',
    'D,2,5,2028-01,no,shifted',
    'E'.repeat(101),
    'Total,128',
  ]
  const { entries, unreadable } = await importSheet(lines.join('\n'))
  expect(entries).toHaveLength(1)
  expect(unreadable.map(({ line, cause }) => `${line}: ${cause}`)).toEqual([
    '5: Name is required',
    expect.stringContaining('6: 1,000 could mean 1000 or 1'),
    '7: Expiration date "13/27": There is no month 13',
    '8: It has more cells than there are headings',
    '9: It has more cells than there are headings',
    '10: Name can have at most 100 characters',
    expect.stringContaining('11: "Total" looks like a total'),
  ])
})

test.each([
  ['cabinet.xlsx', zipOf({ 'xl/workbook.xml': '' }), /\.xlsx.*\n.*"CSV UTF-8"/],
  ['renamed.csv', zipOf({ 'xl/workbook.xml': '' }), /not UTF-8.*\n.*"CSV UTF-8"/],
  ['windows.csv', Buffer.from(CLEAN, 'latin1'), /not UTF-8.*\n.*"CSV UTF-8"/],
  ['unicode.csv', Buffer.from('Name\nZinc', 'utf16le'), /not UTF-8/],
  ['large.csv', Buffer.alloc(10 * MEGABYTE + 1, 'a'), /10 MB/],
  ['long.csv', `Name\n${'Zinc\n'.repeat(30_000)}`, /20,000 medicines/],
  ['quote.csv', 'Name,Notes\nZinc,"open\nAspirin,', /quotation mark on line 2/],
  ['empty.csv', '\n,,\n', /empty/],
])('%s is refused with its cause', async (name, content, message) => {
  await expect(importSheet(content, { name })).rejects.toThrow(message)
})

test('in any file, each row becomes a valid medicine or is reported', () => {
  const pieces = [
    ...',,,,;\t\n\n\r"\' -=',
    'Zinc',
    '2,5',
    '500 mg',
    '03/04/2027',
    '25/12/27',
    'yes',
    'Name',
  ]
  return holds(
    fc.asyncProperty(
      fc.constantFrom('', 'Name,Qty,Expiry,Rx\n'),
      textOf(pieces, 40),
      (headings, body) =>
        importSheet(headings + body).then(
          ({ phone, sheet, unreadable }) => {
            expect(phone.medicines().length + unreadable.length).toBe(sheet.rows.length)
            expect(v.parse(v.array(medicineSchema), phone.medicines())).toEqual(phone.medicines())
          },
          error => expect(error).toBeInstanceOf(Refusal),
        ),
    ),
    500,
  )
})
