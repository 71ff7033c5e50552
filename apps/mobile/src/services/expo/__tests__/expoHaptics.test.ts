import { waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { expoHaptics } from '../expoHaptics';

jest.mock('expo-haptics');

test('plays a light impact', () => {
  impactAsync.mockResolvedValue(undefined);

  expoHaptics.playLightImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('logs a warning when the device has no haptics', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  impactAsync.mockRejectedValue(new Error('unavailable'));

  expoHaptics.playLightImpact();

  await waitFor(() => expect(warn).toHaveBeenCalledWith('Haptic feedback failed: Error'));
});
