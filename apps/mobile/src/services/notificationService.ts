import type { PermissionStatus, Unsubscribe } from './types';

/** What a tap opens: the log, or Friends when `logId` is null. */
export type NotificationTarget = Readonly<{ logId: string | null }>;

export type LocalNotification = Readonly<{
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}>;

export interface NotificationService {
  /** Creates or renames the Android channel. Call it before requesting permission. */
  setChannelName(channelName: string): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to null when the platform gives no token in time. */
  getDeviceToken(): Promise<string | null>;
  presentNotification(notification: LocalNotification): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** Reports the tap that launched the app, once, and then every later tap. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}
