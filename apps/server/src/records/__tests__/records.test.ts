import { describe, expect, test } from 'vitest';

import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

describe('listOwnLogs', () => {
  test('lists every visibility, the latest written first, across pages', async () => {
    const author = await api.createTraveler();
    const middle = await author.createLog({
      visibility: 'private',
      writtenAt: '2024-02-01T00:00:00Z',
    });
    const latest = await author.createLog({
      visibility: 'friends',
      writtenAt: '2024-03-01T00:00:00Z',
    });
    const oldest = await author.createLog({
      visibility: 'public',
      writtenAt: '1969-12-31T15:00:00Z',
    });

    expect(await author.listItems('/records/mine', { limit: '1' })).toEqual([
      latest,
      middle,
      oldest,
    ]);
  });

  test.each([
    ['달', '달빛이 좋다'],
    ['달'.normalize('NFD'), '달빛이 좋다'],
    ['MOON', 'Honeymoon'],
    ['école', 'ÉCOLE'],
    ['луна', 'ЛУНА'],
    ['%', 'Battery at 5%'],
    ['_', 'snake_case'],
    ['\\', 'back\\slash'],
    ["it's", 'It’s late'],
    ['"', 'She said "go"'],
    [' te\u0000a ', 'Green tea'],
  ])('finds only the log that contains %j', async (searchText, text) => {
    const author = await api.createTraveler();
    const log = await author.createLog({ visibility: 'private', text });
    await author.createLog({ visibility: 'private', text: 'Something else' });

    expect(await author.listIds('/records/mine', { searchText })).toEqual([log.id]);
  });

  test('finds the logs of one phase in earlier lunations', async () => {
    const author = await api.createTraveler();
    const earlierNewMoon = await author.createLog({ writtenAt: '2024-03-10T09:00:00Z' });
    await author.createLog({ writtenAt: '2024-03-25T07:00:00Z' });
    await author.createLog({ writtenAt: '2024-04-08T18:21:00Z' });

    const logIds = await author.listIds('/records/mine', {
      moonPhase: 'new',
      writtenBefore: '2024-04-06T00:00:00Z',
    });

    expect(logIds).toEqual([earlierNewMoon.id]);
  });
});

describe.each([
  { writtenAt: '2024-12-31T15:30:00Z', utcOffsetMinutes: 540, date: '2025-01-01' },
  { writtenAt: '2024-12-31T10:00:00Z', utcOffsetMinutes: 840, date: '2025-01-01' },
  { writtenAt: '2025-02-01T11:59:59Z', utcOffsetMinutes: -720, date: '2025-01-31' },
  { writtenAt: '2024-02-29T23:59:59Z', utcOffsetMinutes: 0, date: '2024-02-29' },
])('a log written at $writtenAt, offset $utcOffsetMinutes', ({ date, ...overrides }) => {
  test(`is found by the date ${date}`, async () => {
    const author = await api.createTraveler();
    const log = await author.createLog(overrides);
    await author.createLog({ ...overrides, utcOffsetMinutes: 60 });

    expect(await author.listIds('/records/mine', { writtenDate: date })).toEqual([log.id]);
  });

  test(`is on ${date} in the calendar`, async () => {
    const author = await api.createTraveler();
    await author.createLog(overrides);

    const calendar = await author.callApi('GET', `/records/calendar?month=${date.slice(0, 7)}`);

    expect(calendar).toEqual({ days: [{ date, logCount: 1 }] });
  });
});

test("counts only the viewer's remaining logs of the month in the calendar", async () => {
  const [author, other] = await api.createTravelers(2);
  for (const date of ['02-28', '03-09', '03-02', '03-09', '04-01']) {
    await author.createLog({ writtenAt: `2025-${date}T12:00:00Z` });
  }
  await other.createLog({ writtenAt: '2025-03-05T12:00:00Z' });
  await author.deleteLog((await author.createLog({ writtenAt: '2025-03-06T12:00:00Z' })).id);

  const { days } = await author.callApi('GET', '/records/calendar?month=2025-03');

  expect(days).toEqual([
    { date: '2025-03-02', logCount: 1 },
    { date: '2025-03-09', logCount: 2 },
  ]);
});

describe('listObservedLogs', () => {
  test('lists first observations only, the latest first', async () => {
    const { author, observer, log } = await api.createObservedLog();
    const laterLog = await observer.observeLog((await author.createLog()).id);
    await observer.observeLog((await api.createObservedLog()).log.id);

    expect(await observer.listIds('/records/observed', { limit: '1' })).toEqual([
      laterLog.id,
      log.id,
    ]);
  });

  test('omits a log that the viewer can no longer read', async () => {
    const { author, observer, log } = await api.createObservedLog();

    await author.updateLog(log.id, { visibility: 'private' });

    expect(await observer.listIds('/records/observed')).toEqual([]);
  });
});
