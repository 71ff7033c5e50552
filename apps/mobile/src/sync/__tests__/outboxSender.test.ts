import { waitFor } from '@testing-library/react-native';

import { discardEntry } from '../../application/outbox';
import { importPhoto } from '../../application/photos';
import { recoverAccount } from '../../application/signIn';
import { advanceClock } from '../../test-utils/clock';
import { createSignedInDevice, suspendAndResumeApp } from '../../test-utils/devices';
import { createJsonResponse } from '../../test-utils/faultProxy';
import {
  proxy,
  waitForNetworkIdle,
  waitForRealtimeConnection,
  waitForRequest,
} from '../../test-utils/network';
import { postText, startTestRuntime, waitForOutboxAttempt } from '../../test-utils/testRuntime';
import { createTraveler, type TestTraveler } from '../../test-utils/testTraveler';
import type { Runtime } from '../runtime';

const DAY_MS = 86_400_000;

async function startOutbox() {
  const traveler = await createTraveler();
  const device = await createSignedInDevice(traveler);
  const runtime = await startTestRuntime(device);
  await waitForRealtimeConnection();

  async function reconnectDevice() {
    await waitForOutboxAttempt(runtime);
    proxy.clearFaults();
    device.connectivity.setOnline(false);
    device.connectivity.setOnline(true);
    await waitForOutboxAttempt(runtime);
  }
  return { traveler, device, runtime, reconnectDevice };
}

function getOutbox({ store }: Runtime) {
  return store.getState().unsent.outbox;
}

async function listSentTexts(traveler: TestTraveler) {
  return (await traveler.listOwnLogs()).map((log) => log.text);
}

test('a queued log keeps the time and the phase of writing', async () => {
  const { traveler, device, runtime, reconnectDevice } = await startOutbox();
  device.connectivity.setOnline(false);
  advanceClock(-15 * DAY_MS);
  await postText(runtime, 'In a tunnel');
  advanceClock(15 * DAY_MS);

  await reconnectDevice();

  expect(await traveler.listOwnLogs()).toMatchObject([
    { moonPhase: 'new', writtenAt: expect.stringContaining('2025-02-27') },
  ]);
});

test('sends when the app returns to the foreground', async () => {
  const { device, runtime } = await startOutbox();
  proxy.respondWithError('POST /logs', 429, 'rate_limited', { 'retry-after': '3600' });
  await postText(runtime, 'In a tunnel');
  await waitForOutboxAttempt(runtime);
  proxy.clearFaults();

  await suspendAndResumeApp(device);

  await waitFor(() => expect(getOutbox(runtime)).toEqual([]));
});

test.each([
  [429, 'rate_limited'],
  [500, 'internal_error'],
  [503, 'database_unavailable'],
] as const)('retries by itself after %i %s', async (status, errorCode) => {
  const { traveler, runtime } = await startOutbox();
  proxy.respondWithError('POST /logs', status, errorCode);
  await postText(runtime, 'In a tunnel');
  await waitForOutboxAttempt(runtime);

  proxy.clearFaults();

  await waitFor(() => expect(getOutbox(runtime)).toEqual([]));
  expect(await listSentTexts(traveler)).toEqual(['In a tunnel']);
});

test('keeps a log that a maintenance page answered with status 200', async () => {
  const { runtime } = await startOutbox();
  proxy.respondWithHtml('POST /logs', 200);

  await postText(runtime, 'In a tunnel');

  await waitForOutboxAttempt(runtime);
  expect(getOutbox(runtime)).toMatchObject([{ text: 'In a tunnel', refusalCode: null }]);
});

test('a failed log is not overtaken by a later one', async () => {
  const { runtime } = await startOutbox();
  proxy.failRequests('POST /logs');

  await postText(runtime, 'First');
  await postText(runtime, 'Second');

  await waitForOutboxAttempt(runtime);
  const attemptedTexts = proxy.listRequests('POST /logs').map(({ body }) => JSON.parse(body).text);
  expect(new Set(attemptedTexts)).toEqual(new Set(['First']));
});

describe('a refused log', () => {
  async function startWithRefusedLog() {
    const context = await startOutbox();
    context.device.connectivity.setOnline(false);
    await postText(context.runtime, 'someone@example.com', { visibility: 'public' });
    await postText(context.runtime, 'A later line');
    await context.reconnectDevice();
    return context;
  }

  test('stays in the outbox and blocks no later log', async () => {
    const { traveler, runtime } = await startWithRefusedLog();

    expect(getOutbox(runtime)).toMatchObject([{ refusalCode: 'moderation_rejected' }]);
    expect(await listSentTexts(traveler)).toEqual(['A later line']);
  });

  test('is not sent again by itself', async () => {
    const { reconnectDevice } = await startWithRefusedLog();

    await reconnectDevice();

    expect(proxy.listRequests('POST /logs')).toHaveLength(2);
  });
});

