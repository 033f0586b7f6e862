import { defineConfig } from '@playwright/test'
import { launchOptions } from './scripts/chromium.mjs'

const port = process.env.TEST_PORT ?? '5179'

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/browser-tests',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
  },
  webServer: {
    // Without --force, Vite finds a newly imported library only mid-test, and reloads the page.
    command: `npm run dev -- --port ${port} --strictPort --force`,
    url: `http://127.0.0.1:${port}`,
    reuseExistingServer: !process.env.CI,
  },
})
