import axe from 'axe-core'
import { expect, test } from './support/app'
import { TOURS } from './support/tour'

/** react-native-web sets text in pixels, so the browser's own text zoom would not reach it. */
const doubleAllText = () => {
  const { insertRule } = CSSStyleSheet.prototype
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const doubled = rule.replace(
      /(font-size|line-height):(\d+)px/g,
      (_, name, px) => `${name}:${px * 2}px`,
    )
    return insertRule.call(this, doubled, index)
  }
}

/** Text that is cut off, and controls that are too small or that no scrolling brings into view. */
const findLayoutFaults = () => {
  const root = document.querySelector('[aria-modal]') ?? document.querySelector('#app')
  const scrolls = (element, axis) =>
    /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`])
  const isCutOff = (element, box, [axis, start, end]) => {
    for (let parent = element; parent; parent = parent.parentElement) {
      const frame = parent.getBoundingClientRect()
      if (scrolls(parent, axis)) {
        return frame[end] - frame[start] < 48
      }
      const clips = parent === root || getComputedStyle(parent)[`overflow${axis}`] === 'hidden'
      if (clips && (box[start] < frame[start] - 1 || box[end] > frame[end] + 1)) {
        return true
      }
    }
    return false
  }

  return [...root.querySelectorAll('*')].flatMap(element => {
    const isControl = element.matches('[role=button], [role=radio], [role=checkbox], [role=tab]')
    const isText = element.firstChild?.nodeType === Node.TEXT_NODE
    if (!(isControl || isText) || !element.checkVisibility({ visibilityProperty: true })) {
      return []
    }
    const range = new Range()
    range.selectNodeContents(element)
    const box = (isText ? range : element).getBoundingClientRect()
    const name = element.ariaLabel ?? element.textContent
    const axes = [
      ['X', 'left', 'right'],
      ['Y', 'top', 'bottom'],
    ]
    return [
      axes.some(axis => isCutOff(element, box, axis)) && `cut off: ${name}`,
      isControl && Math.min(box.width, box.height) < 47.5 && `too small: ${name}`,
    ].filter(Boolean)
  })
}

const findAxeViolations = async page => {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`)
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }))
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`)
}

const SETTINGS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  'large-text': { viewport: { width: 320, height: 640 } },
}

for (const [setting, options] of Object.entries(SETTINGS)) {
  test.describe(setting, () => {
    test.use(options)

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`everyone can use ${name}`, async ({ app, page }) => {
        await page.emulateMedia({ reducedMotion: 'reduce' })
        if (setting === 'large-text') {
          await page.addInitScript(doubleAllText)
        }
        await tour(app, async stop => {
          // Sheets measure themselves over a few frames before they appear.
          await page.waitForTimeout(250)
          await page.screenshot({ path: `build/screens/${setting}/${stop}.png` })
          expect.soft(await findAxeViolations(page), stop).toEqual([])
          expect.soft(await page.evaluate(findLayoutFaults), stop).toEqual([])
        })
      })
    }
  })
}
