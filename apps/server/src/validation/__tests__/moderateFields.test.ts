import { describe, expect, test } from 'vitest';

import { buildCommentRequest, buildLogRequest } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

describe.each([
  { marker: 'rejected', status: 422, errorCode: 'moderation_rejected' },
  { marker: 'unavailable', status: 503, errorCode: 'moderation_unavailable' },
])('text whose check is $marker', ({ marker, ...expectedResponse }) => {
  const api = setUpTestApi({
    textModerator: {
      async checkText(text) {
        if (text === 'unavailable') {
          throw new Error('the check failed');
        }
        return text === 'rejected' ? 'fail' : 'pass';
      },
    },
  });

  describe.each(['text', 'region', 'photoDescription'])('in the %s', (fieldName) => {
    async function sendLog(visibility: string) {
      const author = await api.createTraveler();
      const request = buildLogRequest({
        visibility,
        photoUrl: await author.uploadPhoto(),
        [fieldName]: marker,
      });
      return {
        author,
        logId: request.id,
        response: await author.sendRequest('POST', '/logs', request),
      };
    }

    test.each(['public', 'friends'])('refuses a new %s log', async (visibility) => {
      const { response } = await sendLog(visibility);

      expect(response).toMatchObject(expectedResponse);
      expect(await api.queryRows('select id from logs')).toEqual([]);
    });

    test('does not affect a private log', async () => {
      expect((await sendLog('private')).response.status).toBe(201);
    });

    test.each(['public', 'friends'])('refuses a change to %s', async (visibility) => {
      const { author, logId } = await sendLog('private');

      const response = await author.sendRequest('PATCH', `/logs/${logId}`, { visibility });

      expect(response).toMatchObject(expectedResponse);
      expect((await author.getLog(logId)).visibility).toBe('private');
    });
  });

  test.each(['text', 'region'])("refuses an edit of a public log's %s", async (fieldName) => {
    const author = await api.createTraveler();
    const log = await author.createLog();

    expect(
      await author.sendRequest('PATCH', `/logs/${log.id}`, { [fieldName]: marker }),
    ).toMatchObject(expectedResponse);
  });

  test('refuses a comment', async () => {
    const { observer, log } = await api.createObservedLog();

    expect(
      await observer.sendRequest('POST', `/logs/${log.id}/comments`, buildCommentRequest(marker)),
    ).toMatchObject(expectedResponse);
  });
});

describe('the default moderator', () => {
  const api = setUpTestApi();

  test('refuses contact details in a public log', async () => {
    const author = await api.createTraveler();

    const response = await author.sendRequest(
      'POST',
      '/logs',
      buildLogRequest({ text: 'Write to me at luna@example.com' }),
    );

    expect(response.errorCode).toBe('moderation_rejected');
  });
});
