import { buffer } from 'node:stream/consumers';

import { expect, test, vi } from 'vitest';

import { createZipStream } from '../zipStream.ts';

test('fails the stream when an entry fails', async () => {
  async function* generateChunks() {
    yield 'first chunk';
    throw new Error('database is unavailable');
  }

  const stream = createZipStream(async (archive) => {
    await archive.addText('logs.json', generateChunks());
  }, vi.fn());

  await expect(buffer(stream)).rejects.toThrow('ZIP stream failed');
});

test('stops adding entries when the reader cancels', async () => {
  let entryCount = 0;
  const onError = vi.fn();
  const reader = createZipStream(async (archive) => {
    while (entryCount < 100) {
      await archive.addBytes(`${entryCount++}.jpg`, new Uint8Array(100_000));
    }
  }, onError).getReader();

  await reader.read();
  await reader.cancel(new Error('client disconnected'));

  await expect.poll(() => onError).toHaveBeenCalled();
  expect(entryCount).toBeLessThan(5);
});
