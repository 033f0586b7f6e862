const [DISMISSED, PRESS, DELIVERED, TRIGGER_CREATED] = [0, 1, 3, 7]
const EVENT = 'app.notifee.notification-event'
const NOW = new Date('2027-01-07T12:00:00Z')
const FIRE_AT = new Date('2027-01-08T09:00:00Z')
const LABEL = '<b>Tom</b> &amp; "kids" < 5'

const shown = { id: 'a', data: { fireAt: FIRE_AT.toISOString() } }
const pressed = { type: 'pressed', id: 'a' }
const settle = () => new Promise(setImmediate)

/** Replaces only Notifee's native half, so its own validation and event routing run. */
const launch = (system, triggers = new Map()) => {
  jest.resetModules()
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual('react-native')
  const headlessTasks = new Map()
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((key, provide) => {
    headlessTasks.set(key, provide)
  })
  const native = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    cancelDisplayedNotifications: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(undefined),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      triggers.set(notification.id, { notification, trigger })
    }),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn(),
    getTriggerNotifications: async () => [...triggers.values()],
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    requestPermission: jest.fn().mockResolvedValue({ authorizationStatus: 0 }),
  }
  Platform.OS = system
  NativeModules.NotifeeApiModule = native
  const adapter = jest.requireActual('@/platform/notifier')
  adapter.registerBackgroundNotificationHandler()

  const send = (state, type, notification = shown) => {
    const event = { type, detail: { notification } }
    if (state === 'foreground') {
      DeviceEventEmitter.emit(EVENT, event)
    } else if (system === 'ios') {
      DeviceEventEmitter.emit(`${EVENT}-background`, event)
    } else {
      headlessTasks.get(EVENT)()(event)
    }
  }
  const listen = () => {
    const heard = []
    return { heard, stop: adapter.notifier.subscribe(event => heard.push(event)) }
  }
  return { notifier: adapter.notifier, native, triggers, send, listen }
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW.getTime())
})

describe.each([
  ['android', '&lt;b&gt;Tom&lt;/b&gt; &amp;amp; &quot;kids&quot; &lt; 5'],
  ['ios', LABEL],
])('%s', (system, systemTitle) => {
  test('a label stays text, and is listed exactly as it was given', async () => {
    const { notifier, triggers } = launch(system)
    await notifier.schedule('a', FIRE_AT, LABEL)
    expect(triggers.get('a')).toMatchObject({
      notification: { title: systemTitle },
      trigger: { timestamp: FIRE_AT.getTime() },
    })
    expect(await notifier.pending()).toEqual([{ id: 'a', fireAt: FIRE_AT, title: LABEL }])
  })

  test('scheduling rejects a time that has passed, and a native failure', async () => {
    const { notifier, native } = launch(system)
    await expect(notifier.schedule('a', NOW, LABEL)).rejects.toThrow('must be in the future')
    native.createTriggerNotification.mockRejectedValue(new Error('Too many alarms'))
    await expect(notifier.schedule('a', FIRE_AT, LABEL)).rejects.toThrow('Too many alarms')
  })

  test('a launch arms future notifications again, once, and leaves due ones listed', async () => {
    const earlier = launch(system)
    await earlier.notifier.schedule('due', new Date(NOW.getTime() + 1), LABEL)
    await earlier.notifier.schedule('future', FIRE_AT, LABEL)
    Date.now.mockReturnValue(NOW.getTime() + 1)

    const { notifier, native } = launch(system, earlier.triggers)
    await notifier.pending()
    expect((await notifier.pending()).map(({ id }) => id)).toEqual(['due', 'future'])
    expect(native.createTriggerNotification.mock.calls).toEqual([
      earlier.native.createTriggerNotification.mock.lastCall,
    ])
  })

  test('dismissing what was shown cancels no trigger', async () => {
    const { notifier, native } = launch(system)
    await notifier.dismissShown()
    expect(native.cancelDisplayedNotifications).toHaveBeenCalledTimes(1)
    expect(native.cancelAllNotificationsWithIds).not.toHaveBeenCalled()
  })

  test.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('status %i is %s', async (authorizationStatus, permission) => {
    const { notifier, native } = launch(system)
    native.getNotificationSettings.mockResolvedValue({ authorizationStatus })
    expect(await notifier.permission()).toBe(permission)
    expect(native.requestPermission).not.toHaveBeenCalled()
  })

  test('a refused request is no error', async () => {
    const { notifier, native } = launch(system)
    await expect(notifier.requestPermission()).resolves.toBeUndefined()
    expect(native.requestPermission).toHaveBeenCalledTimes(1)
  })

  describe.each(['foreground', 'background'])('in the %s', state => {
    test('only deliveries and presses are reported', () => {
      const { send, listen } = launch(system)
      const { heard } = listen()
      for (const type of [TRIGGER_CREATED, DELIVERED, DISMISSED, PRESS]) {
        send(state, type)
      }
      expect(heard).toEqual([{ type: 'delivered', id: 'a' }, pressed])
    })

    test('a press that nobody heard goes to the next subscriber alone', () => {
      const { send, listen } = launch(system)
      const gone = listen()
      gone.stop()
      send(state, PRESS)
      expect([gone.heard, listen().heard, listen().heard]).toEqual([[], [pressed], []])
    })

    test('a launch press that the system reports both ways arrives once', async () => {
      const { native, send, listen } = launch(system)
      native.getInitialNotification.mockResolvedValue({ notification: shown })
      const { heard } = listen()
      send(state, PRESS)
      await settle()
      expect(heard).toEqual([pressed])
    })

    test('an id that is used again can be pressed again', () => {
      const { send, listen } = launch(system)
      const { heard } = listen()
      send(state, PRESS)
      send(state, PRESS, { id: 'a', data: { fireAt: '2027-02-08T09:00:00.000Z' } })
      expect(heard).toEqual([pressed, pressed])
    })
  })
})

