import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** For Playwright: the Chromium that CHROMIUM_PATH names, or the first one on PATH. */
export const launchOptions = () => {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(dir => NAMES.map(name => join(dir, name)))
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(path => existsSync(path))
  if (!executablePath) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.')
  }
  return { executablePath, args: ['--disable-quic'] }
}
