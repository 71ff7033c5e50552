import type { AuthenticationResult } from '../../src/services/deviceLock';
import type { PermissionStatus } from '../../src/services/types';
import type { PermissionState } from '../fakes/fakePermissionService';

/** Each setting is the localStorage key `preview.<name>`. dev/README.md describes them. */
type PreviewSettings = {
  apiUrl: string;
  authenticationResult: AuthenticationResult;
  locationPermission: PermissionStatus;
  locationPromptAnswer: PermissionStatus;
  notificationPermission: PermissionStatus;
  notificationPromptAnswer: PermissionStatus;
  photoImportDelayMs: string;
};

const DEFAULT_SETTINGS: PreviewSettings = {
  apiUrl: `http://${window.location.hostname}:3000`,
  authenticationResult: 'success',
  locationPermission: 'undetermined',
  locationPromptAnswer: 'granted',
  notificationPermission: 'undetermined',
  notificationPromptAnswer: 'granted',
  photoImportDelayMs: '0',
};

export function getSetting<Name extends keyof PreviewSettings>(name: Name): PreviewSettings[Name] {
  const storedValue = localStorage.getItem(`preview.${name}`) as PreviewSettings[Name] | null;
  return storedValue ?? DEFAULT_SETTINGS[name];
}

export function setSetting<Name extends keyof PreviewSettings>(
  name: Name,
  value: PreviewSettings[Name],
): void {
  localStorage.setItem(`preview.${name}`, value);
}

export function createStoredPermission(capability: 'location' | 'notification'): PermissionState {
  return {
    get status(): PermissionStatus {
      return getSetting(`${capability}Permission`);
    },
    set status(status: PermissionStatus) {
      setSetting(`${capability}Permission`, status);
    },
    get promptAnswer(): PermissionStatus {
      return getSetting(`${capability}PromptAnswer`);
    },
  };
}
