import { DARK_PALETTE, LIGHT_PALETTE } from '@/shared/theme'

const TONES = ['secondary', 'accent', 'danger', 'warning']

const PAIRS = [
  ...['text', 'placeholder', ...TONES].flatMap(text =>
    ['page', 'card', 'input', 'bar'].map(ground => [text, ground]),
  ),
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ['accent', 'warningTint'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
]

const luminance = colour =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const level = parseInt(colour.substr(1 + 2 * index, 2), 16) / 255
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4)
  }, 0)

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('all %s text has a contrast of 4.5', (_, palette) => {
  const weak = PAIRS.filter(pair => {
    const levels = pair.map(name => luminance(palette[name]) + 0.05)
    return Math.max(...levels) / Math.min(...levels) < 4.5
  })
  expect(weak).toEqual([])
})
