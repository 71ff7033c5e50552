import { expect, test } from 'vitest';

import { ApiClient } from '../../test-utils/apiClient.ts';
import { startDatabaseProxy } from '../../test-utils/databaseProxy.ts';
import { buildLogRequest, runSequentially } from '../../test-utils/fixtures.ts';
import { startApiProcess } from '../../test-utils/processes.ts';
import { connectSocket } from '../../test-utils/sockets.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';
import { EXPECTED_TOTALS, prepareWriteWorkload } from './writeWorkload.ts';

const UNAVAILABLE_RESPONSE = { status: 503, errorCode: 'database_unavailable' };
const api = setUpTestApi();

/** Starts a second API process, which reaches the database through a proxy. */
async function startProxiedProcess() {
  const proxy = await startDatabaseProxy(api.storageEnvironment.DATABASE_URL);
  const apiProcess = await startApiProcess({
    ...api.storageEnvironment,
    DATABASE_URL: proxy.databaseUrl,
  });
  await api.waitForListeners(2);
  const checkHealth = () => new ApiClient(apiProcess.baseUrl).sendRequest('GET', '/health');
  return { ...apiProcess, proxy, checkHealth };
}

async function startOutageDuringWrites() {
  const workload = await prepareWriteWorkload(api);
  const { baseUrl, proxy } = await startProxiedProcess();
  const outcome = await workload.sendInterruptedWrites(baseUrl, proxy.startOutage);
  return { workload, baseUrl, proxy, ...outcome };
}

test('answers 503 to every write that it does not acknowledge', async () => {
  const { errorCodes } = await startOutageDuringWrites();

  expect(errorCodes).toEqual(['database_unavailable']);
});

test('keeps every write that was acknowledged before the outage', async () => {
  const { workload, acknowledgedKeys } = await startOutageDuringWrites();

  expect(await workload.listStoredKeys()).toEqual(expect.arrayContaining(acknowledgedKeys));
});

test('applies each write once when all are retried after the outage', async () => {
  const { workload, baseUrl, proxy } = await startOutageDuringWrites();

  proxy.endOutage();
  await workload.sendWrites(baseUrl);

  expect(await workload.getTotals()).toEqual(EXPECTED_TOTALS);
});

test('acknowledges the retry of a log whose commit was never confirmed', async () => {
  const { baseUrl, proxy } = await startProxiedProcess();
  const author = (await api.createTraveler()).switchServer(baseUrl);
  const request = buildLogRequest();
  proxy.dropResponseTo(request.text);

  const responses = await runSequentially(2, () => author.sendRequest('POST', '/logs', request));

  expect(responses).toMatchObject([UNAVAILABLE_RESPONSE, { status: 200 }]);
});

test('answers 503 when the database stops answering without closing connections', async () => {
  const { proxy, checkHealth, child } = await startProxiedProcess();
  await checkHealth();

  proxy.stallConnections();

  await expect.poll(checkHealth, { timeout: 20_000 }).toMatchObject(UNAVAILABLE_RESPONSE);
  child.kill('SIGKILL');
});

test("delivers another process's events to an open socket after repeated outages", async () => {
  const { baseUrl, proxy } = await startProxiedProcess();
  const [requester, addressee] = await api.createTravelers(2);
  const { notifications } = await connectSocket(baseUrl, addressee.token);

  await runSequentially(3, async () => {
    proxy.startOutage();
    await api.waitForListeners(1);
    proxy.endOutage();
    await api.waitForListeners(2);
  });
  await requester.requestFriendship(addressee);

  await expect.poll(() => notifications).toHaveLength(1);
});

test('lets a socket whose handshake fails during the outage reconnect by itself', async () => {
  const { baseUrl, proxy } = await startProxiedProcess();
  const { socket } = await connectSocket(baseUrl, (await api.createTraveler()).token);
  socket.disconnect();

  proxy.startOutage();
  await new Promise((resolve) => socket.connect().io.once('reconnect_attempt', resolve));
  proxy.endOutage();

  await expect.poll(() => socket.connected).toBe(true);
});

test('exits with 0 on SIGTERM during the outage', async () => {
  const { proxy, checkHealth, child, exitCode } = await startProxiedProcess();
  proxy.startOutage();
  expect(await checkHealth()).toMatchObject(UNAVAILABLE_RESPONSE);

  child.kill('SIGTERM');

  expect(await exitCode).toBe(0);
});
