import { ImageManipulator } from 'expo-image-manipulator'
import { imageEditor } from '@/platform/imageEditor'

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

const size = { width: 1600, height: 1600 }
const RELEASES = [['release image'], ['release context']]

/** Gives the library's calls in the order in which they finish. */
const recordSteps = (failingStep = '') => {
  const steps = []
  const step =
    name =>
    (...args) =>
      steps.push([name, ...args])
  const slowStep =
    (name, result) =>
    async (...args) => {
      await new Promise(setImmediate)
      step(name)(...args)
      if (name === failingStep) {
        throw new Error(`${name} failed`)
      }
      return result
    }
  ImageManipulator.manipulate.mockReturnValue({
    crop: step('crop'),
    resize: step('resize'),
    release: step('release context'),
    renderAsync: slowStep('render', {
      width: 3000,
      height: 4000,
      release: step('release image'),
      saveAsync: slowStep('save', { uri: 'file:///My%20cache/out.jpg' }),
    }),
  })
  return steps
}

test('measures the decoded picture, then frees it', async () => {
  const steps = recordSteps()
  expect(await imageEditor.measure('/a b.jpg')).toEqual({ width: 3000, height: 4000 })
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///a%20b.jpg')
  expect(steps).toEqual([['render'], ...RELEASES])
})

test.each([
  [undefined, []],
  [{ x: 5, y: 9, side: 2000 }, [['crop', { originX: 5, originY: 9, width: 2000, height: 2000 }]]],
])('with the crop %j, resizes and saves before freeing', async (crop, cropSteps) => {
  const steps = recordSteps()
  const path = await imageEditor.renderJpeg('/a.jpg', { crop, size, quality: 0.8 })
  expect(path).toBe('/My cache/out.jpg')
  expect(steps).toEqual([
    ...cropSteps,
    ['resize', size],
    ['render'],
    ['save', { format: 'jpeg', compress: 0.8 }],
    ...RELEASES,
  ])
})

test.each([
  ['measure', 'render', [['release context']]],
  ['renderJpeg', 'render', [['release context']]],
  ['renderJpeg', 'save', RELEASES],
])('%s rejects when %s fails, and frees what it held', async (method, failingStep, releases) => {
  const steps = recordSteps(failingStep)
  await expect(imageEditor[method]('/a.jpg', { size, quality: 0.8 })).rejects.toThrow(failingStep)
  expect(steps.filter(([name]) => name.startsWith('release'))).toEqual(releases)
})
