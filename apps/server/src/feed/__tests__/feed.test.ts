import { SYNODIC_MONTH_DAYS } from '@moonline/domain';
import { describe, expect, test } from 'vitest';

import { getTimeDaysAgo, runConcurrently, runSequentially } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';
import { MAX_SPAN_LOG_COUNT } from '../repository.ts';

const OTHER_PHASE_TIME = getTimeDaysAgo(10);
const api = setUpTestApi();

describe('listFeedLogs', () => {
  test('is empty on a new server', async () => {
    const viewer = await api.createTraveler();

    expect(await viewer.callApi('GET', '/feed')).toEqual({ items: [], nextCursor: null });
  });

  test('has public logs of the current phase only, from any lunation', async () => {
    const [author, viewer] = await api.createTravelers(2);
    const log = await author.createLog({ writtenAt: getTimeDaysAgo(3 * SYNODIC_MONTH_DAYS) });
    await author.createLog({ writtenAt: OTHER_PHASE_TIME });

    expect(await viewer.listIds('/feed')).toEqual([log.id]);
  });

  test("has friends logs of any phase, with their author's code", async () => {
    const { author, friend } = await api.createFriends();
    const log = await author.createLog({ visibility: 'friends', writtenAt: OTHER_PHASE_TIME });

    expect(await friend.listItems('/feed')).toMatchObject([
      { id: log.id, authorCode: author.code },
    ]);
  });

  test("has a friend's log that many friends logs of a stranger have followed", async () => {
    const { author, friend } = await api.createFriends();
    const stranger = await api.createTraveler();
    const log = await author.createLog({ visibility: 'friends' });
    await runConcurrently(MAX_SPAN_LOG_COUNT, () => stranger.createLog({ visibility: 'friends' }));

    expect(await friend.listIds('/feed')).toEqual([log.id]);
  });

  test('has no friends logs of a traveler whose request is pending', async () => {
    const [author, viewer] = await api.createTravelers(2);
    await viewer.requestFriendship(author);
    await author.createLog({ visibility: 'friends' });

    expect(await viewer.listIds('/feed')).toEqual([]);
  });

  test('orders logs by their first publication', async () => {
    const [author, viewer] = await api.createTravelers(2);
    const publishedLast = await author.createLog({ visibility: 'private' });
    const publishedFirst = await author.createLog();
    await author.updateLog(publishedLast.id, { visibility: 'public' });
    await author.updateLog(publishedFirst.id, { visibility: 'private' });
    await author.updateLog(publishedFirst.id, { visibility: 'public' });

    expect(await viewer.listIds('/feed')).toEqual([publishedLast.id, publishedFirst.id]);
  });

  test.each(['1', '3', '7', '50'])(
    'merges public and friends logs in pages of %s',
    async (limit) => {
      const [viewer, stranger, requester, addressee] = await api.createTravelers(4);
      await requester.addFriend(viewer);
      await viewer.addFriend(addressee);
      // Runs of each kind give pages with a full, a partial and an empty public part.
      const authors = [
        ...Array(4).fill(requester),
        stranger,
        addressee,
        ...Array(5).fill(stranger),
        requester,
        addressee,
        ...Array(4).fill(stranger),
        addressee,
      ];
      const logs = await runSequentially(authors.length, (index) =>
        authors[index].createLog({
          visibility: authors[index] === stranger ? 'public' : 'friends',
        }),
      );

      expect(await viewer.listIds('/feed', { limit })).toEqual(logs.map((log) => log.id).reverse());
    },
  );

  test('neither skips nor repeats logs that were published in the same millisecond', async () => {
    const { author, friend } = await api.createFriends();
    const logs = await runSequentially(10, (index) =>
      author.createLog({ visibility: index % 2 ? 'public' : 'friends' }),
    );
    await api.queryRows('update logs set published_at = now()');

    const logIds = await friend.listIds('/feed', { limit: '2' });

    expect(logIds.sort()).toEqual(logs.map((log) => log.id).sort());
  });

  test('has 20 logs in a page by default', async () => {
    const [author, viewer] = await api.createTravelers(2);
    await runSequentially(21, () => author.createLog());

    expect((await viewer.callApi('GET', '/feed')).items).toHaveLength(20);
  });
});

describe('getOldestVeiledLog', () => {
  test('returns the card of the earliest unobserved log of this phase', async () => {
    const { author, observer } = await api.createObservedLog();
    await author.createLog({ writtenAt: OTHER_PHASE_TIME });
    const { id, moonPhase, region } = await author.createLog();
    await author.createLog();

    expect(await observer.callApi('GET', '/feed/oldest-veiled')).toEqual({
      log: { id, state: 'veiled', moonPhase, region },
    });
  });

  test("offers neither the viewer's own log nor that of a blocked author", async () => {
    const [author, viewer] = await api.createTravelers(2);
    await viewer.createLog();
    await viewer.createBlock({ logId: (await author.createLog()).id });

    expect(await viewer.callApi('GET', '/feed/oldest-veiled')).toEqual({ log: null });
  });
});
