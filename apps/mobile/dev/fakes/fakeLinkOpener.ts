import type { LinkOpener } from '../../src/services/linkOpener';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;
  shouldFail = false;

  async openUrl(url: string): Promise<void> {
    if (this.shouldFail) {
      throw new Error(`Cannot open url ${url}: shouldFail is true`);
    }
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    if (this.shouldFail) {
      throw new Error('Cannot open the app settings: shouldFail is true');
    }
    this.settingsOpenCount += 1;
  }
}
