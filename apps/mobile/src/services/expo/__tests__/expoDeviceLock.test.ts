import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { expoDeviceLock } from '../expoDeviceLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');
jest.spyOn(console, 'warn').mockImplementation();

beforeEach(() => {
  jest.clearAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

test('authenticates on a device that has only a passcode', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await expect(expoDeviceLock.authenticateOwner('Unlock')).resolves.toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
});

test.each(['user_cancel', 'timeout', 'lockout', 'not_available'])(
  'fails when the prompt ends with %s',
  async (error) => {
    authenticateAsync.mockResolvedValue({ success: false, error });

    await expect(expoDeviceLock.authenticateOwner('Unlock')).resolves.toBe('failed');
  },
);

test('fails when the prompt cannot open', async () => {
  authenticateAsync.mockRejectedValue(new Error('MissingActivity'));

  await expect(expoDeviceLock.authenticateOwner('Unlock')).resolves.toBe('failed');
});

test('is unavailable on a device without biometrics or a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  await expect(expoDeviceLock.authenticateOwner('Unlock')).resolves.toBe('unavailable');
});

test('blurs the iOS app switcher without blocking screenshots', async () => {
  Platform.OS = 'ios';

  await expoDeviceLock.setAppSwitcherProtection(true);

  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  expect(ScreenCapture.preventScreenCaptureAsync).not.toHaveBeenCalled();
});

test('removes the iOS blur when protection is off', async () => {
  Platform.OS = 'ios';

  await expoDeviceLock.setAppSwitcherProtection(false);

  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalled();
});

test('prevents Android screen capture when protection is on', async () => {
  Platform.OS = 'android';

  await expoDeviceLock.setAppSwitcherProtection(true);

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalled();
});

test('allows Android screenshots when protection is off', async () => {
  Platform.OS = 'android';

  await expoDeviceLock.setAppSwitcherProtection(false);

  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalled();
  expect(ScreenCapture.preventScreenCaptureAsync).not.toHaveBeenCalled();
});
