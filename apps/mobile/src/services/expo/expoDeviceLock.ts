import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { logger } from '../../logger';
import type { AuthenticationResult, DeviceLock } from '../deviceLock';

const MAX_BLUR_INTENSITY = 1;

async function authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
  try {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'unavailable';
    }
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'success' : 'failed';
  } catch (error) {
    logger.warn('Device authentication failed', error);
    return 'failed';
  }
}

function setIosBlurOverlay(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** `FLAG_SECURE` also blocks screenshots while it is set. */
async function setAndroidSecureFlag(isEnabled: boolean): Promise<void> {
  // The library ignores a repeated prevent call, although a recreated activity has lost the flag.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isEnabled) {
    await ScreenCapture.preventScreenCaptureAsync();
  }
}

export const expoDeviceLock: DeviceLock = {
  authenticateOwner,
  setAppSwitcherProtection: (isEnabled) =>
    Platform.OS === 'ios' ? setIosBlurOverlay(isEnabled) : setAndroidSecureFlag(isEnabled),
};
