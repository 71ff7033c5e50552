import { describe, expect, test } from 'vitest';

import { listSortedStatuses } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

describe('updateAccount', () => {
  test.each([
    [{ nickname: ' Night\nowl ' }, { nickname: 'Night owl', language: 'en' }],
    [{ nickname: null }, { nickname: null }],
    [{ nickname: '\u200B ' }, { nickname: null }],
    [{ language: 'ko' }, { nickname: 'Luna', language: 'ko' }],
    [{}, { nickname: 'Luna', language: 'en' }],
  ])('applies %j', async (changes, expectedAccount) => {
    const traveler = await api.createTraveler();
    await traveler.callApi('PATCH', '/account', { nickname: 'Luna' });

    await traveler.callApi('PATCH', '/account', changes);

    expect(await traveler.callApi('GET', '/account')).toMatchObject(expectedAccount);
  });

  test('refuses a nickname of 21 characters', async () => {
    const traveler = await api.createTraveler();

    const response = await traveler.sendRequest('PATCH', '/account', { nickname: 'a'.repeat(21) });

    expect(response).toMatchObject({ status: 400, errorCode: 'text_too_long' });
  });
});

describe('replaceRecoveryCode', () => {
  test('makes the new code the only one that recovers the account', async () => {
    const traveler = await api.createTraveler();

    const replacement = await traveler.callApi('POST', '/account/recovery-code');

    const { recoveryCode } = traveler;
    expect((await traveler.sendRequest('POST', '/auth/recover', replacement)).status).toBe(200);
    expect((await traveler.sendRequest('POST', '/auth/recover', { recoveryCode })).status).toBe(
      401,
    );
  });

  test('revokes every session but the current one', async () => {
    const traveler = await api.createTraveler();
    const otherDevice = await traveler.createSession();

    await traveler.callApi('POST', '/account/recovery-code');

    expect((await traveler.sendRequest('GET', '/account')).status).toBe(200);
    expect((await otherDevice.sendRequest('GET', '/account')).errorCode).toBe('unauthorized');
  });

  test('removes the push registrations of the revoked sessions', async () => {
    const traveler = await api.createTraveler();
    await traveler.registerPushToken('current');
    await (await traveler.createSession()).registerPushToken('revoked');

    await traveler.callApi('POST', '/account/recovery-code');

    expect(await api.queryRows('select push_token from push_devices')).toEqual([
      { push_token: 'current' },
    ]);
  });

  test('lets one of two simultaneous sessions replace the code', async () => {
    const traveler = await api.createTraveler();
    const devices = [traveler, await traveler.createSession()];

    const responses = await Promise.all(
      devices.map((device) => device.sendRequest('POST', '/account/recovery-code')),
    );

    expect(listSortedStatuses(responses)).toEqual([200, 401]);
  });
});

describe('deleteAccount', () => {
  test.each([
    'comments',
    'likes',
    'saves',
    'friendships',
    'blocks',
    'notifications',
    'push_devices',
    'photos',
  ])('erases its %s', async (tableName) => {
    const { author, observer: traveler, log } = await api.createObservedLog();
    await traveler.registerPushToken();
    await traveler.createComment(log.id);
    await traveler.likeLog(log.id);
    await traveler.saveLog(log.id);
    await traveler.addFriend(author);
    await traveler.createLog({ photoUrl: await traveler.uploadPhoto() });
    const strangerLog = await (await api.createTraveler()).createLog();
    await traveler.createBlock({ logId: strangerLog.id });

    await traveler.deleteAccount();

    expect(await api.queryRows(`select * from ${tableName}`)).toEqual([]);
  });

  test('leaves only the reserved code', async () => {
    const traveler = await api.createTraveler();
    await traveler.createLog();

    await traveler.deleteAccount();

    expect(
      await api.queryRows(
        'select id from travelers union select id from sessions union select id from logs',
      ),
    ).toEqual([]);
    expect(await api.queryRows('select code from reserved_codes')).toContainEqual({
      code: traveler.code,
    });
  });

  test("keeps a log observed after its observer's account is deleted", async () => {
    const { observer, log } = await api.createObservedLog();
    await observer.deleteAccount();

    const reopenedLog = await (await api.createTraveler()).observeLog(log.id);

    expect(reopenedLog).toMatchObject({
      firstObserverCode: observer.code,
      observedAt: log.observedAt,
    });
  });

  test('deletes accounts that liked and commented on each other at the same time', async () => {
    const travelers = await api.createTravelers(5);
    for (const author of travelers) {
      const log = await author.createLog();
      for (const reader of travelers.filter((traveler) => traveler !== author)) {
        await reader.observeLog(log.id);
        await reader.likeLog(log.id);
        await reader.createComment(log.id);
      }
    }

    await Promise.all(travelers.map((traveler) => traveler.deleteAccount()));

    expect(await api.queryRows('select id from travelers')).toEqual([]);
  });
});
