import { type BrowserContext, expect, test as baseTest } from '@playwright/test';

import type { Language } from '../../apps/mobile/src/api/generatedApi.ts';
import { createI18n } from '../../apps/mobile/src/i18n/createI18n.ts';
import { App } from './App.ts';
import { CLOCK_OFFSET_MS, shiftDate } from './clock.ts';
import { Device } from './Device.ts';
import { createSignedInStorage } from './deviceStorage.ts';
import { TestServer } from './TestServer.ts';
import type { Traveler } from './Traveler.ts';

interface TestFixtures {
  /** The worker's server, with an empty database. */
  server: TestServer;
  language: Language;
  /** A new account. */
  traveler: Traveler;
  /** Starts the app on a new phone, signed in as `traveler` or else freshly installed. */
  openApp: (traveler?: Traveler) => Promise<App>;
}

export const test = baseTest.extend<TestFixtures, { workerServer: TestServer }>({
  workerServer: [
    async ({}, use) => {
      const server = await TestServer.startProcess();
      await use(server);
      await server.stopProcess();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, use) => {
    await workerServer.resetDatabase();
    await use(workerServer);
  },

  language: ({ locale }, use) => use(locale?.startsWith('ko') ? 'ko' : 'en'),

  traveler: async ({ server, language }, use) => use(await server.createTraveler(language)),

  openApp: async ({ browser, baseURL, server, language }, use) => {
    const { t } = createI18n({ language, countryCode: null, firstWeekday: 1 });
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await use(async (traveler) => {
      const localStorage = [
        { name: 'preview.apiUrl', value: server.url },
        ...(traveler ? createSignedInStorage(traveler) : []),
      ];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: String(baseURL), localStorage }] },
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await context.addInitScript(shiftDate, CLOCK_OFFSET_MS);
      const page = await context.newPage();
      await page.goto('/');
      return new App(page, new Device(page, server.url), t);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});
