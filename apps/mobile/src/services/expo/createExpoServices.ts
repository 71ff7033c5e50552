import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { readAppConfig } from './expoAppConfig';
import { createExpoAppLifecycle } from './expoAppLifecycle';
import { expoBackgroundPolling } from './expoBackgroundPolling';
import { expoClipboard } from './expoClipboard';
import { createExpoConnectivity } from './expoConnectivity';
import { readDeviceLocale } from './expoDeviceLocale';
import { expoDeviceLock } from './expoDeviceLock';
import { expoFileSharing } from './expoFileSharing';
import { expoHaptics } from './expoHaptics';
import { expoLinkOpener } from './expoLinkOpener';
import { expoLocationService } from './expoLocationService';
import { createExpoNotificationService } from './expoNotificationService';
import { expoPhotoService } from './expoPhotoService';
import { expoSecureStorage } from './expoSecureStorage';

/** Call it once, at module scope of the entry file, because it configures global library state. */
export function createExpoServices(): Services {
  const config = readAppConfig();
  return {
    backgroundPolling: expoBackgroundPolling,
    clipboard: expoClipboard,
    config,
    connectivity: createExpoConnectivity(config.apiUrl),
    deviceLock: expoDeviceLock,
    fileSharing: expoFileSharing,
    haptics: expoHaptics,
    idGenerator: { createUuid: randomUUID },
    lifecycle: createExpoAppLifecycle(),
    linkOpener: expoLinkOpener,
    locale: readDeviceLocale(),
    location: expoLocationService,
    notifications: createExpoNotificationService(),
    photos: expoPhotoService,
    secureStorage: expoSecureStorage,
    storage: AsyncStorage,
  };
}
