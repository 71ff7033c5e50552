import { expect, test } from 'vitest';

import { startApiProcess } from '../../test-utils/processes.ts';
import { connectSocket } from '../../test-utils/sockets.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';
import { EXPECTED_TOTALS, prepareWriteWorkload } from './writeWorkload.ts';

const api = setUpTestApi();

async function killProcessDuringWrites() {
  const workload = await prepareWriteWorkload(api);
  const { baseUrl, child } = await startApiProcess(api.storageEnvironment);
  const outcome = await workload.sendInterruptedWrites(baseUrl, () => child.kill('SIGKILL'));
  return { workload, ...outcome };
}

test('keeps every write that was acknowledged before SIGKILL', async () => {
  const { workload, acknowledgedKeys } = await killProcessDuringWrites();

  expect(await workload.listStoredKeys()).toEqual(expect.arrayContaining(acknowledgedKeys));
});

test('applies each write once when all are retried on another process', async () => {
  const { workload } = await killProcessDuringWrites();

  await workload.sendWrites(api.baseUrl);

  expect(await workload.getTotals()).toEqual(EXPECTED_TOTALS);
});

test('delivers events to a socket after its process is killed and restarted', async () => {
  const [requester, addressee] = await api.createTravelers(2);
  const { baseUrl, child, exitCode } = await startApiProcess(api.storageEnvironment);
  const { socket, notifications } = await connectSocket(baseUrl, addressee.token);

  child.kill('SIGKILL');
  await exitCode;
  await startApiProcess({ ...api.storageEnvironment, PORT: new URL(baseUrl).port });
  await expect.poll(() => socket.connected).toBe(true);
  await requester.switchServer(baseUrl).requestFriendship(addressee);

  await expect.poll(() => notifications).toHaveLength(1);
});
