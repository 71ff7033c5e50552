import type { DeviceLocale } from '../../src/services/deviceLocale';
import type { Services } from '../../src/services/services';
import { createUuid } from './createUuid';
import { FakeAppLifecycle } from './fakeAppLifecycle';
import { FakeBackgroundPolling } from './fakeBackgroundPolling';
import { FakeClipboard } from './fakeClipboard';
import { FakeConnectivity } from './fakeConnectivity';
import { FakeDeviceLock } from './fakeDeviceLock';
import { FakeFileSharing } from './fakeFileSharing';
import { FakeHaptics } from './fakeHaptics';
import { FakeKeyValueStorage, FakeSecureStorage } from './fakeKeyValueStorage';
import { FakeLinkOpener } from './fakeLinkOpener';
import { FakeLocationService } from './fakeLocationService';
import { FakeNotificationService } from './fakeNotificationService';
import { FakePhotoService } from './fakePhotoService';

export interface FakeServices extends Services {
  backgroundPolling: FakeBackgroundPolling;
  clipboard: FakeClipboard;
  connectivity: FakeConnectivity;
  deviceLock: FakeDeviceLock;
  fileSharing: FakeFileSharing;
  haptics: FakeHaptics;
  lifecycle: FakeAppLifecycle;
  linkOpener: FakeLinkOpener;
  location: FakeLocationService;
  notifications: FakeNotificationService;
  photos: FakePhotoService;
  secureStorage: FakeKeyValueStorage;
  storage: FakeKeyValueStorage;
}

type FakeServicesOptions = Readonly<{ apiUrl: string; locale?: Partial<DeviceLocale> }>;

/** Builds one fresh device. Rendering the app again with the same result simulates a restart. */
export function createFakeServices({ apiUrl, locale }: FakeServicesOptions): FakeServices {
  return {
    backgroundPolling: new FakeBackgroundPolling(),
    clipboard: new FakeClipboard(),
    config: { apiUrl, appVersion: '1.0.0', operatorEmail: 'operator@example.com' },
    connectivity: new FakeConnectivity(),
    deviceLock: new FakeDeviceLock(),
    fileSharing: new FakeFileSharing(),
    haptics: new FakeHaptics(),
    idGenerator: { createUuid },
    lifecycle: new FakeAppLifecycle(),
    linkOpener: new FakeLinkOpener(),
    locale: { language: 'en', countryCode: 'US', firstWeekday: 0, ...locale },
    location: new FakeLocationService(),
    notifications: new FakeNotificationService(),
    photos: new FakePhotoService(),
    secureStorage: new FakeSecureStorage(),
    storage: new FakeKeyValueStorage(),
  };
}
