import { describe, expect, test } from 'vitest';

import { buildLogRequest, listSortedStatuses, runConcurrently } from '../../test-utils/fixtures.ts';
import { startApiProcess } from '../../test-utils/processes.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

async function sendLog(overrides: Record<string, unknown>) {
  return (await api.createTraveler()).sendRequest('POST', '/logs', buildLogRequest(overrides));
}

test('returns a new public log to its author in full, as veiled', async () => {
  const author = await api.createTraveler();
  const request = buildLogRequest({
    writtenAt: '2024-04-09T03:21:00+09:00',
    utcOffsetMinutes: 540,
  });

  const response = await author.sendRequest('POST', '/logs', request);

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    ...request,
    writtenAt: '2024-04-08T18:21:00.000Z',
    state: 'veiled',
    moonPhase: 'new',
    moonAge: expect.closeTo(29.52),
    photoUrl: null,
    photoDescription: null,
    photoAspectRatio: null,
    musicUrl: null,
    isViewerAuthor: true,
    isTextEditable: true,
    authorCode: null,
    firstObserverCode: null,
    observedAt: null,
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    isSaved: false,
  });
});

test.each(['private', 'friends'])('gives a %s log no veil', async (visibility) => {
  expect((await sendLog({ visibility })).body.state).toBe('observed');
});

test.each([
  ['line breaks', { text: 'rain\r\nagain ' }, { text: 'rain again' }],
  ['decomposed Hangul', { text: '한'.normalize('NFD') }, { text: '한' }],
  ['NUL and a bidirectional override', { text: 'a\u0000b\u202Ec' }, { text: 'abc' }],
  ['a lone surrogate', { text: 'a\uD800' }, { text: 'a\uFFFD' }],
  ['140 joined emoji', { text: '🏳️‍🌈'.repeat(140) }, { text: '🏳️‍🌈'.repeat(140) }],
  [
    '2000 private characters',
    { text: '달'.repeat(2000), visibility: 'private' },
    { text: '달'.repeat(2000) },
  ],
  [
    'markup and SQL',
    { text: `<b>'); drop table logs; --` },
    { text: `<b>'); drop table logs; --` },
  ],
  [
    'a shared link',
    { musicUrl: 'youtu.be/abcdefghijk?si=tracker&t=42' },
    { musicUrl: 'https://www.youtube.com/watch?v=abcdefghijk&t=42' },
  ],
  ['a blank link', { musicUrl: ' ' }, { musicUrl: null }],
  ['a description without a photo', { photoDescription: 'A cat' }, { photoDescription: null }],
  [
    'an old writtenAt',
    { writtenAt: '2000-01-06T12:00:00Z' },
    { writtenAt: '2000-01-06T12:00:00.000Z', moonPhase: 'new' },
  ],
])('stores %s in canonical form', async (_name, overrides, expectedLog) => {
  expect((await sendLog(overrides)).body).toMatchObject(expectedLog);
});

test.each([
  ['141 joined emoji', { text: '🏳️‍🌈'.repeat(141) }, 'text_too_long'],
  ['141 characters for friends', { text: 'a'.repeat(141), visibility: 'friends' }, 'text_too_long'],
  ['2001 private characters', { text: 'a'.repeat(2001), visibility: 'private' }, 'text_too_long'],
  ['one grapheme of 5000 code units', { text: 'e' + '\u0301'.repeat(5000) }, 'text_too_long'],
  ['invisible text', { text: ' \u200B\u3164' }, 'text_empty'],
  ['a region of 41 characters', { region: 'a'.repeat(41) }, 'text_too_long'],
  [
    'coordinates on a private log',
    { region: '37.56, 126.97', visibility: 'private' },
    'region_has_coordinates',
  ],
  [
    'another host',
    { musicUrl: 'https://youtube.com.example.org/watch?v=abcdefghijk' },
    'music_link_invalid',
  ],
  ['an impossible date', { writtenAt: '2026-02-30T00:00:00Z' }, 'invalid_request'],
  ['the year 0000', { writtenAt: '0000-01-01T00:00:00Z' }, 'invalid_request'],
  ['the UTC year 1899', { writtenAt: '1900-01-01T00:00:00+09:00' }, 'invalid_request'],
  ['an impossible UTC offset', { utcOffsetMinutes: 841 }, 'invalid_request'],
  ['a malformed id', { id: '42' }, 'invalid_request'],
])('refuses %s', async (_name, overrides, errorCode) => {
  expect(await sendLog(overrides)).toMatchObject({ status: 400, errorCode });
});

test('names the length and the limit in the error message', async () => {
  const response = await sendLog({ text: 'a'.repeat(141) });

  expect(response.body.error.message).toBe(
    'text has 141 graphemes; the limit for visibility public is 140',
  );
});

test('clamps a future writtenAt to the server time', async () => {
  const response = await sendLog({ writtenAt: '2999-01-01T00:00:00Z' });

  expect(Date.parse(response.body.writtenAt)).toBeLessThanOrEqual(Date.now());
});

test("keeps writtenAt when the server's UTC offset at that time has seconds", async () => {
  const { baseUrl } = await startApiProcess({ ...api.storageEnvironment, TZ: 'Asia/Seoul' });
  const author = (await api.createTraveler()).switchServer(baseUrl);
  const writtenAt = '1900-01-01T00:00:00.000Z';

  expect(await author.createLog({ writtenAt })).toMatchObject({ writtenAt });
});

describe('a repeated id', () => {
  test('returns the stored log to its author', async () => {
    const author = await api.createTraveler();
    const log = await author.createLog();

    const response = await author.sendRequest(
      'POST',
      '/logs',
      buildLogRequest({ id: log.id, text: 'Other text' }),
    );

    expect(response).toMatchObject({ status: 200, body: log });
  });

  test('creates and counts one log when the requests are simultaneous', async () => {
    const author = await api.createTraveler();
    const request = buildLogRequest();

    const responses = await runConcurrently(4, () => author.sendRequest('POST', '/logs', request));

    expect(listSortedStatuses(responses)).toEqual([200, 200, 200, 201]);
    expect((await author.callApi('GET', '/voyage')).totalLogCount).toBe(1);
  });

  test('is refused for another traveler', async () => {
    const log = await (await api.createTraveler()).createLog({ visibility: 'private' });

    expect(await sendLog({ id: log.id })).toMatchObject({ status: 409, errorCode: 'id_conflict' });
  });

  test('does not restore a deleted log', async () => {
    const author = await api.createTraveler();
    const log = await author.createLog();
    await author.deleteLog(log.id);

    const response = await author.sendRequest('POST', '/logs', buildLogRequest({ id: log.id }));

    expect(response.status).toBe(404);
  });
});
