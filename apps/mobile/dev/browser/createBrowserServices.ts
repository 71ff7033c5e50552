import { expoClipboard } from '../../src/services/expo/expoClipboard';
import { readDeviceLocale } from '../../src/services/expo/expoDeviceLocale';
import type { LinkOpener } from '../../src/services/linkOpener';
import type { Services } from '../../src/services/services';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeFileSharing, type SharedFile } from '../fakes/fakeFileSharing';
import { browserPhotoService } from './browserPhotoService';
import { createBrowserStorage } from './browserStorage';
import { createStoredPermission, getSetting, setSetting } from './previewSettings';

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
  const fakeServices = createFakeServices({ apiUrl: resolveApiUrl(), locale: readDeviceLocale() });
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
