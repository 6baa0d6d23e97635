// Notifee's own JavaScript runs here, with its validation, over a mock of its native module.

const FOREGROUND_EVENT_NAME = 'app.notifee.notification-event';
const PRESS_EVENT = { type: 1, detail: { notification: { data: { link: 'aid' } } } };
const CONTENT = {
  id: 'one',
  title: 'Title',
  body: 'Body',
  link: 'aid',
  channel: { id: 'deadlines', name: 'Deadlines' },
};

function loadAdapter(platformName, initialNotification = null) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const native = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    cancelDisplayedNotification: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => initialNotification),
  };
  Platform.OS = platformName;
  NativeModules.NotifeeApiModule = native;
  const {
    createNotificationAdapters,
  } = require('../../../src/device/phone/notifications/index.js');
  const emitEvent = (event) => DeviceEventEmitter.emit(FOREGROUND_EVENT_NAME, event);
  return { ...createNotificationAdapters(), native, emitEvent };
}

beforeEach(() => jest.useFakeTimers());

test('iOS dismisses a shown notification by its id', async () => {
  const { notifications, native } = loadAdapter('ios');
  await notifications.dismiss('one');
  expect(native.cancelDisplayedNotification).toHaveBeenCalledWith('one');
});

test('Android schedules an inexact alarm, with a channel and a press action', async () => {
  const { notifications, native } = loadAdapter('android');
  const { AlarmType } = require('@notifee/react-native');
  const showAt = Date.now() + 1000;
  await notifications.schedule({ ...CONTENT, showAt });
  expect(native.createTriggerNotification.mock.calls[0]).toMatchObject([
    {
      id: 'one',
      data: { link: 'aid' },
      android: { channelId: 'deadlines', pressAction: { launchActivity: 'default' } },
    },
    { timestamp: showAt, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  ]);
});

test('iOS schedules without creating a channel', async () => {
  const { notifications, native } = loadAdapter('ios');
  await notifications.schedule({ ...CONTENT, showAt: Date.now() + 1000 });
  expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
  expect(native.createChannel).not.toHaveBeenCalled();
});

test('a time that has just passed is shown at once', async () => {
  const { notifications, native } = loadAdapter('android');
  await notifications.schedule({ ...CONTENT, showAt: Date.now() });
  expect(native.displayNotification).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', 'a &lt;b> &amp; c'],
  ['ios', 'a <b> & c'],
])('markup in the body stays text on %s', async (platformName, expectedBody) => {
  const { notifications, native } = loadAdapter(platformName);
  await notifications.display({ ...CONTENT, body: 'a <b> & c' });
  expect(native.displayNotification.mock.calls[0][0].body).toBe(expectedBody);
});

test('Android reports the notification that launched the app to the first subscriber only', async () => {
  const { notifications } = loadAdapter('android', PRESS_EVENT.detail);
  const onPress = jest.fn();
  notifications.subscribe(onPress);
  await jest.advanceTimersByTimeAsync(0);
  notifications.subscribe(onPress);
  await jest.advanceTimersByTimeAsync(0);
  expect(onPress.mock.calls).toEqual([['aid']]);
});

test('iOS keeps a press that arrives before the app subscribes', () => {
  const { notifications, emitEvent } = loadAdapter('ios');
  const onPress = jest.fn();
  emitEvent(PRESS_EVENT);
  notifications.subscribe(onPress);
  expect(onPress.mock.calls).toEqual([['aid']]);
});

test('dismissing a notification opens nothing', () => {
  const { notifications, emitEvent } = loadAdapter('ios');
  const onPress = jest.fn();
  notifications.subscribe(onPress);
  emitEvent({ ...PRESS_EVENT, type: 0 });
  expect(onPress).not.toHaveBeenCalled();
});
