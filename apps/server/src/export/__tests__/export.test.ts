import { basename } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { runConcurrently } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';
import type { TestTraveler } from '../../test-utils/testTraveler.ts';

const api = setUpTestApi();

async function downloadExport(traveler: TestTraveler) {
  const entries = unzipSync((await traveler.sendRequest('GET', '/account/export')).bytes);
  return {
    entries,
    json: JSON.parse(strFromU8(entries['logs.json'])),
    markdown: strFromU8(entries['logs.md']),
  };
}

test('exports an account without logs', async () => {
  const traveler = await api.createTraveler();

  const { json } = await downloadExport(traveler);

  expect(json).toEqual({
    formatVersion: 1,
    exportedAt: expect.any(String),
    account: await traveler.callApi('GET', '/account'),
    logs: [],
  });
});

test('exports every documented field of a log', async () => {
  const { author, observer, log } = await api.createObservedLog({
    writtenAt: '2024-04-08T18:21:00Z',
    utcOffsetMinutes: 540,
    musicUrl: 'youtu.be/abcdefghijk',
  });
  await observer.likeLog(log.id);

  const { json } = await downloadExport(author);

  const { id, text, writtenAt, moonAge, region, musicUrl, observedAt } = log;
  expect(json.logs).toEqual([
    {
      id,
      text,
      writtenAt,
      moonAge,
      region,
      musicUrl,
      observedAt,
      visibility: 'public',
      state: 'observed',
      utcOffsetMinutes: 540,
      writtenDate: '2024-04-09',
      moonPhase: 'new',
      photoPath: null,
      photoDescription: null,
      firstObserverCode: observer.code,
      likeCount: 1,
      commentCount: 0,
    },
  ]);
});

test("exports each of the viewer's remaining logs once, across batches", async () => {
  const [author, other] = await api.createTravelers(2);
  const [deletedLog, ...logs] = await runConcurrently(205, () =>
    author.createLog({ visibility: 'private', writtenAt: '2025-01-01T00:00:00Z' }),
  );
  await author.deleteLog(deletedLog.id);
  await other.createLog();

  const { json } = await downloadExport(author);

  expect(json.logs.map((log) => log.id)).toEqual(logs.map((log) => log.id).sort());
});

test('includes each photo at the path that both documents name', async () => {
  const author = await api.createTraveler();
  const log = await author.createLog({
    photoUrl: await author.uploadPhoto(),
    photoDescription: 'A [blue] wall',
  });

  const { entries, json, markdown } = await downloadExport(author);

  const { photoPath } = json.logs[0];
  expect(Buffer.from(entries[photoPath])).toEqual(
    (await author.sendRequest('GET', log.photoUrl)).bytes,
  );
  expect(markdown).toContain(`![A \\[blue\\] wall](${photoPath})`);
});

test('names a photo whose file is lost', async () => {
  const author = await api.createTraveler();
  const log = await author.createLog({ photoUrl: await author.uploadPhoto() });
  await api.dependencies.photoStore.removePhoto(basename(log.photoUrl));

  const { entries, json } = await downloadExport(author);

  expect(strFromU8(entries['missing-photos.txt'])).toBe(`${json.logs[0].photoPath}\n`);
});

test("writes Markdown in local time and in the account's language", async () => {
  const author = await api.createTraveler();
  await author.callApi('PATCH', '/account', { language: 'ko' });
  await author.createLog({
    text: '달이 없다 🌑',
    visibility: 'private',
    region: '서울',
    writtenAt: '2024-04-08T18:21:00Z',
    utcOffsetMinutes: 540,
  });

  const { markdown } = await downloadExport(author);

  expect(markdown).toBe(
    `# Moonline · ${author.code}\n\n## 2024-04-09 03:21\n\n달이 없다 🌑\n\n삭 · 서울 · 비공개\n`,
  );
});

test.each([
  ['# not a heading', '\\# not a heading'],
  ['<img src=x> & *stars*', '\\<img src=x\\> \\& \\*stars\\*'],
  ['![a](b) `c`', '!\\[a\\](b) \\`c\\`'],
  ['1. first', '1\\. first'],
  ['---', '\\---'],
  ['Well-read, at 9.', 'Well-read, at 9.'],
])('keeps %j plain text in Markdown', async (text, expectedLine) => {
  const author = await api.createTraveler();
  await author.createLog({ text, visibility: 'private' });

  expect((await downloadExport(author)).markdown.split('\n')).toContain(expectedLine);
});
