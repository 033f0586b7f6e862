import { readFile } from 'node:fs/promises'
import { test as base, expect } from '@playwright/test'

export { expect }

const NOW = new Date('2027-01-07T12:00:00+01:00')

/** Works the app as a person does: by the roles and names that a screen reader speaks. */
export const drive = page => {
  const app = {
    page,
    /** Looks inside the open dialog or sheet if there is one, since it covers the rest. */
    control: (name, role = 'button') =>
      page
        .locator('body:not(:has([aria-modal])) > #app, [aria-modal]')
        .getByRole(role, { name, exact: true }),
    text: words => page.getByText(words, { exact: true }).filter({ visible: true }),
    row: name => app.control(new RegExp(`^${name},`)),
    rows: () => page.getByRole('button', { name: /, [\d.]+ (pieces?|ml|g|doses?)(,|$)/ }),
    tap: (name, role?) => app.control(name, role).click(),
    type: (label, text) => app.control(label, 'textbox').fill(text),
    goTo: tab => app.tap(tab, 'tab'),
    see: words => expect(app.text(words).first()).toBeVisible(),

    async open() {
      await page.clock.install({ time: NOW })
      await page.goto('/')
    },

    async start() {
      await app.open()
      await app.tap('I understand')
      await app.see('No medicines yet')
    },

    async startWithSample() {
      await app.open()
      await app.loadSample()
    },

    async loadSample() {
      await page.getByRole('heading').first().waitFor()
      await page.evaluate(() => window.preview.loadSample())
      await page.reload()
      await app.row('Cough syrup').waitFor()
    },

    async select(field, option) {
      await app.tap(new RegExp(`^${field}(:|$)`))
      await app.tap(option, 'radio')
    },

    async fillIn({ name, expiry, quantity, notes, type, location, fromFriend, photo }) {
      const typed = { Name: name, 'Expiration date': expiry, Quantity: quantity, Notes: notes }
      for (const [label, text] of Object.entries(typed).filter(([, text]) => text)) {
        await app.type(label, text)
      }
      if (type) {
        await app.select('Type', type)
      }
      if (location) {
        await app.tap(/^Location/)
        await app.type('New location', location)
        await page.keyboard.press('Enter')
      }
      if (fromFriend) {
        await app.tap('Received from a friend', 'switch')
      }
      if (photo) {
        await app.tap('Take photo')
        await app.tap('Use photo')
      }
    },

    /** From the list, and back to it. */
    async add(medicine) {
      await app.tap('Add medicine')
      await app.fillIn(medicine)
      await app.tap('Save')
      await app.tap('Back')
    },

    async chooseFile(control, name, content) {
      const chooser = page.waitForEvent('filechooser')
      await app.tap(control)
      await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) })
    },

    async download(control) {
      const arriving = page.waitForEvent('download')
      await app.tap(control)
      const file = await arriving
      return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) }
    },

    async eraseAll() {
      await app.tap(/^Delete all data/)
      await app.type('Type DELETE to confirm', 'DELETE')
      await app.tap('Delete all')
      await app.see('All data deleted')
    },

    async drag({ x, y }, dx, dy) {
      await page.mouse.move(x, y)
      await page.mouse.down()
      await page.mouse.move(x + dx, y + dy, { steps: 20 })
      await page.mouse.up()
    },

    files: () => page.evaluate(() => [...window.preview.disk.contents.keys()]),

    /** The full-size photos, as they lie on the disk. */
    async storedPhotos() {
      const paths = (await app.files()).filter(path => /^\/data\/photos\/[^.]+\.jpg$/.test(path))
      const read = path => page.evaluate(path => [...window.preview.disk.read(path)].join(), path)
      return Promise.all(paths.map(async path => Buffer.from((await read(path)).split(','))))
    },

    refuseNotifications: () => page.evaluate(() => window.preview.setPermission('denied')),

    setSwitches: state => page.evaluate(state => window.preview.switches.setState(state), state),
  }
  return app
}

/** Every test also fails on an uncaught error or a complaint from React. */
export const test = base.extend({
  app: async ({ page }, use) => {
    const errors = []
    page.on('pageerror', error => errors.push(error.stack))
    page.on('console', message => message.type() === 'error' && errors.push(message.text()))
    await use(drive(page))
    expect(errors).toEqual([])
  },
})
