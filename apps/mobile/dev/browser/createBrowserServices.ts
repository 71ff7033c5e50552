import type { Day } from 'date-fns';

import type { DeviceLocale } from '../../src/services/deviceLocale';
import { expoClipboard } from '../../src/services/expo/expoClipboard';
import { readDeviceLocale } from '../../src/services/expo/expoDeviceLocale';
import type { LinkOpener } from '../../src/services/linkOpener';
import type { Services } from '../../src/services/services';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeFileSharing, type SharedFile } from '../fakes/fakeFileSharing';
import { browserPhotoService } from './browserPhotoService';
import { createBrowserStorage } from './browserStorage';
import { createStoredPermission, getSetting, setSetting } from './previewSettings';

const KOREAN_ADDRESS = { city: '서울', province: '서울', country: '대한민국' };

const browserLinkOpener: LinkOpener = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openAppSettings() {
    throw new Error('The browser preview has no system settings');
  },
};

function resolveApiUrl(): string {
  const requestedApiUrl = new URLSearchParams(window.location.search).get('apiUrl');
  if (requestedApiUrl) {
    setSetting('apiUrl', new URL(requestedApiUrl).origin);
  }
  return getSetting('apiUrl');
}

function readBrowserLocale(): DeviceLocale {
  // expo-localization reads `weekInfo`, which Chromium has removed. Intl numbers Sunday as 7.
  const { firstDay } = new Intl.Locale(navigator.language).getWeekInfo?.() ?? { firstDay: 7 };
  return { ...readDeviceLocale(), firstWeekday: (firstDay % 7) as Day };
}

function saveFile({ filename, bytes, mimeType }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = filename;
  link.click();
}

function forwardPageEvents({ connectivity, lifecycle }: FakeServices): void {
  connectivity.setOnline(navigator.onLine);
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));
  document.addEventListener('visibilitychange', () =>
    lifecycle.setState(document.visibilityState === 'visible' ? 'active' : 'background'),
  );
}

/** Builds the fakes, with browser implementations for what a person operates or must persist. */
export function createBrowserServices(): Services {
  const fakeServices = createFakeServices({ apiUrl: resolveApiUrl(), locale: readBrowserLocale() });
  if (fakeServices.locale.language === 'ko') {
    // A phone's geocoder answers in the device language.
    fakeServices.location.address = KOREAN_ADDRESS;
  }
  fakeServices.location.permission = createStoredPermission('location');
  fakeServices.notifications.permission = createStoredPermission('notification');
  forwardPageEvents(fakeServices);

  return {
    ...fakeServices,
    clipboard: expoClipboard,
    deviceLock: {
      authenticateOwner: async () => getSetting('authenticationResult'),
      setAppSwitcherProtection: async () => undefined,
    },
    fileSharing: new FakeFileSharing(saveFile),
    linkOpener: browserLinkOpener,
    photos: browserPhotoService,
    secureStorage: createBrowserStorage('secureStorage.'),
    storage: createBrowserStorage('storage.'),
  };
}
