import { mkdir, rm, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { describe, expect, test } from 'vitest';

import { runCleanup } from '../../cleanup/service.ts';
import { buildLogRequest, listSortedStatuses, runConcurrently } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

async function createLogWithPhoto() {
  const author = await api.createTraveler();
  return { author, log: await author.createLog({ photoUrl: await author.uploadPhoto() }) };
}

describe('attaching', () => {
  test('gives the log its URL, description and aspect ratio', async () => {
    const author = await api.createTraveler();
    const photo = { photoUrl: await author.uploadPhoto(), photoDescription: 'A blue wall' };

    expect(await author.createLog(photo)).toMatchObject({ ...photo, photoAspectRatio: 2 });
  });

  test("refuses another traveler's upload and stores no log", async () => {
    const [author, other] = await api.createTravelers(2);
    const request = buildLogRequest({ photoUrl: await other.uploadPhoto() });

    const response = await author.sendRequest('POST', '/logs', request);

    expect(response).toMatchObject({ status: 400, errorCode: 'photo_not_found' });
    expect((await author.callApi('GET', '/voyage')).totalLogCount).toBe(0);
  });

  test.each(['/media/../secret', 'photo.jpg', '/media/00000000-0000-4000-8000-000000000000'])(
    'refuses the photoUrl %s',
    async (photoUrl) => {
      const author = await api.createTraveler();

      const response = await author.sendRequest('POST', '/logs', buildLogRequest({ photoUrl }));

      expect(response.errorCode).toBe('photo_not_found');
    },
  );

  test('gives an upload to one of two simultaneous logs', async () => {
    const author = await api.createTraveler();
    const photoUrl = await author.uploadPhoto();

    const responses = await runConcurrently(2, () =>
      author.sendRequest('POST', '/logs', buildLogRequest({ photoUrl })),
    );

    expect(listSortedStatuses(responses)).toEqual([201, 400]);
  });

  test('acknowledges replays of a log whose photo is already attached', async () => {
    const author = await api.createTraveler();
    const request = buildLogRequest({ photoUrl: await author.uploadPhoto() });

    const responses = await runConcurrently(3, () => author.sendRequest('POST', '/logs', request));

    expect(listSortedStatuses(responses)).toEqual([200, 200, 201]);
  });
});

test('does not serve an unattached upload to another traveler', async () => {
  const [owner, other] = await api.createTravelers(2);

  expect((await other.sendRequest('GET', await owner.uploadPhoto())).status).toBe(404);
});

test('removes the file with its log', async () => {
  const { author, log } = await createLogWithPhoto();

  await author.deleteLog(log.id);

  expect(await api.listPhotoFiles()).toEqual([]);
});

test('removes attached and unattached files with the account', async () => {
  const { author } = await createLogWithPhoto();
  await author.uploadPhoto();

  await author.deleteAccount();

  expect(await api.listPhotoFiles()).toEqual([]);
});

describe('the clean-up job', () => {
  test('removes only uploads that have been unattached for a day', async () => {
    const { author, log } = await createLogWithPhoto();
    await author.uploadPhoto();
    await api.queryRows(`update photos set created_at = now() - interval '25 hours'`);
    const recentPhotoUrl = await author.uploadPhoto();

    await runConcurrently(2, () => runCleanup(api.dependencies));

    const expectedFiles = [log.photoUrl, recentPhotoUrl].map((url) => `${basename(url)}.jpg`);
    expect((await api.listPhotoFiles()).sort()).toEqual(expectedFiles.sort());
  });

  test('retries a removal that failed when the log was deleted', async () => {
    const { author, log } = await createLogWithPhoto();
    const path = api.dependencies.photoStore.getPath(basename(log.photoUrl));
    // A directory at the photo's path makes the removal fail, even for root.
    await rm(path);
    await mkdir(path);
    await author.deleteLog(log.id);
    await rm(path, { recursive: true });
    await writeFile(path, 'photo');

    await runCleanup(api.dependencies);

    expect(await api.listPhotoFiles()).toEqual([]);
  });
});
