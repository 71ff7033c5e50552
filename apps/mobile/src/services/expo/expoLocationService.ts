import type { CoarseAddress } from '@moonline/domain';
import * as Location from 'expo-location';

import { logger } from '../../logger';
import type { LocationService } from '../locationService';
import { parsePermissionResponse } from './parsePermissionResponse';
import { withTimeout } from './withTimeout';

/** A grid of 0.05°, about 5.5 km of latitude. */
const GRID_STEPS_PER_DEGREE = 20;
const LOOKUP_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 15 * 60_000;

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE;
}

async function getPosition(): Promise<Location.LocationObject> {
  const lastKnownPosition = await Location.getLastKnownPositionAsync({
    maxAge: MAX_POSITION_AGE_MS,
  }).catch(() => null);
  return (
    lastKnownPosition ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    })
  );
}

async function geocodePosition(): Promise<CoarseAddress | null> {
  const { coords } = await getPosition();
  // The system geocoder is an online service, so it receives only rounded coordinates.
  const [address] = await Location.reverseGeocodeAsync({
    latitude: roundCoordinate(coords.latitude),
    longitude: roundCoordinate(coords.longitude),
  });
  if (!address || !(address.city || address.region || address.country)) {
    return null;
  }
  // Android reports a Korean metropolitan city in `region`, with no `city`.
  return {
    city: address.city ?? address.region,
    province: address.region,
    country: address.country,
  };
}

export const expoLocationService: LocationService = {
  getPermissionStatus: () => Location.getForegroundPermissionsAsync().then(parsePermissionResponse),
  requestPermission: () =>
    Location.requestForegroundPermissionsAsync().then(parsePermissionResponse),
  async getCoarseAddress() {
    try {
      return await withTimeout(geocodePosition(), LOOKUP_TIMEOUT_MS);
    } catch (error) {
      logger.warn('Address lookup failed', error);
      return null;
    }
  },
};
