import { describe, expect, test } from 'vitest';

import {
  buildCommentRequest,
  listSortedStatuses,
  runConcurrently,
  runSequentially,
} from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

test("shows a normalized comment with its author's code", async () => {
  const { author, observer, log } = await api.createObservedLog();

  const { id, createdAt } = await observer.createComment(log.id, ' So\ntrue ');

  expect(await author.listComments(log.id)).toEqual([
    {
      id,
      createdAt,
      text: 'So true',
      authorCode: observer.code,
      isLogAuthor: false,
      isViewerAuthor: false,
      isHidden: false,
    },
  ]);
});

test("gives the comments of the log's author no code", async () => {
  const { author, observer, log } = await api.createObservedLog();

  await author.createComment(log.id);

  expect(await observer.listComments(log.id)).toMatchObject([
    { authorCode: null, isLogAuthor: true },
  ]);
});

test('lists comments oldest first, across pages', async () => {
  const { observer, log } = await api.createObservedLog();
  const comments = await runSequentially(5, () => observer.createComment(log.id));

  expect(await observer.listItems(`/logs/${log.id}/comments`, { limit: '2' })).toEqual(comments);
});

test('counts a thread that is longer than a page', async () => {
  const { observer, log } = await api.createObservedLog();

  await runConcurrently(55, () => observer.createComment(log.id));

  expect((await observer.getLog(log.id)).commentCount).toBe(55);
});

test.each([
  ['text_too_long', 'a'.repeat(141)],
  ['text_empty', '\n'],
])('refuses a comment with %s', async (errorCode, text) => {
  const { observer, log } = await api.createObservedLog();

  const response = await observer.sendRequest(
    'POST',
    `/logs/${log.id}/comments`,
    buildCommentRequest(text),
  );

  expect(response).toMatchObject({ status: 400, errorCode });
});

test('stores and notifies once for simultaneous requests with one id', async () => {
  const { observer, log } = await api.createObservedLog();
  const request = buildCommentRequest();

  const responses = await runConcurrently(3, () =>
    observer.sendRequest('POST', `/logs/${log.id}/comments`, request),
  );

  expect(listSortedStatuses(responses)).toEqual([200, 200, 201]);
  expect(await api.queryRows(`select from notifications where kind = 'comment'`)).toHaveLength(1);
});

test("refuses the id of another traveler's comment", async () => {
  const { author, observer, log } = await api.createObservedLog();
  const { id } = await observer.createComment(log.id);

  const response = await author.sendRequest('POST', `/logs/${log.id}/comments`, {
    id,
    text: 'Hello',
  });

  expect(response).toMatchObject({ status: 409, errorCode: 'id_conflict' });
});

test.each([
  ['author', 1],
  ['friend', 1],
  ['stranger', 0],
] as const)(
  'shows the %s %i of the friends-only comments on a log made public',
  async (role, expectedCount) => {
    const { author, friend } = await api.createFriends();
    const stranger = await api.createTraveler();
    const log = await author.createLog({ visibility: 'friends' });
    await friend.createComment(log.id);
    await author.updateLog(log.id, { visibility: 'public' });
    await stranger.observeLog(log.id);
    const viewer = { author, friend, stranger }[role];

    expect(await viewer.listComments(log.id)).toHaveLength(expectedCount);
    expect((await viewer.getLog(log.id)).commentCount).toBe(expectedCount);
  },
);

describe('deleteComment', () => {
  test.each(['author', 'observer'] as const)(
    "lets the log's %s erase the observer's comment",
    async (role) => {
      const scenario = await api.createObservedLog();
      const comment = await scenario.observer.createComment(scenario.log.id);

      await scenario[role].callApi('DELETE', `/comments/${comment.id}`);

      expect(await api.queryRows('select text, deleted_at from comments')).toEqual([
        { text: '', deleted_at: expect.any(Date) },
      ]);
    },
  );

  test('removes the comment from the list', async () => {
    const { observer, log } = await api.createObservedLog();
    const comment = await observer.createComment(log.id);

    await observer.callApi('DELETE', `/comments/${comment.id}`);

    expect(await observer.listComments(log.id)).toEqual([]);
  });
});

test.each(['author', 'observer'] as const)(
  "hides the observer's comment from other readers when the %s blocks the other",
  async (role) => {
    const scenario = await api.createObservedLog();
    const logId = scenario.log.id;
    const { id: commentId } = await scenario.observer.createComment(logId);
    const reader = await api.createTraveler();

    await scenario[role].createBlock(role === 'author' ? { commentId } : { logId });

    expect(await reader.listComments(logId)).toEqual([]);
  },
);

test("lets the log's author delete a comment that they have reported", async () => {
  const { author, observer, log } = await api.createObservedLog();
  const comment = await observer.createComment(log.id);
  await author.createReport('comment', comment.id);

  await author.callApi('DELETE', `/comments/${comment.id}`);

  expect(await observer.listComments(log.id)).toEqual([]);
});

test('erases the comments of a deleted log', async () => {
  const { author, observer, log } = await api.createObservedLog();
  await observer.createComment(log.id);

  await author.deleteLog(log.id);

  expect(await api.queryRows('select text from comments')).toEqual([{ text: '' }]);
});
