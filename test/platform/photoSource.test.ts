import { Platform } from 'react-native'
import { launchCamera, launchImageLibrary } from 'react-native-image-picker'
import { request } from 'react-native-permissions'
import { photoSource } from '@/platform/photoSource'

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'))
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}))

beforeEach(() => jest.clearAllMocks())

describe.each([
  { system: 'android', origin: 'camera', launch: launchCamera, asks: [] },
  { system: 'android', origin: 'gallery', launch: launchImageLibrary, asks: [] },
  { system: 'ios', origin: 'camera', launch: launchCamera, asks: ['ios.permission.CAMERA'] },
  { system: 'ios', origin: 'gallery', launch: launchImageLibrary, asks: [] },
])('$system $origin', ({ system, origin, launch, asks }) => {
  beforeEach(() => {
    Platform.OS = system
    request.mockResolvedValue('granted')
  })

  test.each([
    [{ assets: [{ uri: 'file:///tmp/a%20b.jpg' }] }, { outcome: 'picked', path: '/tmp/a b.jpg' }],
    [{ didCancel: true }, { outcome: 'cancelled' }],
    [{ errorCode: 'permission' }, { outcome: 'denied' }],
    [{ errorCode: 'camera_unavailable' }, { outcome: 'unavailable' }],
  ])('%j gives %j', async (response, pick) => {
    launch.mockResolvedValue(response)
    expect(await photoSource.pick(origin)).toEqual(pick)
    expect(request.mock.calls.flat()).toEqual(asks)
  })

  test.each([
    [{ errorCode: 'others', errorMessage: 'Unsupported file type' }, 'Unsupported file type'],
    [{ errorCode: 'others' }, 'no photo'],
    [{ assets: [] }, 'no photo'],
  ])('%j rejects', async (response, message) => {
    launch.mockResolvedValue(response)
    await expect(photoSource.pick(origin)).rejects.toThrow(message)
  })
})

test.each([
  ['blocked', 'denied'],
  ['denied', 'denied'],
  ['unavailable', 'unavailable'],
])('ios: a camera that is %s gives %s and never opens', async (status, outcome) => {
  Platform.OS = 'ios'
  request.mockResolvedValue(status)
  expect(await photoSource.pick('camera')).toEqual({ outcome })
  expect(launchCamera).not.toHaveBeenCalled()
})
