import sharp from 'sharp'
import { expect, test } from './support/app'
import { quarters } from './support/pictures'

const RED = 'rgb(198, 40, 40)'

test.beforeEach(({ app }) => app.start())

test('1. Empty start', async ({ app }) => {
  await app.see('No medicines yet')
  await app.goTo('Reminders')
  await app.see('No reminders')
})

test('2. Add a medicine', async ({ app, page }) => {
  await app.tap('Add')
  await app.fillIn({ name: 'Ibuprofen 200', type: 'Tablet', quantity: '20', location: 'Bathroom' })
  await app.tap('Pick expiration date')
  await app.tap('March 2027', 'radio')
  await app.tap('Save')
  await app.see('83 days left')
  await app.tap('Back')
  await expect(app.rows()).toHaveText(['Ibuprofen 200Tablet · Bathroom · 20 pieces'])

  await page.reload()
  await expect(app.rows()).toHaveAccessibleName('Ibuprofen 200, Tablet, Bathroom, 20 pieces')
})

test('3. Required name', async ({ app, page }) => {
  await app.tap('Add')
  await app.tap('Save')
  await expect(page.getByRole('alert')).toHaveText('Name is required')
  await page.reload()
  await app.see('No medicines yet')
})

test('4. Expired filter and badge', async ({ app }) => {
  await app.add({ name: 'Yesterday', expiry: '2027-01-06' })
  await app.add({ name: 'Today', expiry: '2027-01-07' })
  await app.tap('Expired', 'radio')
  await expect(app.rows()).toHaveText([/^Yesterday/])
  await expect(app.rows().getByText('Expired')).toHaveCSS('color', RED)
})

test('5. Instant search', async ({ app }) => {
  await app.add({ name: 'Aspirin' })
  await app.add({ name: 'Syrup', notes: 'kids' })
  await app.add({ name: 'Zinc' })
  await app.control('Search', 'textbox').pressSequentially('KID')
  await expect(app.rows()).toHaveText([/^Syrup/])
})

test('6. Friends filter', async ({ app }) => {
  await app.add({ name: 'Aspirin' })
  await app.add({ name: 'Gift', fromFriend: true })
  await app.add({ name: 'Zinc' })
  await app.tap('From friends', 'radio')
  await expect(app.rows()).toHaveText([/^Gift/])
})

test('7. Photo', async ({ app }) => {
  await app.tap('Add')
  await app.fillIn({ name: 'Aspirin' })
  await app.chooseFile('Choose from gallery', 'pack.png', await quarters(600, 400).png().toBuffer())
  await app.tap('Use photo')
  await app.tap('Save')
  await app.tap('Back')
  await expect(app.row('Aspirin').locator('img')).toHaveJSProperty('naturalWidth', 192)
  const [photo] = await app.storedPhotos()
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 400, height: 400 })

  await app.row('Aspirin').click()
  await app.tap('Delete')
  await app.tap('Delete')
  await app.see('No medicines yet')
  await expect.poll(app.files).toEqual([])
})

test('8. Quantity floor', async ({ app }) => {
  await app.add({ name: 'Aspirin', quantity: '1' })
  await app.row('Aspirin').click()
  await app.tap('Decrease quantity')
  await app.tap('Decrease quantity')
  await app.see('0 pieces')
  await app.see('Empty')
})

test('9. Expiry reminder', async ({ app, page }) => {
  await app.add({ name: 'Aspirin', expiry: '2027-03-08' })
  await app.goTo('Reminders')
  await app.tap('Aspirin, Expiry warning, 6 February 2027 at 09:00')
  await app.tap('Delete')
  await app.tap('Delete')
  await app.see('No reminders')
  await expect.poll(() => page.evaluate(() => window.preview.notifier.pending())).toEqual([])
})

test('10. Backup round trip', async ({ app }) => {
  for (const name of ['Aspirin', 'Syrup', 'Zinc']) {
    await app.add({ name, photo: true })
  }
  const photos = await app.storedPhotos()
  await app.goTo('Settings')
  const { name, bytes } = await app.download(/^Export backup/)
  expect(name).toBe('medicines-backup-20270107.zip')
  await app.eraseAll()
  expect(await app.files()).toEqual([])

  await app.chooseFile(/^Import backup/, name, bytes)
  await app.see('3 medicines, 3 photos, 0 locations, 0 reminders')
  await app.tap('Replace all')
  await app.see('3 imported')
  await app.tap('Done')
  await app.goTo('Medicines')
  await expect(app.rows().locator('img')).toHaveCount(3)
  expect(await app.storedPhotos()).toEqual(photos)
  await expect.poll(app.files).toHaveLength(6)
})

test('11. Bad backup', async ({ app, page }) => {
  await app.add({ name: 'Aspirin' })
  await app.goTo('Settings')
  await app.chooseFile(/^Import backup/, 'random.txt', 'Milk, eggs, plasters')
  await app.see('Not a valid backup')
  await page.reload()
  await expect(app.rows()).toHaveText([/^Aspirin/])
})

test('12. No network', async ({ app, context }) => {
  const requests = []
  context.on(
    'request',
    request => /^(blob|data):/.test(request.url()) || requests.push(request.url()),
  )
  await context.setOffline(true)

  await app.add({ name: 'Aspirin', expiry: '03/28', photo: true })
  await app.row('Aspirin').click()
  await app.tap('Edit')
  await app.fillIn({ name: 'Aspirin 100' })
  await app.tap('Save')
  await app.tap('Back')
  await app.type('Search', '100')
  await expect(app.rows()).toHaveText([/^Aspirin 100/])
  await app.goTo('Settings')
  await app.download(/^Export backup/)
  await app.see('Backup exported')
  expect(requests).toEqual([])
})
