import { expect, test } from './support/app'

test('a swipe deletes a custom reminder, and opens nothing', async ({ app }) => {
  await app.startWithSample()
  await app.goTo('Reminders')
  const card = app.control(/Custom: Order the next one/)
  const { x, y, width } = await card.boundingBox()
  await app.drag({ x: x + width - 20, y: y + 30 }, -200, 0)
  await expect(card).toBeHidden()
  await expect(app.control(/^Salbutamol inhaler, Expiry warning/)).toBeVisible()
})

test.describe('in a wide window, with the panel', () => {
  test.use({ viewport: { width: 1200, height: 900 } })

  test.beforeEach(async ({ app, page }) => {
    await app.open()
    await page.getByRole('button', { name: 'Load sample cabinet' }).click()
    await app.goTo('Reminders')
  })

  test('a fired reminder leaves the list, and a tap on it opens its medicine', async ({
    app,
    page,
  }) => {
    const notification = page.getByRole('listitem').filter({ hasText: 'Order the next one' })
    await notification.getByRole('button', { name: 'Fire' }).click()
    await expect(app.control(/Custom: Order the next one/)).toBeHidden()
    await notification.getByRole('button', { name: 'Tap' }).click()
    await expect(app.control('Salbutamol inhaler', 'heading')).toBeVisible()
  })

  test('a refusal shows the banner, which leads to the settings', async ({ app, page }) => {
    await page.getByRole('combobox').selectOption('denied')
    await app.tap('Open settings')
    await app.see("The phone's settings")
    await page.getByRole('combobox').selectOption('granted')
    await expect(app.control('Open settings')).toBeHidden()
  })

  test('Reset gives a fresh install', async ({ app, page }) => {
    await page.getByRole('button', { name: 'Reset' }).click()
    await app.tap('I understand')
    await app.see('No medicines yet')
  })
})
