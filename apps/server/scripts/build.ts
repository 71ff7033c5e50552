import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import manifest from '../package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts', 'src/reviewReports.ts'],
  outdir: 'dist',
  bundle: true,
  // The domain package is a development dependency, so it is the only one that is bundled.
  external: Object.keys(manifest.dependencies),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Node keeps the source map in memory, and stack traces need only its positions.
  sourcesContent: false,
});
