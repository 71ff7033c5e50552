import { describe, expect, test } from 'vitest';

import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

async function createPendingRequest() {
  const [requester, addressee, stranger] = await api.createTravelers(3);
  const { id } = await requester.requestFriendship(addressee);
  return { requester, addressee, stranger, path: `/friendships/${id}` };
}

test('creates a request from a typed code and shows it to both travelers', async () => {
  const [requester, addressee] = await api.createTravelers(2);

  const response = await requester.sendRequest('POST', '/friendships', {
    code: ` ${addressee.code.toLowerCase()}\n`,
  });

  expect(response).toMatchObject({
    status: 201,
    body: { code: addressee.code, status: 'pending', direction: 'outgoing', acceptedAt: null },
  });
  expect(await addressee.listItems('/friendships')).toEqual([
    { ...response.body, code: requester.code, direction: 'incoming' },
  ]);
});

test('refuses the own code', async () => {
  const traveler = await api.createTraveler();

  const response = await traveler.sendRequest('POST', '/friendships', { code: traveler.code });

  expect(response).toMatchObject({ status: 400, errorCode: 'own_code' });
});

test('changes nothing for a repeated request', async () => {
  const { requester, addressee } = await createPendingRequest();

  const response = await requester.sendRequest('POST', '/friendships', { code: addressee.code });

  expect(response).toMatchObject({ status: 200, body: { status: 'pending' } });
  expect(await addressee.listItems('/notifications')).toHaveLength(1);
});

test('accepts when both travelers send a request at the same time', async () => {
  const [first, second] = await api.createTravelers(2);

  await Promise.all([first.requestFriendship(second), second.requestFriendship(first)]);

  expect(await first.listItems('/friendships')).toMatchObject([
    { status: 'accepted', acceptedAt: expect.any(String) },
  ]);
});

test('opens earlier friends logs on acceptance, and not before', async () => {
  const { requester, addressee, path } = await createPendingRequest();
  const log = await addressee.createLog({ visibility: 'friends' });
  expect((await requester.sendRequest('GET', `/logs/${log.id}`)).status).toBe(404);

  await addressee.callApi('POST', `${path}/accept`);

  expect((await requester.getLog(log.id)).text).toBe(log.text);
});

test.each([
  ['requester', 'POST', '/accept', 403],
  ['requester', 'POST', '/decline', 403],
  ['stranger', 'POST', '/accept', 404],
  ['stranger', 'POST', '/decline', 404],
  ['stranger', 'DELETE', '', 404],
] as const)(
  'refuses the %s %s /friendships/:id%s with %i',
  async (role, method, suffix, status) => {
    const scenario = await createPendingRequest();

    expect((await scenario[role].sendRequest(method, scenario.path + suffix)).status).toBe(status);
  },
);

test.each([
  ['accept', 204],
  ['decline', 409],
])('answers %s on an accepted friendship with %i', async (action, status) => {
  const { friend, friendship } = await api.createFriends();

  expect((await friend.sendRequest('POST', `/friendships/${friendship.id}/${action}`)).status).toBe(
    status,
  );
});

describe.each([
  ['declined', 'addressee', 'POST', '/decline'],
  ['cancelled', 'requester', 'DELETE', ''],
] as const)('a %s request', (_name, role, method, suffix) => {
  async function createEndedRequest() {
    const scenario = await createPendingRequest();
    await scenario[role].callApi(method, scenario.path + suffix);
    return scenario;
  }

  test.each(['/friendships', '/notifications'])('is not listed in %s', async (path) => {
    const { requester, addressee } = await createEndedRequest();

    expect([...(await requester.listItems(path)), ...(await addressee.listItems(path))]).toEqual(
      [],
    );
  });

  test.each([
    [23, true],
    [25, false],
  ])(
    'can be sent again after %i hours, for one notification with isRead %s',
    async (hourCount, isRead) => {
      const { requester, addressee } = await createEndedRequest();
      await api.queryRows(
        'update notifications set is_read = true, created_at = now() - make_interval(hours => $1)',
        [hourCount],
      );

      await requester.requestFriendship(addressee);

      expect(await addressee.listItems('/notifications')).toMatchObject([{ isRead }]);
    },
  );
});

test.each([
  [{ status: 'pending' }, ['pending']],
  [{ status: 'accepted' }, ['accepted']],
  [{ limit: '1' }, ['accepted', 'pending']],
])('lists friendships for the query %j', async (query, expectedStatuses) => {
  const { addressee, stranger } = await createPendingRequest();
  await addressee.addFriend(stranger);

  const friendships = await addressee.listItems('/friendships', query);

  expect(friendships.map((friendship) => friendship.status)).toEqual(expectedStatuses);
});
