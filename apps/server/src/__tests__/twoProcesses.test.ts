import { describe, expect, onTestFinished, test } from 'vitest';

import { createTemporaryStorage } from '../../dev/databases.ts';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { runWithConnection } from '../db/connection.ts';
import { ApiClient } from '../test-utils/apiClient.ts';
import { buildLogRequest, listSortedStatuses, runConcurrently } from '../test-utils/fixtures.ts';
import { startApiProcess } from '../test-utils/processes.ts';
import { connectSocket } from '../test-utils/sockets.ts';
import { setUpTestApi } from '../test-utils/testApi.ts';

/** Starts two processes while `lockStatement` blocks both, and then releases them together. */
function startSynchronizedProcesses(environment: Record<string, string>, lockStatement: string) {
  return runWithConnection(environment.DATABASE_URL, async (client) => {
    const waitingLocks = `select from pg_locks join pg_database on oid = database
      where datname = current_database() and not granted`;
    await client.query(`begin; ${lockStatement}`);
    const processes = runConcurrently(2, () => startApiProcess(environment));
    await expect
      .poll(() => client.query(waitingLocks), { timeout: 40_000 })
      .toHaveProperty('rowCount', 2);
    await client.query('commit');
    return processes;
  });
}

test('applies each migration once when two processes start on an empty database', async () => {
  const { environment, remove } = await createTemporaryStorage();
  onTestFinished(remove);

  await startSynchronizedProcesses(
    environment,
    `select pg_advisory_xact_lock(hashtext('moonline_migrations'))`,
  );

  const { rowCount } = await runWithConnection(environment.DATABASE_URL, (client) =>
    client.query('select from drizzle.__drizzle_migrations'),
  );
  expect(rowCount).toBe(journal.entries.length);
});

describe('two processes on one database and media directory', () => {
  const api = setUpTestApi({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });

  async function startSecondProcess() {
    const { baseUrl } = await startApiProcess(api.storageEnvironment);
    await api.waitForListeners(2);
    const onFirst = await api.createTraveler();
    return { baseUrl, onFirst, onSecond: onFirst.switchServer(baseUrl) };
  }

  test('attach and serve a photo that the other stored', async () => {
    const { onFirst, onSecond } = await startSecondProcess();
    const photoUrl = await onFirst.uploadPhoto();
    const { bytes } = await onFirst.sendRequest('GET', photoUrl);

    const log = await onSecond.createLog({ photoUrl });

    expect(await onSecond.sendRequest('GET', log.photoUrl)).toMatchObject({ status: 200, bytes });
  });

  test('store a log once when both receive it', async () => {
    const { onFirst, onSecond } = await startSecondProcess();
    const request = buildLogRequest({ photoUrl: await onFirst.uploadPhoto() });

    const responses = await Promise.all(
      [onFirst, onSecond].map((traveler) => traveler.sendRequest('POST', '/logs', request)),
    );

    expect(listSortedStatuses(responses)).toEqual([200, 201]);
  });

  test('share the limit of five exports', async () => {
    const { onFirst, onSecond } = await startSecondProcess();

    const responses = await runConcurrently(6, (index) =>
      [onFirst, onSecond][index % 2].sendRequest('GET', '/account/export'),
    );

    expect(listSortedStatuses(responses)).toEqual([200, 200, 200, 200, 200, 429]);
  });

  test('share the count of recovery failures', async () => {
    const clients = [api.createClient(), new ApiClient((await startSecondProcess()).baseUrl)];
    const body = { recoveryCode: 'AAAA-BBBB-CCCC-DDDD' };

    const responses = await runConcurrently(6, (index) =>
      clients[index % 2].sendRequest('POST', '/auth/recover', body),
    );

    expect(listSortedStatuses(responses)).toEqual([401, 401, 401, 401, 401, 429]);
  });

  test('refuse a session as soon as the other has revoked it', async () => {
    const { onFirst, onSecond } = await startSecondProcess();
    const otherDevice = await onSecond.createSession();
    await otherDevice.callApi('GET', '/account');

    await onFirst.callApi('POST', '/account/recovery-code');

    expect((await otherDevice.sendRequest('GET', '/account')).status).toBe(401);
  });

  test('disconnect the socket of a session that the other has revoked', async () => {
    const { baseUrl, onFirst } = await startSecondProcess();
    const { socket } = await connectSocket(baseUrl, (await onFirst.createSession()).token);

    await onFirst.callApi('POST', '/account/recovery-code');

    await expect.poll(() => socket.connected).toBe(false);
  });

  test('remove only the expired uploads when both clean up at once', async () => {
    const author = await api.createTraveler();
    const { photoUrl } = await author.createLog({ photoUrl: await author.uploadPhoto() });
    await runConcurrently(30, () => author.uploadPhoto());
    await api.queryRows(`update photos set created_at = now() - interval '2 days'`);

    const processes = await startSynchronizedProcesses(api.storageEnvironment, 'lock table photos');
    // A process completes its clean-up before it exits.
    processes.forEach(({ child }) => child.kill('SIGTERM'));
    await Promise.all(processes.map(({ exitCode }) => exitCode));

    expect(processes.flatMap(({ laterLines }) => laterLines)).toEqual([]);
    expect(await api.listPhotoFiles()).toEqual([`${photoUrl.split('/').at(-1)}.jpg`]);
  });
});
