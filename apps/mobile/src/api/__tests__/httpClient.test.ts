import { proxy } from '../../test-utils/network';
import { sendRequest } from '../httpClient';

function requestVoyage(isOnline = true) {
  return sendRequest({ apiUrl: proxy.url, token: null, isOnline }, { url: '/voyage' });
}

afterEach(() => {
  jest.useRealTimers();
});

test("reports the API's error code and Retry-After", async () => {
  proxy.respondWithError('*', 429, 'rate_limited', { 'retry-after': '60' });

  expect(await requestVoyage()).toEqual({
    error: { errorCode: 'rate_limited', retryAfterSeconds: 60 },
  });
});

test.each([
  [200, 'server_unreachable'],
  [404, 'server_unreachable'],
  [413, 'body_too_large'],
  [502, 'server_unreachable'],
])("reports a proxy's HTML page with status %i as %s", async (status, errorCode) => {
  proxy.respondWithHtml('*', status);

  expect(await requestVoyage()).toEqual({ error: { errorCode } });
});

test('sends nothing while offline', async () => {
  expect(await requestVoyage(false)).toEqual({ error: { errorCode: 'offline' } });
  expect(proxy.requests).toEqual([]);
});

test('times out after 15 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const { waitUntilHeld } = proxy.holdNextResponse('GET /voyage');
  const request = requestVoyage();
  await waitUntilHeld();

  jest.advanceTimersByTime(15_000);

  expect(await request).toEqual({ error: { errorCode: 'timeout' } });
});
