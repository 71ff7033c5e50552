import { createHash, createHmac } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { listSortedStatuses, runConcurrently, runSequentially } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const UNKNOWN_CODE = 'AAAA-BBBB-CCCC-DDDD';
const api = setUpTestApi({ environment: { TRUSTED_PROXY_COUNT: '1' } });

function sendRecovery(recoveryCode: string, clientAddress = '203.0.113.1') {
  return api
    .createClient({ 'X-Forwarded-For': clientAddress })
    .sendRequest('POST', '/auth/recover', { recoveryCode });
}

function failRecovery(count: number) {
  return runSequentially(count, () => sendRecovery(UNKNOWN_CODE));
}

describe('beginAccount', () => {
  test('returns a session, a traveler code and a recovery code', async () => {
    const response = await api
      .createClient()
      .sendRequest('POST', '/auth/begin', { language: 'ko' });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      token: expect.any(String),
      recoveryCode: expect.stringMatching(/^([2-9A-HJ-NP-Z]{4}-){3}[2-9A-HJ-NP-Z]{4}$/),
      account: {
        code: expect.stringMatching(/^[2-9A-HJ-NP-Z]{4}$/),
        nickname: null,
        language: 'ko',
        createdAt: expect.stringMatching(/^\d{4}-.+T.+Z$/),
      },
    });
  });

  test('stores only hashes of the recovery code and the token', async () => {
    const { recoveryCode, token } = await api.createTraveler();
    const secret = api.dependencies.config.RECOVERY_CODE_SECRET;

    const rows = await api.queryRows('select recovery_hash, token_hash from travelers, sessions');

    expect(rows).toEqual([
      {
        recovery_hash: createHmac('sha256', secret).update(recoveryCode).digest('hex'),
        token_hash: createHash('sha256').update(token).digest('hex'),
      },
    ]);
  });
});

describe('recoverAccount', () => {
  test('restores the logs on another device', async () => {
    const traveler = await api.createTraveler();
    const log = await traveler.createLog({ visibility: 'private' });

    const otherDevice = await traveler.createSession();

    expect(await otherDevice.listIds('/records/mine')).toEqual([log.id]);
  });

  test('ignores letter case, whitespace and the kind of dash', async () => {
    const traveler = await api.createTraveler();

    const response = await sendRecovery(
      ` ${traveler.recoveryCode.toLowerCase().replace('-', ' ').replace('-', '–')}\n`,
    );

    expect(response.body.account.code).toBe(traveler.code);
  });

  test.each([
    ['AAAA-BBBB', 400, 'code_malformed'],
    ['AAAA-BBBB-CCCC-DDD0', 400, 'code_ambiguous_character'],
    [UNKNOWN_CODE, 401, 'recovery_code_not_found'],
  ])('refuses %s with %i %s', async (recoveryCode, status, errorCode) => {
    expect(await sendRecovery(recoveryCode)).toMatchObject({ status, errorCode });
  });

  test('sends Retry-After with the fifth miss only', async () => {
    const responses = await failRecovery(5);

    expect(responses.map(({ headers }) => headers.get('Retry-After'))).toEqual([
      null,
      null,
      null,
      null,
      '60',
    ]);
  });

  test('refuses a correct code during the lock', async () => {
    const traveler = await api.createTraveler();
    await failRecovery(5);

    const response = await sendRecovery(traveler.recoveryCode);

    expect(response).toMatchObject({ status: 429, errorCode: 'rate_limited' });
    expect(response.headers.get('Retry-After')).toMatch(/^([1-5]?\d|60)$/);
  });

  test('allows five more misses after the lock expires', async () => {
    await failRecovery(5);
    await api.queryRows(
      `update recovery_failures set expires_at = expires_at - interval '60 seconds'`,
    );

    expect(listSortedStatuses(await failRecovery(6))).toEqual([401, 401, 401, 401, 401, 429]);
  });

  test('does not lock another client address', async () => {
    await failRecovery(5);

    expect((await sendRecovery(UNKNOWN_CODE, '203.0.113.2')).status).toBe(401);
  });

  test('does not count malformed codes', async () => {
    await runSequentially(6, () => sendRecovery('short'));

    expect((await sendRecovery(UNKNOWN_CODE)).status).toBe(401);
  });

  test('does not reset the count after a success', async () => {
    const traveler = await api.createTraveler();
    await failRecovery(4);
    await sendRecovery(traveler.recoveryCode);

    expect(listSortedStatuses(await failRecovery(2))).toEqual([401, 429]);
  });

  test('evaluates five of many simultaneous misses', async () => {
    const responses = await runConcurrently(20, () => sendRecovery(UNKNOWN_CODE));

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(5);
  });
});
