import type { CoarseAddress } from '@moonline/domain';

import type { PermissionStatus } from './types';

/** Coordinates never leave the adapter. */
export interface LocationService {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to null when the lookup fails, times out or has no result. */
  getCoarseAddress(): Promise<CoarseAddress | null>;
}
