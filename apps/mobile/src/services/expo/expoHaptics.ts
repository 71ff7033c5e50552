import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { logger } from '../../logger';
import type { Haptics } from '../haptics';

export const expoHaptics: Haptics = {
  playLightImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch((error: unknown) =>
      logger.warn('Haptic feedback failed', error),
    );
  },
};
