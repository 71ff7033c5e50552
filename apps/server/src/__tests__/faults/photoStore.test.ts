import { chmod } from 'node:fs/promises';

import { describe, expect, onTestFinished, test } from 'vitest';

import { runCleanup } from '../../cleanup/service.ts';
import { buildPhotoForm, createImage } from '../../test-utils/fixtures.ts';
import { startApiProcess } from '../../test-utils/processes.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const NOBODY_USER_ID = 65_534;
const api = setUpTestApi();
const jpeg = await createImage(1600, 1200).jpeg().toBuffer();

/** Returns the function that makes the store writable again. */
async function makeStoreReadOnly() {
  const directory = api.storageEnvironment.MEDIA_DIRECTORY;
  const userId = process.geteuid();
  await chmod(directory, 0o555);
  // Permissions do not apply to root. The API runs in this process, which runs only this file.
  process.seteuid(userId === 0 ? NOBODY_USER_ID : userId);
  async function restoreStore() {
    process.seteuid(userId);
    await chmod(directory, 0o700);
  }
  onTestFinished(restoreStore);
  return restoreStore;
}

async function sendPhoto(baseUrl: string) {
  const traveler = (await api.createTraveler()).switchServer(baseUrl);
  return traveler.sendRequest('POST', '/media', buildPhotoForm(jpeg));
}

describe.each([
  {
    state: 'read-only',
    async sendFailingUpload() {
      await makeStoreReadOnly();
      return sendPhoto(api.baseUrl);
    },
  },
  {
    // Like a full disk, a file size limit fails a write after its first bytes.
    state: 'full',
    async sendFailingUpload() {
      const environment = { ...api.storageEnvironment, TSX_DISABLE_CACHE: '1' };
      const launcher = ['/bin/sh', '-c', 'ulimit -f 1 && exec "$@"', 'sh'];
      return sendPhoto((await startApiProcess(environment, launcher)).baseUrl);
    },
  },
])('an upload to a $state store', ({ sendFailingUpload }) => {
  test('answers 503 media_unavailable', async () => {
    const response = await sendFailingUpload();

    expect(response).toMatchObject({ status: 503, errorCode: 'media_unavailable' });
  });

  test('leaves no file, and no row that a log could attach', async () => {
    await sendFailingUpload();

    expect(await api.listPhotoFiles()).toEqual([]);
    expect(await api.queryRows('select id from photos')).toEqual([]);
  });
});

describe('a read-only store', () => {
  test('still serves photos', async () => {
    const traveler = await api.createTraveler();
    const photoUrl = await traveler.uploadPhoto();

    await makeStoreReadOnly();

    expect((await traveler.sendRequest('GET', photoUrl)).status).toBe(200);
  });

  test("loses a deleted log's photo in the first clean-up after it is writable again", async () => {
    const author = await api.createTraveler();
    const log = await author.createLog({ photoUrl: await author.uploadPhoto() });
    const restoreStore = await makeStoreReadOnly();
    await author.deleteLog(log.id);
    expect(await api.listPhotoFiles()).toHaveLength(1);

    await restoreStore();
    await runCleanup(api.dependencies);

    expect(await api.listPhotoFiles()).toEqual([]);
  });
});
