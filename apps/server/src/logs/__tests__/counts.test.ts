import { expect, test } from 'vitest';

import { buildCommentRequest } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

test('keeps counts equal to rows under concurrent likes, unlikes and deletions', async () => {
  const { author, log } = await api.createObservedLog();
  const travelers = await api.createTravelers(24);
  const comments = await Promise.all(travelers.map((traveler) => traveler.createComment(log.id)));
  await Promise.all(travelers.map((traveler) => traveler.likeLog(log.id)));

  const responses = await Promise.all(
    travelers.flatMap((traveler, index) => [
      traveler.sendRequest('DELETE', `/logs/${log.id}/like`),
      traveler.sendRequest('POST', `/logs/${log.id}/comments`, buildCommentRequest()),
      ...(index % 3 === 0 ? [traveler.sendRequest('DELETE', '/account')] : []),
      traveler.sendRequest('PUT', `/logs/${log.id}/like`),
      traveler.sendRequest('PUT', `/logs/${log.id}/like`),
      traveler.sendRequest('DELETE', `/comments/${comments[index].id}`),
      author.sendRequest('DELETE', `/comments/${comments[index].id}`),
    ]),
  );

  const [rowCounts] = await api.queryRows(`select
    (select count(*)::int from likes) as like_count,
    (select count(*)::int from comments where deleted_at is null) as comment_count`);
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await api.queryRows('select like_count, comment_count from logs')).toEqual([rowCounts]);
});
