import type { CoarseAddress } from '@moonline/domain';
import { type CDPSession, expect, type Page } from '@playwright/test';

import type { FakeServices } from '../../apps/mobile/dev/fakes/createFakeServices.ts';

declare global {
  interface Window {
    previewServices: Pick<FakeServices, 'lifecycle' | 'location'>;
  }
}

/** What surrounds the app: its process, its storage and its network. */
export class Device {
  private cdpSession?: CDPSession;

  constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  async setLifecycleState(state: 'active' | 'background'): Promise<void> {
    await this.page.evaluate(
      (newState) => window.previewServices.lifecycle.setState(newState),
      state,
    );
  }

  /** Leaves the app and returns to it, which also refetches its lists. */
  async resumeApp(): Promise<void> {
    await this.setLifecycleState('background');
    await this.setLifecycleState('active');
  }

  /** Sets the geocoder's answer until the next restart. */
  async setAddress(address: CoarseAddress): Promise<void> {
    await this.page.evaluate((newAddress) => {
      window.previewServices.location.address = newAddress;
    }, address);
  }

  /** apps/mobile/dev/README.md lists the settings. */
  async setPreviewSetting(name: string, value: string): Promise<void> {
    await this.page.evaluate(
      (setting) => localStorage.setItem(`preview.${setting.name}`, setting.value),
      { name, value },
    );
  }

  async setSafeAreaInsets(insets: { top: number; bottom: number }): Promise<void> {
    this.cdpSession ??= await this.page.context().newCDPSession(this.page);
    await this.cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  /** Waits for the app's autosave to write `text`. */
  async waitUntilStored(text: string): Promise<void> {
    await expect
      .poll(() => this.page.evaluate(() => Object.values(localStorage).join()))
      .toContain(text);
  }

  async disconnectNetwork(): Promise<void> {
    // A phone has the app installed, so the preview's own files stay available.
    await this.page.route('/**', async (route) => route.fulfill({ response: await route.fetch() }));
    // A fulfilled document has no address, so Chromium no longer knows that it is on loopback.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.context().setOffline(true);
  }

  async reconnectNetwork(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  /** Leaves the API requests that match `pathGlob` pending until `restoreRequests`. */
  async suspendRequests(pathGlob = '/**'): Promise<void> {
    await this.page.route(this.apiUrl + pathGlob, () => undefined);
  }

  async failRequests(pathGlob = '/**'): Promise<void> {
    await this.page.route(this.apiUrl + pathGlob, (route) => route.abort());
  }

  async restoreRequests(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }
}
