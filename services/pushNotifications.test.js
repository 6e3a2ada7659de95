import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushNotifications } from './pushNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PUSH_DATA = { notificationId: 'notification-1', classId: 'class-1' };
const RESPONSE = { notification: { request: { identifier: 'request-1', content: { data: PUSH_DATA } } } };

const emitEvent = (addListener, event) => addListener.mock.lastCall[0](event);

function emulateColdStartTap() {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
}

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
])('reports the permission %j as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createPushNotifications().getPermission()).toBe(expectedPermission);
});

it('creates the Android channel before it prompts', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const channelIds = [];
  Notifications.setNotificationChannelAsync.mockImplementation(async (id) => channelIds.push(await id));
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    status: channelIds.includes('classes') ? 'granted' : 'denied',
  }));

  expect(await createPushNotifications().requestPermission()).toBe('granted');
});

it('returns the native device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1' });

  expect(await createPushNotifications().getDeviceToken()).toEqual({ platform: 'ios', token: 'a1' });
});

it('reports a token only when it differs from the previous one', () => {
  const listener = jest.fn();
  createPushNotifications().subscribeToTokenChanges(listener);

  ['a1', 'a1', 'b2'].forEach((data) => emitEvent(Notifications.addPushTokenListener, { type: 'ios', data }));

  expect(listener.mock.calls.map(([{ token }]) => token)).toEqual(['a1', 'b2']);
});

it('delivers the cold-start tap to the first subscriber only', () => {
  emulateColdStartTap();
  const pushNotifications = createPushNotifications();
  const listener = jest.fn();

  pushNotifications.subscribeToTaps(listener);
  pushNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
});

it('delivers the cold-start tap once when it also arrives as an event', () => {
  emulateColdStartTap();
  const listener = jest.fn();
  createPushNotifications().subscribeToTaps(listener);

  emitEvent(Notifications.addNotificationResponseReceivedListener, RESPONSE);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers no earlier tap after dismissAll', async () => {
  emulateColdStartTap();
  const pushNotifications = createPushNotifications();
  const listener = jest.fn();

  await pushNotifications.dismissAll();
  pushNotifications.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});

it('delivers the data of a notification that arrives in the foreground', () => {
  const listener = jest.fn();
  createPushNotifications().subscribeToArrivals(listener);

  emitEvent(Notifications.addNotificationReceivedListener, RESPONSE.notification);

  expect(listener).toHaveBeenCalledWith(PUSH_DATA);
});
