import { expect, test } from 'vitest';

import { observeLog } from '../../logs/service.ts';
import { runConcurrently } from '../../test-utils/fixtures.ts';
import { startApiProcess } from '../../test-utils/processes.ts';
import { connectSocket } from '../../test-utils/sockets.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

test.each(['unknown', undefined, { nested: true }])('refuses the token %j', async (token) => {
  await expect(connectSocket(api.baseUrl, token)).rejects.toThrow(/^unauthorized$/);
});

test('emits each notification as the list returns it', async () => {
  const [author, viewer] = await api.createTravelers(2);
  const log = await author.createLog();
  const { notifications } = await connectSocket(api.baseUrl, author.token);

  await viewer.observeLog(log.id);
  await viewer.createComment(log.id);
  await viewer.requestFriendship(author);

  await expect
    .poll(() => notifications)
    .toEqual((await author.listItems('/notifications')).reverse());
});

test.each([
  ['has a session', false],
  ['has no session', true],
])('emits nothing to other travelers when the recipient %s', async (_name, isSignedOut) => {
  const [requester, addressee, other] = await api.createTravelers(3);
  const { notifications } = await connectSocket(api.baseUrl, other.token);
  await api.queryRows(
    'delete from sessions using travelers where traveler_id = travelers.id and code = $1 and $2',
    [addressee.code, isSignedOut],
  );

  await requester.requestFriendship(addressee);
  await requester.requestFriendship(other);

  await expect.poll(() => notifications).toEqual(await other.listItems('/notifications'));
});

test('disconnects only the other sessions when the recovery code is replaced', async () => {
  const traveler = await api.createTraveler();
  const current = await connectSocket(api.baseUrl, traveler.token);
  const other = await connectSocket(api.baseUrl, (await traveler.createSession()).token);

  await traveler.callApi('POST', '/account/recovery-code');

  await expect.poll(() => other.socket.connected).toBe(false);
  expect(current.socket.connected).toBe(true);
});

test('disconnects nobody when the replaced code has no other session', async () => {
  const [traveler, other] = await api.createTravelers(2);
  const { notifications } = await connectSocket(api.baseUrl, other.token);

  await traveler.callApi('POST', '/account/recovery-code');
  await traveler.requestFriendship(other);

  await expect.poll(() => notifications).toHaveLength(1);
});

test('delivers an event to a client of another process', async () => {
  const otherProcess = await startApiProcess(api.storageEnvironment);
  await api.waitForListeners(2);
  const [requester, addressee] = await api.createTravelers(2);
  const { notifications } = await connectSocket(otherProcess.baseUrl, addressee.token);

  await requester.requestFriendship(addressee);

  await expect.poll(() => notifications).toMatchObject([{ actorCode: requester.code }]);
});

test('delivers a batch that exceeds the size of a NOTIFY to another process', async () => {
  const otherProcess = await startApiProcess(api.storageEnvironment);
  await api.waitForListeners(2);
  const [author, observer] = await api.createTravelers(2);
  const viewer = await api.getViewer(observer);
  const logs = await runConcurrently(5, () => author.createLog({ text: '🏳️‍🌈'.repeat(140) }));
  const { notifications } = await connectSocket(otherProcess.baseUrl, author.token);

  await Promise.all(logs.map((log) => observeLog(api.dependencies, viewer, log.id)));

  await expect
    .poll(() => notifications.map((item) => item.logId))
    .toEqual(logs.map((log) => log.id));
});

test("disconnects a deleted account's socket on another process", async () => {
  const otherProcess = await startApiProcess(api.storageEnvironment);
  await api.waitForListeners(2);
  const traveler = await api.createTraveler();
  const { socket } = await connectSocket(otherProcess.baseUrl, traveler.token);

  await traveler.deleteAccount();

  await expect.poll(() => socket.connected).toBe(false);
});
