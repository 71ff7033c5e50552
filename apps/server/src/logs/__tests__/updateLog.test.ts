import { describe, expect, test } from 'vitest';

import { runSequentially } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

describe('a change of visibility', () => {
  test('veils a log that becomes public, with its broadened region', async () => {
    const [author, viewer] = await api.createTravelers(2);
    const log = await author.createLog({ visibility: 'private' });

    await author.updateLog(log.id, { visibility: 'public', region: 'Portugal' });

    expect(await viewer.getLog(log.id)).toMatchObject({ state: 'veiled', region: 'Portugal' });
  });

  test.each(['public', 'friends'])('to %s applies the limit of 140', async (visibility) => {
    const author = await api.createTraveler();
    const log = await author.createLog({ visibility: 'private', text: 'a'.repeat(141) });

    const response = await author.sendRequest('PATCH', `/logs/${log.id}`, { visibility });

    expect(response).toMatchObject({ status: 400, errorCode: 'text_too_long' });
  });

  test('keeps the first observer', async () => {
    const { author, observer, log } = await api.createObservedLog();
    await author.updateLog(log.id, { visibility: 'private' });

    const updatedLog = await author.updateLog(log.id, { visibility: 'public' });

    expect(updatedLog).toMatchObject({ state: 'observed', firstObserverCode: observer.code });
  });

  test('keeps a log hidden', async () => {
    const { author, log } = await api.createObservedLog();
    await api.createReports('log', log.id, 3);
    await author.updateLog(log.id, { visibility: 'private' });

    expect((await author.updateLog(log.id, { visibility: 'public' })).state).toBe('hidden');
  });
});

describe('an edit of the text', () => {
  test.each(['private', 'public'])('changes an unread %s log', async (visibility) => {
    const author = await api.createTraveler();
    const log = await author.createLog({ visibility, text: 'Teh moon' });

    await author.updateLog(log.id, { text: ' The\nmoon' });

    expect(await author.listItems('/records/mine', { searchText: 'the moon' })).toMatchObject([
      { text: 'The moon' },
    ]);
  });

  test('is refused after an observation, even if the log is private again', async () => {
    const { author, log } = await api.createObservedLog();
    await author.updateLog(log.id, { visibility: 'private' });

    const response = await author.sendRequest('PATCH', `/logs/${log.id}`, { text: 'Edited' });

    expect(response).toMatchObject({ status: 409, errorCode: 'log_not_editable' });
  });

  test.each([[['friends']], [['friends', 'private']], [['private', 'friends', 'public']]])(
    'is refused after the visibilities %j',
    async ([firstVisibility, ...laterVisibilities]) => {
      const author = await api.createTraveler();
      const log = await author.createLog({ visibility: firstVisibility });
      for (const visibility of laterVisibilities) {
        await author.updateLog(log.id, { visibility });
      }

      const response = await author.sendRequest('PATCH', `/logs/${log.id}`, { text: 'Edited' });

      expect(response.errorCode).toBe('log_not_editable');
    },
  );

  test('that races an observation lands first or is refused', async () => {
    const [author, viewer] = await api.createTravelers(2);

    await runSequentially(30, async () => {
      const log = await author.createLog({ text: 'Original' });

      const [edit, observedLog] = await Promise.all([
        author.sendRequest('PATCH', `/logs/${log.id}`, { text: 'Edited' }),
        viewer.observeLog(log.id),
      ]);

      expect([edit.status, observedLog.text, (await author.getLog(log.id)).text]).toBeOneOf([
        [200, 'Edited', 'Edited'],
        [409, 'Original', 'Original'],
      ]);
    });
  });
});

test("erases a deleted log's content and keeps its row", async () => {
  const author = await api.createTraveler();
  const log = await author.createLog({
    musicUrl: 'youtu.be/abcdefghijk',
    photoUrl: await author.uploadPhoto(),
    photoDescription: 'A blue wall',
  });

  await author.deleteLog(log.id);

  expect(await api.queryRows('select * from logs')).toMatchObject([
    {
      id: log.id,
      text: '',
      search_text: '',
      region: '',
      music_url: null,
      photo_id: null,
      photo_description: null,
      deleted_at: expect.any(Date),
    },
  ]);
});