describe('discarding', () => {
  test('deletes a log that a request with a lost response had published', async () => {
    const { traveler, device, runtime, reconnectDevice } = await startOutbox();
    proxy.dropResponses('POST /logs');
    await postText(runtime, 'In a tunnel', { visibility: 'public' });
    await waitForOutboxAttempt(runtime);
    device.connectivity.setOnline(false);
    expect(await listSentTexts(traveler)).toEqual(['In a tunnel']);

    await discardEntry(runtime, getOutbox(runtime)[0].id);
    await reconnectDevice();

    expect(await listSentTexts(traveler)).toEqual([]);
  });

  test('a log that never reached the server blocks no later log', async () => {
    const { traveler, device, runtime, reconnectDevice } = await startOutbox();
    device.connectivity.setOnline(false);
    await postText(runtime, 'Discarded');
    await postText(runtime, 'Kept');

    await discardEntry(runtime, getOutbox(runtime)[0].id);
    await reconnectDevice();

    expect(await listSentTexts(traveler)).toEqual(['Kept']);
  });

  test('deletes a log whose request was in flight', async () => {
    const { traveler, runtime } = await startOutbox();
    const releaseRequests = proxy.holdRequests('POST /logs');
    await postText(runtime, 'In a tunnel');
    await waitForRequest('POST /logs');

    await discardEntry(runtime, getOutbox(runtime)[0].id);
    releaseRequests();

    await waitForOutboxAttempt(runtime);
    expect(await listSentTexts(traveler)).toEqual([]);
  });
});

describe('an uploaded photo whose log has not been acknowledged', () => {
  async function startWithUploadedPhoto() {
    const context = await startOutbox();
    const photo = await importPhoto(context.runtime, 'file:///picker/photo.jpg');
    proxy.respondWithError('POST /logs', 429, 'rate_limited', { 'retry-after': '3600' });
    await postText(context.runtime, 'With a photo', { photo });
    await waitForOutboxAttempt(context.runtime);
    return context;
  }

  test('stays on the phone until the acknowledgement', async () => {
    const { device, reconnectDevice } = await startWithUploadedPhoto();
    expect(device.photos.storedFilenames.size).toBe(1);

    await reconnectDevice();

    await waitFor(() => expect(device.photos.storedFilenames.size).toBe(0));
  });

  test('is not uploaded again by a retry', async () => {
    const { reconnectDevice } = await startWithUploadedPhoto();

    await reconnectDevice();

    expect(proxy.listRequests('POST /media')).toHaveLength(1);
  });

  test('is uploaded again after photo_not_found', async () => {
    const { traveler, device, runtime } = await startWithUploadedPhoto();
    proxy.interceptRequests('POST /logs', async () => {
      proxy.clearFaults();
      return createJsonResponse(400, { error: { code: 'photo_not_found', message: 'expired' } });
    });

    await suspendAndResumeApp(device);

    await waitForOutboxAttempt(runtime);
    expect(proxy.listRequests('POST /media')).toHaveLength(2);
    expect(await traveler.listOwnLogs()).toMatchObject([{ photoUrl: expect.any(String) }]);
  });
});

describe('after a switch to another account', () => {
  test('the outbox and its photos wait for their own account', async () => {
    const { traveler, runtime } = await startOutbox();
    const otherTraveler = await createTraveler();
    proxy.failRequests('POST /media');
    await postText(runtime, 'Mine', { photo: await importPhoto(runtime, 'file:///photo.jpg') });

    await recoverAccount(runtime, otherTraveler.recoveryCode);
    proxy.clearFaults();
    await waitForNetworkIdle();
    expect(getOutbox(runtime)).toEqual([]);

    await recoverAccount(runtime, traveler.recoveryCode);
    await waitFor(() => expect(getOutbox(runtime)).toEqual([]));
    expect(await traveler.listOwnLogs()).toMatchObject([
      { text: 'Mine', photoUrl: expect.any(String) },
    ]);
    expect(await listSentTexts(otherTraveler)).toEqual([]);
  });

  test("a late acknowledgement stays out of the other account's state", async () => {
    const { runtime } = await startOutbox();
    const { waitUntilHeld, releaseResponse } = proxy.holdNextResponse('POST /logs');
    await postText(runtime, 'A private line');
    await waitUntilHeld();
    await recoverAccount(runtime, (await createTraveler()).recoveryCode);
    await waitFor(() => expect(JSON.stringify(runtime.store.getState())).toContain('"earth"'));

    releaseResponse();

    await waitForNetworkIdle();
    expect(JSON.stringify(runtime.store.getState())).not.toContain('A private line');
  });
});
