import { Platform } from 'react-native'
import Share from 'react-native-share'
import { shareSheet } from '@/platform/shareSheet'

jest.mock('react-native-share', () => ({ open: jest.fn() }))

describe.each([
  ['shareText', ['An idea'], { message: 'An idea' }],
  [
    'shareFile',
    ['/a b.zip', 'application/zip'],
    { url: 'file:///a%20b.zip', type: 'application/zip' },
  ],
])('%s', (method, args, content) => {
  test.each([
    ['android', { success: true }, 'shared'],
    ['ios', { success: true, message: 'com.apple.UIKit.activity.Mail' }, 'shared'],
    ['android', { success: false, dismissedAction: true, message: 'CANCELED' }, 'unknown'],
    ['ios', { success: false, dismissedAction: true, message: '' }, 'cancelled'],
  ])('on %s, %j is %s', async (system, result, outcome) => {
    jest.replaceProperty(Platform, 'OS', system)
    Share.open.mockResolvedValue(result)
    expect(await shareSheet[method](...args)).toBe(outcome)
    expect(Share.open).toHaveBeenLastCalledWith({ ...content, failOnCancel: false })
  })

  test('a failure rejects', async () => {
    Share.open.mockRejectedValue(new Error('activityError'))
    await expect(shareSheet[method](...args)).rejects.toThrow('activityError')
  })
})
