// Calls that start together share one statement. HTTP requests cannot guarantee that.
import { expect, test } from 'vitest';

import { runSequentially } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';
import type { TestTraveler } from '../../test-utils/testTraveler.ts';
import { listFeedLogs } from '../service.ts';

const api = setUpTestApi();

async function listFeedsInOneBatch(travelers: TestTraveler[]) {
  const viewers = await Promise.all(travelers.map(api.getViewer));
  const pages = await Promise.all(
    viewers.map((viewer) => listFeedLogs(api.dependencies.db, viewer.id, { limit: 20 })),
  );
  return pages.map((page) => page.items);
}

test('shows a friends log only to the friend', async () => {
  const { author, friend } = await api.createFriends();
  const stranger = await api.createTraveler();
  const { id } = await author.createLog({ visibility: 'friends' });

  const feeds = await listFeedsInOneBatch([friend, stranger, friend]);

  expect(feeds).toMatchObject([[{ id }], [], [{ id }]]);
});

test.each<[string, (viewer: TestTraveler, logId: string) => Promise<unknown>]>([
  ['block', (viewer, logId) => viewer.createBlock({ logId })],
  ['report', (viewer, logId) => viewer.createReport('log', logId)],
])("applies a %s only to its traveler's page", async (_name, excludeLog) => {
  const { observer, log } = await api.createObservedLog();
  const other = await api.createTraveler();
  await excludeLog(observer, log.id);

  const feeds = await listFeedsInOneBatch([other, observer, other]);

  expect(feeds).toEqual([[log], [], [log]]);
});

test("marks each viewer's own like and save", async () => {
  const { observer, log } = await api.createObservedLog();
  const other = await api.createTraveler();
  await observer.likeLog(log.id);
  await other.saveLog(log.id);

  const feeds = await listFeedsInOneBatch([observer, other]);

  expect(feeds).toMatchObject([
    [{ isLiked: true, isSaved: false }],
    [{ isLiked: false, isSaved: true }],
  ]);
});

test('counts the comments that each viewer can see', async () => {
  const { observer, log } = await api.createObservedLog();
  const reporter = await api.createTraveler();
  await reporter.createReport('comment', (await observer.createComment(log.id)).id);

  const feeds = await listFeedsInOneBatch([observer, reporter]);

  expect(feeds).toMatchObject([[{ commentCount: 1 }], [{ commentCount: 0 }]]);
});

test("applies each call's cursor and limit", async () => {
  const [author, traveler] = await api.createTravelers(2);
  await runSequentially(4, () => author.createLog());
  const viewer = await api.getViewer(traveler);
  const logs = await traveler.listItems('/feed');
  const { nextCursor } = await traveler.callApi('GET', '/feed?limit=1');

  const pages = await Promise.all([
    listFeedLogs(api.dependencies.db, viewer.id, { limit: 1 }),
    listFeedLogs(api.dependencies.db, viewer.id, { limit: 2, cursor: nextCursor }),
  ]);

  expect(pages.map((page) => page.items)).toEqual([logs.slice(0, 1), logs.slice(1, 3)]);
});
