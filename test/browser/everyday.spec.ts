import { expect, test } from './support/app'

test('left open over midnight, the list moves to the new day', async ({ app, page }) => {
  await app.start()
  await app.add({ name: 'Aspirin', expiry: '2027-01-07' })
  await app.see('1 expiring soon')
  await page.clock.fastForward('12:01:00')
  await app.see('1 expired')
})

test('the list keeps its place behind Detail', async ({ app, page }) => {
  await app.startWithSample()
  await page.mouse.move(200, 600)
  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(app.row('Blister plasters')).toBeInViewport({ timeout: 500 })
  }).toPass()
  await app.row('Blister plasters').click()
  await app.tap('Back')
  await expect(app.row('Blister plasters')).toBeInViewport()
})

test('a sheet closes on a tap outside it, and on a pull down', async ({ app, page }) => {
  await app.startWithSample()
  await app.tap(/^Sort/)
  await page.getByRole('dialog').click({ position: { x: 200, y: 150 } })
  await expect(page.locator('[aria-modal]')).toBeHidden()

  await app.tap(/^Sort/)
  await app.control('Name', 'radio').hover()
  const { y } = await app.control('Sort', 'heading').boundingBox()
  await app.drag({ x: 195, y: y - 14 }, 0, 180)
  await expect(page.locator('[aria-modal]')).toBeHidden()
})

test('a new phone restores a backup from the empty list', async ({ app }) => {
  await app.startWithSample()
  await app.goTo('Settings')
  const { name, bytes } = await app.download(/^Export backup/)
  await app.eraseAll()
  await app.goTo('Medicines')
  await app.chooseFile('Restore a backup', name, bytes)
  await app.see('Adds 12, updates 0, removes 0')
  await app.tap('Merge')
  await app.tap('Done')
  await app.see('12 medicines')
})

test('a sheet in another language imports once its columns are chosen', async ({ app }) => {
  await app.start()
  await app.goTo('Settings')
  await app.chooseFile(/^Import spreadsheet/, 'schrank.csv', 'Arznei;Menge\nHustensaft;100 ml')
  await app.see('Choose the column that holds the name')
  await app.select('Arznei', 'Name')
  await app.select('Menge', 'Quantity')
  await app.tap('Import')
  await app.tap('Done')
  await app.goTo('Medicines')
  await expect(app.rows()).toHaveAccessibleName('Hustensaft, Other, 100 ml')
})

test('the official guide opens as a page', async ({ app, page }) => {
  await app.start()
  await app.goTo('Settings')
  const opening = page.waitForEvent('popup')
  await app.tap(/^Official guide/)
  await expect((await opening).getByRole('heading', { level: 1 })).toHaveText('Medlar user guide')
})
