import { configure } from '@react-native-community/netinfo';
import * as SplashScreen from 'expo-splash-screen';

import { createExpoServices } from '../createExpoServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', hostUri: '192.168.0.12:8081', extra: {} },
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

test('keeps the splash screen visible', () => {
  createExpoServices();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('points the connectivity probe at the resolved API address', () => {
  createExpoServices();

  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'http://192.168.0.12:3000/health' }),
  );
});
