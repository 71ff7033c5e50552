import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { TIME_ZONE } from './clock.ts';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : CHROMIUM_NAMES.flatMap((name) =>
        PATH.split(delimiter).map((directory) => join(directory, name)),
      );
  const executablePath = candidatePaths.find((path) => existsSync(path));
  if (!executablePath) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist.`
        : `PATH has none of ${CHROMIUM_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export const baseConfig: PlaywrightTestConfig = {
  globalSetup: join(__dirname, 'servePreview.ts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  reporter: 'list',
  reportSlowTests: null,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    permissions: ['clipboard-read', 'clipboard-write'],
    // Playwright clicks only a stationary element, and Sky's cards move unless motion is reduced.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--disable-gpu',
      ],
    },
  },
};
