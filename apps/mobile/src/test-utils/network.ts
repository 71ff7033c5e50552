import { waitFor } from '@testing-library/react-native';
import axios, { create } from 'axios';

import { resetClock } from './clock';
import { FaultProxy } from './faultProxy';

// Importing this module gives each test of the file an empty database and a proxy without faults.

const serverUrl = process.env.TEST_SERVER_URLS.split(',')[Number(process.env.JEST_WORKER_ID) - 1];

/** Reaches this worker's server directly, whatever faults the proxy has. */
export const serverClient = create({ baseURL: serverUrl, headers: { Connection: 'close' } });

/** The address that the app knows as its server. */
export const proxy = new FaultProxy(serverUrl);

let pendingAppRequestCount = 0;

axios.interceptors.request.use((config) => {
  pendingAppRequestCount += 1;
  return config;
});
axios.interceptors.response.use(
  (response) => {
    pendingAppRequestCount -= 1;
    return response;
  },
  (error) => {
    pendingAppRequestCount -= 1;
    throw error;
  },
);

/** Waits until the app has `expectedCount` requests in flight. */
export async function waitForPendingRequestCount(expectedCount: number) {
  let checkCount = 0;
  await waitFor(() => {
    // The first check is synchronous, so it precedes the requests that pending promises will send.
    checkCount += 1;
    expect(checkCount).toBeGreaterThan(1);
    expect(pendingAppRequestCount).toBe(expectedCount);
  });
}

export function waitForNetworkIdle() {
  return waitForPendingRequestCount(0);
}

export async function waitForRequest(route: string) {
  await waitFor(() => expect(proxy.requests.map((request) => request.route)).toContain(route));
}

export async function waitForRealtimeConnection() {
  await waitFor(() => expect(proxy.realtimeSockets.size).toBe(1));
  await waitForNetworkIdle();
}

beforeAll(() => proxy.start());

beforeEach(async () => {
  resetClock();
  proxy.reset();
  await serverClient.post('/test/reset');
  // Forgets the requests that the previous test's app sent just before it was unmounted.
  proxy.reset();
});

afterAll(() => proxy.stop());
