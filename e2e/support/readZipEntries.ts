import { createRequire } from 'node:module';

import { getRepositoryPath } from './paths.ts';

// fflate is among the server's packages, which these tests need in any case.
const { unzipSync } = createRequire(getRepositoryPath('apps/server/package.json'))('fflate');

export function readZipEntries(archive: Buffer): Record<string, Buffer> {
  const entries = Object.entries<Uint8Array>(unzipSync(archive));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, Buffer.from(bytes)]));
}
