import { expect, test } from 'vitest';

import { buildLogRequest, runConcurrently } from '../../src/test-utils/fixtures.ts';
import { startEntryPoint } from '../../src/test-utils/processes.ts';
import { TestTraveler } from '../../src/test-utils/testTraveler.ts';
import { DEV_DATABASE_URL } from '../config.ts';

function startTestServer() {
  return startEntryPoint('dev/testServer.ts', { DATABASE_URL: DEV_DATABASE_URL });
}

test('resets the database without failing the requests in progress', async () => {
  const { firstLine: baseUrl } = await startTestServer();
  const traveler = await TestTraveler.beginAccount(baseUrl);

  const responses = await runConcurrently(30, (index) =>
    index === 15
      ? traveler.sendRequest('POST', '/test/reset')
      : traveler.sendRequest('POST', '/logs', buildLogRequest()),
  );

  expect(responses.filter(({ status }) => ![201, 204, 401].includes(status))).toEqual([]);
  expect((await traveler.sendRequest('GET', '/account')).status).toBe(401);
});

test('exits when stdin closes', async () => {
  const { child, exitCode } = await startTestServer();

  child.stdin.end();

  expect(await exitCode).toBe(0);
});
