import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

export function buildLogRequest(overrides: Record<string, unknown> = {}) {
  return {
    id: randomUUID(),
    text: 'The rain stopped at noon.',
    visibility: 'public',
    region: 'Lisbon, Portugal',
    writtenAt: new Date().toISOString(),
    utcOffsetMinutes: 0,
    moonPhase: 'full',
    ...overrides,
  };
}

export function buildCommentRequest(text = 'What a lovely line.') {
  return { id: randomUUID(), text };
}

export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } });
}

export function buildPhotoForm(bytes: Uint8Array) {
  const form = new FormData();
  form.set('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export function getTimeDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * 86_400_000).toISOString();
}

export function runConcurrently<Result>(count: number, run: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

export async function runSequentially<Result>(
  count: number,
  run: (index: number) => Promise<Result>,
) {
  const results: Result[] = [];
  for (let index = 0; index < count; index++) {
    results.push(await run(index));
  }
  return results;
}

export function listSortedStatuses(responses: { status: number }[]) {
  return responses.map((response) => response.status).sort();
}
