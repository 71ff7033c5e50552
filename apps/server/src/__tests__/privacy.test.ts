import { expect, onTestFinished, test } from 'vitest';

import { buildLogRequest } from '../test-utils/fixtures.ts';
import { setUpTestApi } from '../test-utils/testApi.ts';

const MARKER = 'confidential';
const api = setUpTestApi();

test('writes no secret, code or user text to the logger', async () => {
  const { author, observer, log } = await api.createObservedLog({ text: MARKER, region: MARKER });
  await observer.createComment(log.id, MARKER);
  await author.createSession();
  await author.registerPushToken(MARKER);
  await author.callApi('PATCH', '/account', { nickname: MARKER });
  await author.listItems('/records/mine', { searchText: MARKER });
  await author.callApi('DELETE', '/blocks/ZZZZ');
  await author.sendRequest('GET', `/${MARKER}`);

  expect(api.loggerOutput).toContain('"route":"/blocks/:code"');
  for (const secret of [MARKER, 'ZZZZ', author.token, author.recoveryCode]) {
    expect(api.loggerOutput).not.toContain(secret);
  }
});

test('reports a failed query without its parameters', async () => {
  const author = await api.createTraveler();
  await api.queryRows('alter table logs add constraint always_fails check (false)');
  onTestFinished(async () => {
    await api.queryRows('alter table logs drop constraint always_fails');
  });

  const response = await author.sendRequest('POST', '/logs', buildLogRequest({ text: MARKER }));

  expect(response).toMatchObject({ status: 500, errorCode: 'internal_error' });
  expect(api.loggerOutput).toContain('always_fails');
  expect(api.loggerOutput + response.bytes).not.toContain(MARKER);
});

test("sends a reader no traveler id, and neither the author's code nor nickname", async () => {
  const { author, observer, log } = await api.createObservedLog();
  await author.callApi('PATCH', '/account', { nickname: MARKER });
  await author.createComment(log.id);
  await observer.saveLog(log.id);
  const travelerIds = (await api.queryRows('select id from travelers')).map((row) => row.id);
  const paths = [
    '/account',
    '/feed',
    '/records/saved',
    '/records/observed',
    `/logs/${log.id}`,
    `/logs/${log.id}/comments`,
  ];

  const output = JSON.stringify(
    await Promise.all(paths.map((path) => observer.callApi('GET', path))),
  );

  for (const value of [...travelerIds, `"${author.code}"`, MARKER]) {
    expect(output).not.toContain(value);
  }
});
