import type { AppConfig } from './appConfig';
import type { AppLifecycle } from './appLifecycle';
import type { BackgroundPolling } from './backgroundPolling';
import type { Clipboard } from './clipboard';
import type { Connectivity } from './connectivity';
import type { DeviceLocale } from './deviceLocale';
import type { DeviceLock } from './deviceLock';
import type { FileSharing } from './fileSharing';
import type { Haptics } from './haptics';
import type { IdGenerator } from './idGenerator';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinkOpener } from './linkOpener';
import type { LocationService } from './locationService';
import type { NotificationService } from './notificationService';
import type { PhotoService } from './photoService';

/** Every device capability that the app uses. An entry point builds one and passes it to `App`. */
export type Services = Readonly<{
  backgroundPolling: BackgroundPolling;
  clipboard: Clipboard;
  config: AppConfig;
  connectivity: Connectivity;
  deviceLock: DeviceLock;
  fileSharing: FileSharing;
  haptics: Haptics;
  idGenerator: IdGenerator;
  lifecycle: AppLifecycle;
  linkOpener: LinkOpener;
  locale: DeviceLocale;
  location: LocationService;
  notifications: NotificationService;
  photos: PhotoService;
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
}>;
