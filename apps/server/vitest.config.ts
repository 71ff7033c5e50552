import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Resolves the domain package's dependency from this install, like `paths` in tsconfig.json.
  resolve: { dedupe: ['unicode-segmenter'] },
  test: {
    // Each worker opens up to 13 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
