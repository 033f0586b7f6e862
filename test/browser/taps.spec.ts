import { expect, test } from './support/app'

/** Counts the presses that really reach the page. Typing, the return key included, is free. */
const tapsFor = async (page, job) => {
  await page.evaluate(() => {
    window.taps = 0
    addEventListener('pointerdown', () => window.taps++, true)
  })
  await job()
  return page.evaluate(() => window.taps)
}

const importSheet = async (app, rows) => {
  await app.goTo('Settings')
  await app.chooseFile(
    /^Import spreadsheet/,
    'cabinet.csv',
    ['Medicine;Use by;Where', ...rows].join('\r\n'),
  )
  await app.tap('Import')
  await app.see(`${rows.length} imported`)
  await app.tap('Done')
  await app.goTo('Medicines')
}

const rowsOf = (count, expiry) =>
  Array.from({ length: count }, (_, n) => `Pack ${n};${expiry};Shelf ${n % 4}`)

test('ten mixed packs take at most 6 taps each', async ({ app, page }) => {
  const packs = [
    ['Aspirin', '03/28', '20', null, 'Bathroom'],
    ['Cough syrup', 'EXP MAR 2028', '150', 'Syrup'],
    ['Eye drops', '15.03.2028', '7,5', 'Drops', 'Fridge'],
    ['Insulin', '0628', '5', 'Injection'],
    ['Zinc', '2029-01', '60', null, 'Kitchen'],
    ['Fish oil', 'Mar-28', '90', 'Capsule'],
    ['Arnica', '11.2027', '30', 'Cream'],
    ['Saline', '', '20', 'Spray', 'Travel bag'],
    ['Plasters', '', '12', 'Patch'],
    ['Loratadine', '15 Mar 2029', '10'],
  ]
  await app.start()
  const taps = await tapsFor(page, async () => {
    await app.tap('Add')
    for (const [name, expiry, quantity, type, location] of packs) {
      await expect(app.control('Name', 'textbox')).toBeFocused()
      await page.keyboard.type(`${name}\n${expiry}\n${quantity}`, { delay: 20 })
      await app.fillIn({ type, location })
      await app.tap('Save and add another')
      await app.see(`Saved ${name}`)
    }
    await app.tap('Cancel')
  })
  expect(taps).toBeLessThanOrEqual(60)
  await app.see('10 medicines')
  await app.see('Syrup · Bathroom · 150 ml')
  await app.see('Drops · Fridge · 7.5 ml')
})

test('15 expired packs are cleared in 5', async ({ app, page }) => {
  await app.start()
  await importSheet(app, [...rowsOf(15, '2026-11'), ...rowsOf(2, '2028-11')])
  const taps = await tapsFor(page, async () => {
    for (const control of ['15 expired', 'Select', 'Select all', 'Delete', 'Delete']) {
      await app.tap(control)
    }
  })
  expect(taps).toBeLessThanOrEqual(5)
  await app.tap('Clear filters')
  await expect(app.rows()).toHaveCount(2)
})

test('a second pack takes at most 4 from Detail', async ({ app, page }) => {
  await app.startWithSample()
  await app.row('Cetirizine 10 mg').click()
  const taps = await tapsFor(page, async () => {
    await app.tap('Add another pack')
    await expect(app.control('Expiration date', 'textbox')).toBeFocused()
    await page.keyboard.type('06/29\n30', { delay: 20 })
    await app.tap('Save')
  })
  expect(taps).toBeLessThanOrEqual(4)
  await app.see('June 2029')
  await app.see('30 pieces')
  await app.see('26 January 2027 · 14 pieces')
})

test('the list to rebuy takes 1, and can be shared', async ({ app, page }) => {
  await app.startWithSample()
  expect(await tapsFor(page, () => app.tap('2 to rebuy'))).toBe(1)
  await expect(app.rows()).toHaveText([/^Paracetamol/, /^Saline/])

  await app.tap('Share list')
  expect(await page.evaluate(() => window.preview.switches.getState().handedOver)).toEqual([
    'To rebuy\n• Paracetamol 500 mg (4 pieces left)\n• Saline nasal spray (none left)',
  ])
})

test('a 60-row sheet comes in within 7, and its export adds nothing', async ({ app, page }) => {
  await app.start()
  expect(await tapsFor(page, () => importSheet(app, rowsOf(60, 'Jan-2028')))).toBeLessThanOrEqual(7)
  await app.see('60 medicines')

  await app.goTo('Settings')
  const { name, bytes } = await app.download(/^Export spreadsheet/)
  await app.chooseFile(/^Import spreadsheet/, name, bytes)
  await app.see('60 skipped: already in the cabinet.')
  await expect(app.control('Import')).toBeDisabled()
})
