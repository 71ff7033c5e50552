import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types';

/**
 * Android 13 reports the notification status as `denied` before the first prompt, so `canAskAgain`
 * decides whether the prompt can be shown.
 */
export function parsePermissionResponse(response: PermissionResponse): PermissionStatus {
  if (response.status === 'granted') {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}
