import * as Location from 'expo-location';

import { expoLocationService } from '../expoLocationService';

jest.mock('expo-location');
jest.spyOn(console, 'warn').mockImplementation();

const POSITION = { coords: { latitude: 37.2636, longitude: 127.0286, altitude: 38 } };
const SUWON = { city: 'Suwon', province: 'Gyeonggi-do', country: 'South Korea' };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  Location.reverseGeocodeAsync.mockResolvedValue([
    { street: 'Hyowon-ro', city: 'Suwon', region: 'Gyeonggi-do', country: 'South Korea' },
  ]);
});

test('returns only the city, the province and the country', async () => {
  await expect(expoLocationService.getCoarseAddress()).resolves.toEqual(SUWON);
});

test('gives the geocoder only coordinates rounded to 0.05°', async () => {
  await expoLocationService.getCoarseAddress();

  expect(Location.reverseGeocodeAsync).toHaveBeenCalledWith({ latitude: 37.25, longitude: 127.05 });
});

test('requests no new position when a recent one is known', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  await expect(expoLocationService.getCoarseAddress()).resolves.toEqual(SUWON);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('requests a new position when the last known one is unreadable', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('unavailable'));

  await expect(expoLocationService.getCoarseAddress()).resolves.toEqual(SUWON);
});

test('reads a metropolitan city from the region field', async () => {
  Location.reverseGeocodeAsync.mockResolvedValue([
    { city: null, district: 'Mapo-gu', region: 'Seoul', country: 'South Korea' },
  ]);

  await expect(expoLocationService.getCoarseAddress()).resolves.toMatchObject({ city: 'Seoul' });
});

test.each([[[]], [[{ city: null, region: null, country: null }]]])(
  'returns null for the geocoder result %j',
  async (addresses) => {
    Location.reverseGeocodeAsync.mockResolvedValue(addresses);

    await expect(expoLocationService.getCoarseAddress()).resolves.toBeNull();
  },
);

describe.each([
  ['position request', Location.getCurrentPositionAsync],
  ['geocoder', Location.reverseGeocodeAsync],
])('the %s', (_name, nativeFunction) => {
  test('yields null when it rejects', async () => {
    nativeFunction.mockRejectedValue(new Error('unauthorized'));

    await expect(expoLocationService.getCoarseAddress()).resolves.toBeNull();
  });

  test('yields null after 10 seconds without a result', async () => {
    nativeFunction.mockReturnValue(new Promise(() => undefined));

    const address = expoLocationService.getCoarseAddress();
    await jest.advanceTimersByTimeAsync(10_000);

    await expect(address).resolves.toBeNull();
  });
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);

  await expect(expoLocationService.getPermissionStatus()).resolves.toBe(expectedStatus);
  await expect(expoLocationService.requestPermission()).resolves.toBe(expectedStatus);
});
