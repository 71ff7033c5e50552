import { describe, expect, test } from 'vitest';

import {
  buildLogRequest,
  listSortedStatuses,
  runConcurrently,
  runSequentially,
} from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';
import type { TestTraveler } from '../../test-utils/testTraveler.ts';

describe('the default limits', () => {
  const api = setUpTestApi({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });

  async function createLogId() {
    return (await api.createObservedLog()).log.id;
  }

  test.each<[string, number, (traveler: TestTraveler) => Promise<unknown>]>([
    ['beginAccount', 60, () => api.createTraveler()],
    ['createLog', 120, (traveler) => traveler.createLog()],
    ['createComment', 120, async (traveler) => traveler.createComment(await createLogId())],
    ['uploadPhoto', 120, (traveler) => traveler.uploadPhoto()],
    ['observeLog', 120, async (traveler) => traveler.observeLog(await createLogId())],
    ['exportAccount', 5, (traveler) => traveler.callApi('GET', '/account/export')],
    [
      'createFriendship',
      30,
      async (traveler) => traveler.requestFriendship(await api.createTraveler()),
    ],
    ['createBlock', 60, async (traveler) => traveler.createBlock({ logId: await createLogId() })],
    ['createReport', 60, async (traveler) => traveler.createReport('log', await createLogId())],
  ])('allow %s %i times', async (operation, limit, runOperation) => {
    const traveler = await api.createTraveler();
    await runOperation(traveler);
    await api.queryRows('update rate_limits set points = $1 where key ^@ $2', [
      limit - 1,
      operation,
    ]);

    await runOperation(traveler);

    await expect(runOperation(traveler)).rejects.toThrow(`${operation} is limited to ${limit}`);
  });
});

describe('a multiplier that leaves one request', () => {
  const api = setUpTestApi({ environment: { RATE_LIMIT_MULTIPLIER: '0.001' } });

  test('answers 429 with the seconds until the window ends', async () => {
    const author = await api.createTraveler();
    await author.createLog();

    const response = await author.sendRequest('POST', '/logs', buildLogRequest());

    expect(response).toMatchObject({ status: 429, errorCode: 'rate_limited' });
    expect(Number(response.headers.get('Retry-After'))).toBeCloseTo(3600, -2);
  });

  test('admits one of several simultaneous requests', async () => {
    const author = await api.createTraveler();

    const responses = await runConcurrently(3, () =>
      author.sendRequest('POST', '/logs', buildLogRequest()),
    );

    expect(listSortedStatuses(responses)).toEqual([201, 429, 429]);
  });

  test('admits the first request of each key in one batch', async () => {
    const outcomes = await Promise.allSettled(
      ['b', 'a', 'b'].map((key) => api.dependencies.rateLimiter.consume('createLog', key)),
    );

    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
  });

  test('starts a new window when the previous one has ended', async () => {
    const author = await api.createTraveler();
    await author.createLog();
    await api.queryRows('update rate_limits set expire = expire - 3600000');

    const responses = await runSequentially(2, () =>
      author.sendRequest('POST', '/logs', buildLogRequest()),
    );

    expect(responses).toMatchObject([{ status: 201 }, { status: 429 }]);
  });

  test('does not extend the window for a refused request', async () => {
    const author = await api.createTraveler();
    await author.createLog();
    await api.queryRows('update rate_limits set expire = $1', [Date.now() + 600_000]);

    const response = await author.sendRequest('POST', '/logs', buildLogRequest());

    expect(Number(response.headers.get('Retry-After'))).toBeCloseTo(600, -2);
  });

  test('still acknowledges a replay', async () => {
    const author = await api.createTraveler();
    const log = await author.createLog();

    expect(await author.createLog({ id: log.id })).toEqual(log);
  });
});

describe.each([
  { proxyCount: '0', cases: [['203.0.113.1', '203.0.113.2', 429]] },
  {
    proxyCount: '1',
    cases: [
      ['203.0.113.1', '203.0.113.2', 201],
      ['198.51.100.1, 203.0.113.1', '198.51.100.2, 203.0.113.1', 429],
      ['203.0.113.1', '::ffff:203.0.113.1', 429],
      ['203.0.113.1:5000', '203.0.113.1', 429],
      ['[2001:db8:0:1::1]:5000', '2001:db8:0:1:ffff::2', 429],
      ['2001:db8:0:1::1', '2001:db8:0:2::1', 201],
      ['invalid', 'also invalid', 429],
    ],
  },
  { proxyCount: '2', cases: [['203.0.113.1, 192.0.2.1', '203.0.113.2, 192.0.2.1', 201]] },
])('behind $proxyCount trusted proxies', ({ proxyCount, cases }) => {
  const api = setUpTestApi({
    environment: { RATE_LIMIT_MULTIPLIER: '0.001', TRUSTED_PROXY_COUNT: proxyCount },
  });

  function beginAccount(forwardedFor: string) {
    return api
      .createClient({ 'X-Forwarded-For': forwardedFor })
      .sendRequest('POST', '/auth/begin', { language: 'en' });
  }

  test.each(cases)('after "%s", answers "%s" with %i', async (first, second, expectedStatus) => {
    await beginAccount(first);

    expect((await beginAccount(second)).status).toBe(expectedStatus);
  });
});
