import * as Notifications from 'expo-notifications';

import { createExpoNotificationService } from '../expoNotificationService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = createExpoNotificationService();
const nativeListeners = new Set();
let lastResponse;

function tapNotification(data) {
  const response = { notification: { request: { content: { data } } } };
  lastResponse = response;
  nativeListeners.forEach((listener) => listener(response));
}

function recordTaps() {
  const targets = [];
  const unsubscribe = notifications.subscribeToTaps((target) => targets.push(target));
  return { targets, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeListeners.clear();
  lastResponse = null;
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
});

test('shows notifications in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  await expect(handleNotification()).resolves.toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test.each([
  ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['a refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [
    'a new Android 13 install',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
])('reads the permission after %s', async (_name, response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.requestPermissionsAsync.mockResolvedValue(response);

  await expect(notifications.getPermissionStatus()).resolves.toBe(expectedStatus);
  await expect(notifications.requestPermission()).resolves.toBe(expectedStatus);
});

test('presents a notification on the named channel under its own id', async () => {
  await notifications.setChannelName('Activity');
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;

  await notifications.presentNotification({
    id: 'message-1',
    title: 'Moonline',
    body: 'New comment',
    target: { logId: 'log-1' },
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'message-1',
    content: { title: 'Moonline', body: 'New comment', data: { logId: 'log-1' } },
    trigger: { channelId },
  });
});

test('returns the device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token-1' });

  await expect(notifications.getDeviceToken()).resolves.toBe('token-1');
});

test('returns no token when registration fails', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

  await expect(notifications.getDeviceToken()).resolves.toBeNull();
});

test('returns no token after 5 seconds without a result', async () => {
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));

  const token = notifications.getDeviceToken();
  await jest.advanceTimersByTimeAsync(5_000);

  await expect(token).resolves.toBeNull();
});

test('reports the cold-start tap to the first subscriber only', () => {
  tapNotification({ logId: 'log-1' });

  expect(recordTaps().targets).toEqual([{ logId: 'log-1' }]);
  expect(recordTaps().targets).toEqual([]);
});

test.each([
  [{ logId: 'log-1' }, 'log-1'],
  [{}, null],
  [undefined, null],
])('reports a tap with data %j as logId %s', (data, expectedLogId) => {
  const { targets } = recordTaps();

  tapNotification(data);

  expect(targets).toEqual([{ logId: expectedLogId }]);
});

test('does not replay a handled tap to the next subscriber', () => {
  const { unsubscribe } = recordTaps();
  tapNotification({ logId: 'log-1' });
  unsubscribe();

  expect(recordTaps().targets).toEqual([]);
});