describe('android alone', () => {
  test('uses its channel, our icon, a tap that opens the app and an inexact alarm', async () => {
    const { notifier, native, triggers } = launch('android')
    const { AlarmType } = jest.requireActual('@notifee/react-native')
    await notifier.schedule('a', FIRE_AT, LABEL)
    const { notification, trigger } = triggers.get('a')
    expect(notification.android).toMatchObject({
      channelId: native.createChannel.mock.lastCall[0].id,
      smallIcon: 'ic_notification',
      autoCancel: true,
      pressAction: { id: 'default', launchActivity: 'default' },
    })
    expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE })
  })

  test('cancels the trigger and not a shown notification', async () => {
    const TRIGGERS_ONLY = 2
    const { notifier, native } = launch('android')
    await notifier.cancel('a')
    expect(native.cancelAllNotificationsWithIds).toHaveBeenCalledWith(['a'], TRIGGERS_ONLY, null)
  })

  test('a channel that is switched off counts as a refusal', async () => {
    const { notifier, native } = launch('android')
    native.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 })
    native.isChannelBlocked.mockResolvedValue(true)
    expect(await notifier.permission()).toBe('denied')
  })

  test('a launch press with no event arrives once, however often it is asked for', async () => {
    const { native, listen } = launch('android')
    native.getInitialNotification.mockResolvedValue({ notification: shown })
    const first = listen()
    await settle()
    first.stop()
    const second = listen()
    await settle()
    expect([first.heard, second.heard]).toEqual([[pressed], []])
  })
})

describe('ios alone', () => {
  test('a notification makes a sound', async () => {
    const { notifier, triggers } = launch('ios')
    await notifier.schedule('a', FIRE_AT, LABEL)
    expect(triggers.get('a').notification.ios.sound).toBe('default')
  })

  test('cancels the trigger and not a shown notification', async () => {
    const { notifier, native } = launch('ios')
    await notifier.cancel('a')
    expect(native.cancelTriggerNotification).toHaveBeenCalledWith('a')
  })
})
