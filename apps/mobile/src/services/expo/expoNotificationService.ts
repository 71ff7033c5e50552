import * as Notifications from 'expo-notifications';

import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
} from '../notificationService';
import type { Unsubscribe } from '../types';
import { parsePermissionResponse } from './parsePermissionResponse';
import { withTimeout } from './withTimeout';

const CHANNEL_ID = 'activity';
const DEVICE_TOKEN_TIMEOUT_MS = 5_000;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner without this flag. The channel and the content have no sound.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function setChannelName(channelName: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
}

async function getDeviceToken(): Promise<string | null> {
  try {
    const token = await withTimeout(
      Notifications.getDevicePushTokenAsync(),
      DEVICE_TOKEN_TIMEOUT_MS,
    );
    return token.data;
  } catch {
    // This is the normal result in a build that has no FCM or APNs configuration.
    return null;
  }
}

async function presentNotification({ id, title, body, target }: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS stores `data` as a property list, which has no null.
    content: { title, body, data: target.logId === null ? {} : { logId: target.logId } },
    trigger: { channelId: CHANNEL_ID },
  });
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Every tap is also stored as the last response, which the next subscriber would replay.
    Notifications.clearLastNotificationResponse();
    const logId = response.notification.request.content.data?.logId;
    listener({ logId: typeof logId === 'string' ? logId : null });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

export function createExpoNotificationService(): NotificationService {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    setChannelName,
    getPermissionStatus: () => Notifications.getPermissionsAsync().then(parsePermissionResponse),
    requestPermission: () => Notifications.requestPermissionsAsync().then(parsePermissionResponse),
    getDeviceToken,
    presentNotification,
    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToTaps,
  };
}
