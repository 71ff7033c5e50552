import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig.ts';

export default defineConfig(baseConfig, { testDir: 'tests', outputDir: '../test-results/tests' });
