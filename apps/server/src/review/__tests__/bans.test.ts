import { expect, test } from 'vitest';

import { buildCommentRequest, buildLogRequest } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

async function createBannedTraveler() {
  const { author: other, observer: banned, log: otherLog } = await api.createObservedLog();
  const publicLog = await banned.createLog();
  await banned.createComment(otherLog.id);
  await banned.requestFriendship(other);
  await api.runReviewCommand('ban', banned.code);
  return { banned, other, publicLog, otherLog };
}

type Scenario = Awaited<ReturnType<typeof createBannedTraveler>>;

test.each<[string, (scenario: Scenario) => [string, string, unknown?]]>([
  ['a public log', () => ['POST', '/logs', buildLogRequest()]],
  ['a friends log', () => ['POST', '/logs', buildLogRequest({ visibility: 'friends' })]],
  [
    'a change to friends',
    ({ publicLog }) => ['PATCH', `/logs/${publicLog.id}`, { visibility: 'friends' }],
  ],
  ['a comment', ({ otherLog }) => ['POST', `/logs/${otherLog.id}/comments`, buildCommentRequest()]],
  ['an observation', ({ otherLog }) => ['POST', `/logs/${otherLog.id}/observe`]],
  [
    'a report',
    ({ otherLog }) => [
      'POST',
      '/reports',
      { targetType: 'log', targetId: otherLog.id, reason: 'spam' },
    ],
  ],
  ['a friend request', ({ other }) => ['POST', '/friendships', { code: other.code }]],
])('refuses %s from a banned traveler', async (_name, getRequest) => {
  const scenario = await createBannedTraveler();

  const response = await scenario.banned.sendRequest(...getRequest(scenario));

  expect(response).toMatchObject({ status: 403, errorCode: 'traveler_banned' });
});

test.each(['/feed', '/notifications', '/friendships', '/logs/:id/comments'])(
  'omits a banned traveler from %s',
  async (path) => {
    const { other, otherLog } = await createBannedTraveler();

    expect(await other.listItems(path.replace(':id', otherLog.id))).toEqual([]);
  },
);

test("keeps a banned traveler's private diary working", async () => {
  const { banned, publicLog } = await createBannedTraveler();

  const privateLog = await banned.createLog({ visibility: 'private' });
  await banned.updateLog(publicLog.id, { visibility: 'private' });

  expect(await banned.listIds('/records/mine')).toEqual([privateLog.id, publicLog.id]);
});

test('shows shared content again after unban', async () => {
  const { banned, other, publicLog } = await createBannedTraveler();

  await api.runReviewCommand('unban', banned.code.toLowerCase());

  expect(await other.listIds('/feed')).toEqual([publicLog.id]);
});
