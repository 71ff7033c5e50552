import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
} from '../../src/services/notificationService';
import type { Unsubscribe } from '../../src/services/types';
import { FakePermissionService } from './fakePermissionService';

export class FakeNotificationService extends FakePermissionService implements NotificationService {
  channelName: string | null = null;
  deviceToken: string | null = null;
  /** Every `presentNotification` call since the last `dismissNotifications`, repeats included. */
  presentedNotifications: LocalNotification[] = [];
  private readonly tapListeners = new Set<(target: NotificationTarget) => void>();
  private launchTarget: NotificationTarget | null = null;

  async setChannelName(channelName: string): Promise<void> {
    this.channelName = channelName;
  }

  async getDeviceToken(): Promise<string | null> {
    return this.deviceToken;
  }

  async presentNotification(notification: LocalNotification): Promise<void> {
    this.presentedNotifications.push(notification);
  }

  async dismissNotifications(): Promise<void> {
    this.presentedNotifications = [];
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe {
    const { launchTarget } = this;
    this.launchTarget = null;
    this.tapListeners.add(listener);
    if (launchTarget) {
      listener(launchTarget);
    }
    return () => {
      this.tapListeners.delete(listener);
    };
  }

  /** A tap before the app subscribes is a cold-start tap: the first subscriber receives it. */
  tapNotification(target: NotificationTarget): void {
    if (this.tapListeners.size === 0) {
      this.launchTarget = target;
    }
    this.tapListeners.forEach((listener) => listener(target));
  }
}
