import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Resolves the domain package's dependency from this install, like `paths` in tsconfig.json.
  resolve: { dedupe: ['unicode-segmenter'] },
  test: { testTimeout: 30_000, hookTimeout: 30_000, expect: { poll: { timeout: 10_000 } } },
});
