import { expect, test } from 'vitest';

import { runConcurrently } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

// An offensive code is never issued.
const UNKNOWN_CODE = 'KKKK';
const api = setUpTestApi();

async function createBlockedFriend() {
  const { author: blocker, friend: blocked } = await api.createFriends();
  await blocker.createBlock({ code: blocked.code });
  return { blocker, blocked };
}

test('lists the codes of blocked authors, newest first', async () => {
  const [viewer, first, second] = await api.createTravelers(3);

  await viewer.createBlock({ logId: (await first.createLog()).id });
  await viewer.createBlock({ logId: (await second.createLog()).id });

  expect(await viewer.listItems('/blocks', { limit: '1' })).toEqual([
    { code: second.code, createdAt: expect.any(String) },
    { code: first.code, createdAt: expect.any(String) },
  ]);
});

test("hides both travelers' comments from each other", async () => {
  const { observer, log } = await api.createObservedLog();
  const other = await api.createTraveler();
  const observerComment = await observer.createComment(log.id);
  const otherComment = await other.createComment(log.id);

  await observer.createBlock({ commentId: otherComment.id });

  expect(await observer.listComments(log.id)).toEqual([observerComment]);
  expect(await other.listComments(log.id)).toEqual([otherComment]);
});

test('accepts a repeated block by code', async () => {
  const { blocker, blocked } = await createBlockedFriend();

  await blocker.createBlock({ code: blocked.code });

  expect(await blocker.listItems('/blocks')).toHaveLength(1);
});

test("answers a stranger's code like an unknown one, even after a request to them", async () => {
  const [viewer, stranger] = await api.createTravelers(2);
  await viewer.requestFriendship(stranger);

  const response = await viewer.sendRequest('POST', '/blocks', { code: stranger.code });

  const { body } = await viewer.sendRequest('POST', '/blocks', { code: UNKNOWN_CODE });
  expect(response).toMatchObject({ status: 404, body });
});

test.each([
  ['blocker', 'blocked'],
  ['blocked', 'blocker'],
] as const)("answers the %s traveler's friend request like an unknown code", async (from, to) => {
  const travelers = await createBlockedFriend();

  const response = await travelers[from].sendRequest('POST', '/friendships', {
    code: travelers[to].code,
  });

  const { body } = await travelers[from].sendRequest('POST', '/friendships', {
    code: UNKNOWN_CODE,
  });
  expect(response).toMatchObject({ status: 404, body });
});

test('restores public logs but not the friendship on unblocking', async () => {
  const { blocker, blocked } = await createBlockedFriend();
  const log = await blocked.createLog();

  await blocker.callApi('DELETE', `/blocks/${blocked.code.toLowerCase()}`);

  expect(await blocker.listIds('/feed')).toEqual([log.id]);
  expect(await blocker.listItems('/friendships')).toEqual([]);
});

test('does not let the blocked traveler remove the block', async () => {
  const { blocker, blocked } = await createBlockedFriend();

  await blocked.callApi('DELETE', `/blocks/${blocker.code}`);

  expect(await blocker.listItems('/blocks')).toHaveLength(1);
});

test.each([{}, { code: 'K7QM', logId: '00000000-0000-4000-8000-000000000000' }])(
  'refuses the target %j',
  async (target) => {
    const response = await (await api.createTraveler()).sendRequest('POST', '/blocks', target);

    expect(response).toMatchObject({ status: 400, errorCode: 'invalid_request' });
  },
);

test('leaves no friendship when it races an accept and a new request', async () => {
  await runConcurrently(20, async () => {
    const { author, observer, log } = await api.createObservedLog();
    const friendship = await observer.requestFriendship(author);

    await Promise.all([
      observer.createBlock({ logId: log.id }),
      author.sendRequest('POST', `/friendships/${friendship.id}/accept`),
      author.sendRequest('POST', '/friendships', { code: observer.code }),
    ]);
  });

  expect(await api.queryRows('select id from friendships')).toEqual([]);
});
