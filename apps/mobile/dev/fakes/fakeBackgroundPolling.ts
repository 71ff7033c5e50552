import type { BackgroundPolling } from '../../src/services/backgroundPolling';

export class FakeBackgroundPolling implements BackgroundPolling {
  isEnabled = false;

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }
}
