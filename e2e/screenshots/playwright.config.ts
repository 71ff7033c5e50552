import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig.ts';
import type { ScreenshotOptions } from './fixtures.ts';

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
  keyboardHeight: 336,
};

const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
  keyboardHeight: 253,
};

export default defineConfig<ScreenshotOptions>(baseConfig, {
  testMatch: '*.capture.ts',
  outputDir: '../../test-results/screenshots',
  use: { deviceScaleFactor: 1.5 },
  projects: [
    { name: 'en-390', use: { ...LARGE_PHONE, locale: 'en-GB' } },
    { name: 'ko-320', use: { ...SMALL_PHONE, locale: 'ko-KR' } },
    { name: 'en-390-large-text', use: { ...LARGE_PHONE, locale: 'en-GB', hasLargeText: true } },
    { name: 'ko-390', use: { ...LARGE_PHONE, locale: 'ko-KR' } },
    { name: 'en-320', use: { ...SMALL_PHONE, locale: 'en-GB' } },
  ],
});
