import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { promisify } from 'node:util';

import { getRepositoryPath } from './paths.ts';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
};

async function exportPreview(): Promise<string> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'moonline-preview-'));
  await promisify(execFile)('npx', ['expo', 'export', '--output-dir', outputDirectory], {
    cwd: getRepositoryPath('apps/mobile/dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return outputDirectory;
}

function createFileServer(directory: string): Server {
  return createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const path = join(directory, pathname === '/' ? 'index.html' : pathname);
    const headers = { 'Content-Type': CONTENT_TYPES[extname(path)] ?? 'application/octet-stream' };
    readFile(path).then(
      (content) => response.writeHead(200, headers).end(content),
      () => response.writeHead(404).end(),
    );
  });
}

/** The global setup. Serves a new production export, or the one in `PREVIEW_DIRECTORY`. */
export default async function servePreview(): Promise<() => Promise<void>> {
  const existingDirectory = process.env.PREVIEW_DIRECTORY;
  const directory = existingDirectory || (await exportPreview());
  const server = createFileServer(directory);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // Playwright reads `baseURL` from this variable in each worker.
  process.env.PLAYWRIGHT_TEST_BASE_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return async () => {
    server.close();
    if (!existingDirectory) {
      await rm(directory, { recursive: true });
    }
  };
}
