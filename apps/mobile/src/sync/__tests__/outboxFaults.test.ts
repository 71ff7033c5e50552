import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { importPhoto } from '../../application/photos';
import { createRandom } from '../../components/artwork/particles';
import { createDevice, createSignedInDevice } from '../../test-utils/devices';
import { createJsonResponse } from '../../test-utils/faultProxy';
import { proxy } from '../../test-utils/network';
import { postText, startTestRuntime, waitForOutboxAttempt } from '../../test-utils/testRuntime';
import { createTraveler } from '../../test-utils/testTraveler';
import { outboxSendRequested } from '../outboxSender';

const LOG_COUNT = 200;

/** Copies what is on disk now, so that the old process cannot save anything while it stops. */
function copyStoredState(device: FakeServices) {
  const copy = createDevice();
  device.storage.items.forEach((value, key) => copy.storage.items.set(key, value));
  device.secureStorage.items.forEach((value, key) => copy.secureStorage.items.set(key, value));
  device.photos.storedFilenames.forEach((filename) => copy.photos.storedFilenames.add(filename));
  return copy;
}

/** Fails 40% of the outbox's requests, and records each log at the moment of its creation. */
function injectRandomFaults() {
  const getRandom = createRandom('network faults');
  const record = { createdTexts: [], failedCount: 0, unavailableCount: 0, droppedCount: 0 };
  for (const route of ['POST /media', 'POST /logs']) {
    proxy.interceptRequests(route, async (forwardRequest) => {
      const sample = getRandom();
      if (sample < 0.15) {
        record.failedCount += 1;
        return null;
      }
      if (sample < 0.25) {
        record.unavailableCount += 1;
        return createJsonResponse(503, { error: { code: 'database_unavailable', message: '' } });
      }
      const response = await forwardRequest();
      if (route === 'POST /logs' && response.status === 201) {
        record.createdTexts.push(JSON.parse(response.body.toString()).text);
      }
      if (sample < 0.4) {
        record.droppedCount += 1;
        return null;
      }
      return response;
    });
  }
  return record;
}

test('200 logs arrive once and in order through failures, lost responses and restarts', async () => {
  const traveler = await createTraveler();
  const texts = Array.from({ length: LOG_COUNT }, (_, index) => `Line ${index + 1}`);
  const record = injectRandomFaults();
  const getRandom = createRandom('traveler actions');
  let device = await createSignedInDevice(traveler);
  let runtime = await startTestRuntime(device);
  let restartCount = 0;

  for (const text of texts) {
    const photo = getRandom() < 0.1 ? await importPhoto(runtime, 'file:///photo.jpg') : null;
    await postText(runtime, text, { photo, visibility: getRandom() < 0.5 ? 'public' : 'private' });
    if (getRandom() < 0.1) {
      device = copyStoredState(device);
      runtime = await startTestRuntime(device);
      restartCount += 1;
    }
  }
  while (runtime.store.getState().unsent.outbox.some((entry) => entry.refusalCode === null)) {
    runtime.store.dispatch(outboxSendRequested());
    await waitForOutboxAttempt(runtime);
  }

  expect(record.createdTexts).toEqual(texts);
  expect(await traveler.listOwnLogs()).toHaveLength(LOG_COUNT);
  expect(await traveler.sendRequest('GET /voyage')).toHaveProperty('totalLogCount', LOG_COUNT);
  const { failedCount, unavailableCount, droppedCount } = record;
  expect(Math.min(failedCount, unavailableCount, droppedCount, restartCount)).toBeGreaterThan(10);
}, 180_000);
