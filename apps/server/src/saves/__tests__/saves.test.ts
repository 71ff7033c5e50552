import { expect, test } from 'vitest';

import { runConcurrently, runSequentially } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

test('lists a repeatedly saved log once', async () => {
  const { observer, log } = await api.createObservedLog();

  await runConcurrently(3, () => observer.saveLog(log.id));

  expect(await observer.listItems('/records/saved')).toEqual([{ ...log, isSaved: true }]);
});

test('lists the latest saved log first, across pages', async () => {
  const author = await api.createTraveler();
  const [first, second, third] = await runSequentially(3, () => author.createLog());
  for (const log of [second, third, first]) {
    await author.saveLog(log.id);
  }

  expect(await author.listIds('/records/saved', { limit: '1' })).toEqual([
    first.id,
    third.id,
    second.id,
  ]);
});

test('removes a save without access to the log', async () => {
  const { author, observer, log } = await api.createObservedLog();
  await observer.saveLog(log.id);
  await author.updateLog(log.id, { visibility: 'private' });

  await observer.callApi('DELETE', `/logs/${log.id}/save`);

  expect(await api.queryRows('select * from saves')).toEqual([]);
});
