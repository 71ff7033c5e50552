import { NativeModules } from 'react-native';

import { createExpoConnectivity } from '../expoConnectivity';

const IOS_CONNECTED = { type: 'wifi', isConnected: true };
const ANDROID_CONNECTED = { ...IOS_CONNECTED, isInternetReachable: true };
const ANDROID_UNVALIDATED = { ...IOS_CONNECTED, isInternetReachable: false };
const DISCONNECTED = { type: 'none', isConnected: false };

// NetInfo's own JavaScript runs in these tests. Only its native module and `fetch` are mocks.
async function observeConnectivity(nativeState) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  const connectivity = createExpoConnectivity('https://api.example.com');
  const reportedStates = [];
  const unsubscribe = connectivity.subscribe((isOnline) => reportedStates.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return { connectivity, reportedStates, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  NativeModules.RNCNetInfo.configure = jest.fn();
  globalThis.fetch = jest.fn().mockResolvedValue({ status: 204 });
});

test.each([
  ['iOS', IOS_CONNECTED],
  ['Android', ANDROID_CONNECTED],
])('probes only the health endpoint on %s', async (_platform, nativeState) => {
  await observeConnectivity(nativeState);

  await jest.advanceTimersByTimeAsync(5 * 60_000);

  const requests = new Set(fetch.mock.calls.map(([url, { method }]) => `${method} ${url}`));
  expect([...requests]).toEqual(['HEAD https://api.example.com/health']);
});

test('reports offline without a connection', async () => {
  const { reportedStates } = await observeConnectivity(DISCONNECTED);

  expect(reportedStates.at(-1)).toBe(false);
});

test('reports online while reachability is unknown', async () => {
  fetch.mockReturnValue(new Promise(() => undefined));

  const { reportedStates } = await observeConnectivity(IOS_CONNECTED);

  expect(reportedStates).toEqual([true]);
});

test('reports offline when the probe times out', async () => {
  fetch.mockReturnValue(new Promise(() => undefined));
  const { reportedStates } = await observeConnectivity(IOS_CONNECTED);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(reportedStates).toEqual([true, false]);
});

test('reports online again when the server recovers', async () => {
  fetch.mockResolvedValue({ status: 503 });
  const { reportedStates } = await observeConnectivity(IOS_CONNECTED);

  fetch.mockResolvedValue({ status: 204 });
  await jest.advanceTimersByTimeAsync(5_000);

  expect(reportedStates).toEqual([true, false, true]);
});

test('ends a refresh online when Android cannot validate a network that reaches the server', async () => {
  const { connectivity, reportedStates } = await observeConnectivity(ANDROID_UNVALIDATED);

  connectivity.refreshState();
  await jest.advanceTimersByTimeAsync(0);

  expect(reportedStates.at(-1)).toBe(true);
});

test('reports nothing after unsubscribing', async () => {
  const { reportedStates, unsubscribe } = await observeConnectivity(IOS_CONNECTED);

  unsubscribe();
  fetch.mockResolvedValue({ status: 503 });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(reportedStates).toEqual([true]);
});
