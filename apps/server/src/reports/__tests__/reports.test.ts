import { expect, test } from 'vitest';

import { runConcurrently } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

test.each([
  [2, 'observed'],
  [3, 'hidden'],
])('leaves a log with %i simultaneous reports %s', async (reportCount, expectedState) => {
  const { author, log } = await api.createObservedLog();

  await api.createReports('log', log.id, reportCount);

  expect((await author.getLog(log.id)).state).toBe(expectedState);
});

test('counts repeated reports by one traveler once', async () => {
  const { observer, log } = await api.createObservedLog();
  const request = { targetType: 'log', targetId: log.id, reason: 'spam' };

  await runConcurrently(5, () => observer.sendRequest('POST', '/reports', request));

  expect(await api.queryRows('select from reports')).toHaveLength(1);
});

test('hides a reported comment from its reporter only', async () => {
  const { author, observer, log } = await api.createObservedLog();
  const comment = await author.createComment(log.id);

  await observer.createReport('comment', comment.id);

  expect(await observer.listComments(log.id)).toEqual([]);
  expect(await (await api.createTraveler()).listComments(log.id)).toHaveLength(1);
});

test('shows a comment with three reports only to its author, marked hidden', async () => {
  const { author, observer, log } = await api.createObservedLog();
  const comment = await observer.createComment(log.id);

  await api.createReports('comment', comment.id, 3);

  expect(await author.listComments(log.id)).toEqual([]);
  expect(await observer.listComments(log.id)).toEqual([{ ...comment, isHidden: true }]);
});

test("counts a report after its reporter's account is deleted", async () => {
  const { author, observer, log } = await api.createObservedLog();
  await observer.createReport('log', log.id);
  await observer.deleteAccount();

  await api.createReports('log', log.id, 2);

  expect((await author.getLog(log.id)).state).toBe('hidden');
});
