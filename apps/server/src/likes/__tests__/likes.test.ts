import { expect, test } from 'vitest';

import { runConcurrently } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

test('counts repeated likes once', async () => {
  const { author, observer, log } = await api.createObservedLog();

  await runConcurrently(3, () => observer.likeLog(log.id));

  expect(await observer.getLog(log.id)).toMatchObject({ likeCount: 1, isLiked: true });
  expect(await author.getLog(log.id)).toMatchObject({ likeCount: 1, isLiked: false });
});

test('counts repeated unlikes once', async () => {
  const { observer, log } = await api.createObservedLog();
  await observer.likeLog(log.id);

  await runConcurrently(3, () => observer.callApi('DELETE', `/logs/${log.id}/like`));

  expect(await observer.getLog(log.id)).toMatchObject({ likeCount: 0, isLiked: false });
});

test('removes a like without access to the log', async () => {
  const { author, observer, log } = await api.createObservedLog();
  await observer.likeLog(log.id);
  await author.updateLog(log.id, { visibility: 'private' });

  await observer.callApi('DELETE', `/logs/${log.id}/like`);

  expect((await author.getLog(log.id)).likeCount).toBe(0);
});
