import type { Haptics } from '../../src/services/haptics';

export class FakeHaptics implements Haptics {
  impactCount = 0;

  playLightImpact(): void {
    this.impactCount += 1;
  }
}
