import type { CoarseAddress } from '@moonline/domain';

import type { LocationService } from '../../src/services/locationService';
import { FakePermissionService } from './fakePermissionService';

export class FakeLocationService extends FakePermissionService implements LocationService {
  /** Null simulates a failed lookup, and a pending promise a slow one. */
  address: CoarseAddress | null | Promise<CoarseAddress | null> = {
    city: 'Seoul',
    province: 'Seoul',
    country: 'South Korea',
  };

  async getCoarseAddress(): Promise<CoarseAddress | null> {
    return this.permission.status === 'granted' ? this.address : null;
  }
}
