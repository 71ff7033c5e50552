import { expect, test } from 'vitest';

import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

async function createCommentedLog() {
  const scenario = await api.createObservedLog();
  return { ...scenario, comment: await scenario.observer.createComment(scenario.log.id) };
}

type Scenario = Awaited<ReturnType<typeof createCommentedLog>>;

test('lists every kind newest first, across pages', async () => {
  const { author, observer, log } = await createCommentedLog();
  await observer.requestFriendship(author);

  const notifications = await author.listItems('/notifications', { limit: '2' });

  const common = {
    id: expect.any(String),
    createdAt: expect.any(String),
    actorCode: observer.code,
    isRead: false,
  };
  expect(notifications).toEqual([
    { ...common, kind: 'friend_request', logId: null, logExcerpt: null },
    { ...common, kind: 'comment', logId: log.id, logExcerpt: log.text },
    { ...common, kind: 'first_observation', logId: log.id, logExcerpt: log.text },
  ]);
});

test("notifies nobody of a comment by the log's author", async () => {
  const { author, log } = await createCommentedLog();

  const comment = await author.createComment(log.id);

  expect(
    await api.queryRows('select from notifications where comment_id = $1', [comment.id]),
  ).toEqual([]);
});

test("marks only the viewer's notifications as read", async () => {
  const { author } = await api.createObservedLog();
  const { author: otherAuthor } = await api.createObservedLog();

  await author.callApi('POST', '/notifications/read');

  expect(await author.listItems('/notifications')).toMatchObject([{ isRead: true }]);
  expect(await otherAuthor.listItems('/notifications')).toMatchObject([{ isRead: false }]);
});

test.each<[string, string[], (scenario: Scenario) => Promise<unknown>]>([
  ['the log is deleted', [], ({ author, log }) => author.deleteLog(log.id)],
  ['the actor is deleted', [], ({ observer }) => observer.deleteAccount()],
  [
    'the actor is blocked',
    [],
    ({ author, comment }) => author.createBlock({ commentId: comment.id }),
  ],
  ['the actor blocks', [], ({ observer, log }) => observer.createBlock({ logId: log.id })],
  [
    'the comment is deleted',
    ['first_observation'],
    ({ observer, comment }) => observer.callApi('DELETE', `/comments/${comment.id}`),
  ],
  [
    'the comment is reported',
    ['first_observation'],
    ({ author, comment }) => author.createReport('comment', comment.id),
  ],
  [
    'the comment is hidden',
    ['first_observation'],
    ({ comment }) => api.createReports('comment', comment.id, 3),
  ],
])('after %s, keeps the kinds %j', async (_name, expectedKinds, applyChange) => {
  const scenario = await createCommentedLog();

  await applyChange(scenario);

  const notifications = await scenario.author.listItems('/notifications');
  expect(notifications.map((notification) => notification.kind)).toEqual(expectedKinds);
});
