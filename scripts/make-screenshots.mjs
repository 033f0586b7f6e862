/* global window */
import { chromium } from '@playwright/test'
import sharp from 'sharp'
import { createServer } from 'vite'
import { launchOptions } from './chromium.mjs'

const viewport = { width: 390, height: 844 }
const SCALE = 1.5
const GAP = 24

const server = await (await createServer({ configFile: 'dev/vite.config.mts' })).listen()
const browser = await chromium.launch(launchOptions())
const page = await browser.newPage({ viewport, deviceScaleFactor: SCALE })
const shots = []

const tap = (name, role = 'button') => page.getByRole(role, { name }).first().click()
const shoot = async () => {
  await page.waitForTimeout(500)
  shots.push(await page.screenshot())
}

await page.goto(server.resolvedUrls.local[0])
await tap('I understand')
await page.getByText('No medicines yet').waitFor()
await page.evaluate(() => window.preview.loadSample())
await page.reload()
await page.getByText('Eye drops').waitFor()
await shoot()
await tap('Cetirizine')
await shoot()
await tap('Add another pack')
await page.keyboard.type('EXP 06/29')
await shoot()
await page.reload()
await page.emulateMedia({ colorScheme: 'dark' })
await tap('Reminders', 'tab')
await shoot()
await browser.close()
await server.close()

const step = viewport.width * SCALE + GAP
const size = { width: GAP + shots.length * step, height: viewport.height * SCALE + 2 * GAP }
await sharp({ create: { ...size, channels: 3, background: '#DCEBDF' } })
  .composite(shots.map((input, index) => ({ input, left: GAP + index * step, top: GAP })))
  .png({ palette: true })
  .toFile('docs/screenshots.png')
