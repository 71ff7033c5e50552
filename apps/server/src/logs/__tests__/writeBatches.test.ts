// Calls that start together share one statement. HTTP requests cannot guarantee that.
import { describe, expect, test } from 'vitest';

import { updateTraveler } from '../../account/repository.ts';
import { runTransaction } from '../../db/database.ts';
import { buildLogRequest } from '../../test-utils/fixtures.ts';
import { connectSocket } from '../../test-utils/sockets.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';
import { createLog } from '../createLog.ts';
import { observeLog } from '../service.ts';

const api = setUpTestApi();

async function waitUntilBlocked() {
  const waitingSessions = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => api.queryRows(waitingSessions)).toHaveLength(1);
}

describe('a batch of new logs', () => {
  test('returns each log to its author', async () => {
    const travelers = await api.createTravelers(2);
    const [first, second] = await Promise.all(travelers.map(api.getViewer));

    const results = await Promise.all([
      createLog(api.dependencies, first, buildLogRequest({ text: 'First' })),
      createLog(api.dependencies, second, buildLogRequest({ text: 'Second' })),
    ]);

    const diaries = await Promise.all(
      travelers.map((traveler) => traveler.listItems('/records/mine')),
    );
    expect(diaries).toEqual(results.map(({ log }) => [log]));
  });

  test('counts every log of one author in the voyage', async () => {
    const traveler = await api.createTraveler();
    const author = await api.getViewer(traveler);

    await Promise.all([
      createLog(api.dependencies, author, buildLogRequest()),
      createLog(api.dependencies, author, buildLogRequest()),
    ]);

    expect(await traveler.callApi('GET', '/voyage')).toMatchObject({
      logCountAtPlanet: 2,
      totalLogCount: 2,
    });
  });

  test('refuses the second traveler who sends one id', async () => {
    const viewers = await Promise.all((await api.createTravelers(2)).map(api.getViewer));
    const request = buildLogRequest({ visibility: 'private' });

    const outcomes = await Promise.allSettled(
      viewers.map((viewer) => createLog(api.dependencies, viewer, request)),
    );

    expect(outcomes).toMatchObject([
      { value: { isCreated: true } },
      { reason: { code: 'id_conflict' } },
    ]);
  });

  test("stores a log although another author's account has just been deleted", async () => {
    const [deleted, author] = await api.createTravelers(2);
    const viewers = await Promise.all([deleted, author].map(api.getViewer));
    await deleted.deleteAccount();

    const outcomes = await Promise.allSettled(
      viewers.map((viewer) => createLog(api.dependencies, viewer, buildLogRequest())),
    );

    expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: { isCreated: true } }]);
  });

  test('locks no other author while it waits for the one with the lowest id', async () => {
    const viewers = await Promise.all((await api.createTravelers(30)).map(api.getViewer));
    const authors = viewers
      .toSorted((first, second) => first.id.localeCompare(second.id))
      .slice(0, 8);
    // PostgreSQL scans a table of this size in its stored order, where an updated row comes last.
    await api.queryRows(`update travelers set nickname = 'Last' where id = $1`, [authors[0].id]);
    await api.queryRows('analyze');

    const { results, unlockedRows } = await runTransaction(
      api.dependencies.db,
      async (transaction) => {
        await updateTraveler(transaction, authors[0].id, { nickname: 'Locked' });
        const results = authors.map((author) =>
          createLog(api.dependencies, author, buildLogRequest()),
        );
        await waitUntilBlocked();
        return {
          results,
          unlockedRows: await api.queryRows('select from travelers for no key update skip locked'),
        };
      },
    );
    await Promise.all(results);

    expect(unlockedRows).toHaveLength(29);
  });
});

describe('a batch of observations', () => {
  test("notifies each author of their own log's observer", async () => {
    const [firstAuthor, secondAuthor, ...observers] = await api.createTravelers(4);
    const [first, second] = await Promise.all(observers.map(api.getViewer));
    const [firstLog, secondLog] = [await firstAuthor.createLog(), await secondAuthor.createLog()];
    const firstSocket = await connectSocket(api.baseUrl, firstAuthor.token);
    const secondSocket = await connectSocket(api.baseUrl, secondAuthor.token);

    await Promise.all([
      observeLog(api.dependencies, first, firstLog.id),
      observeLog(api.dependencies, second, secondLog.id),
    ]);

    await expect
      .poll(() => [firstSocket.notifications, secondSocket.notifications])
      .toMatchObject([
        [{ logId: firstLog.id, actorCode: first.code }],
        [{ logId: secondLog.id, actorCode: second.code }],
      ]);
  });

  test('shows two observers of one log the same first observer', async () => {
    const [author, ...observers] = await api.createTravelers(3);
    const viewers = await Promise.all(observers.map(api.getViewer));
    const { id } = await author.createLog();

    const logs = await Promise.all(
      viewers.map((viewer) => observeLog(api.dependencies, viewer, id)),
    );

    const [{ actorCode }] = await author.listItems('/notifications');
    expect(logs.map((log) => log.firstObserverCode)).toEqual([actorCode, actorCode]);
  });

  test('refuses only the traveler who has blocked the author', async () => {
    const [author, blocker, observer] = await api.createTravelers(3);
    const viewers = await Promise.all([blocker, observer].map(api.getViewer));
    const { id } = await author.createLog();
    await blocker.createBlock({ logId: id });

    const outcomes = await Promise.allSettled(
      viewers.map((viewer) => observeLog(api.dependencies, viewer, id)),
    );

    expect(outcomes).toMatchObject([
      { reason: { code: 'not_found' } },
      { value: { firstObserverCode: observer.code } },
    ]);
  });
});
