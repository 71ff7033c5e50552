import { once } from 'node:events';
import { request } from 'node:http';
import { type AddressInfo, createServer } from 'node:net';

import { describe, expect, onTestFinished, test } from 'vitest';

import { ConfigSchema, parseConfig } from '../config.ts';
import { PRODUCTION_ENVIRONMENT, runEntryPoint, startApiProcess } from '../test-utils/processes.ts';
import { connectSocket } from '../test-utils/sockets.ts';
import { setUpTestApi } from '../test-utils/testApi.ts';

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'localhost'],
  ['RECOVERY_CODE_SECRET', undefined],
  ['RECOVERY_CODE_SECRET', 'too short'],
  ['TRUSTED_PROXY_COUNT', ''],
  ['TRUSTED_PROXY_COUNT', '-1'],
  ['PORT', '70000'],
  ['RATE_LIMIT_MULTIPLIER', '0'],
])('refuses the configuration %s=%j', (name, value) => {
  const environment = {
    ...PRODUCTION_ENVIRONMENT,
    DATABASE_URL: 'postgres://localhost/moonline',
    [name]: value,
  };

  expect(() => parseConfig(ConfigSchema, environment)).toThrow(`Invalid configuration. ${name}:`);
});

test('exits with one line that names the host of an unreachable database', async () => {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  const host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;

  const result = await runEntryPoint(['src/main.ts'], {
    ...PRODUCTION_ENVIRONMENT,
    DATABASE_URL: `postgres://user:secret@${host}/moonline`,
  });

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toMatch(
    new RegExp(`^Cannot connect to PostgreSQL at ${host} .+ DATABASE_URL.\n$`),
  );
});

describe('on SIGTERM', () => {
  const api = setUpTestApi();

  test('exits with 0 right after its start', async () => {
    const { child, exitCode } = await startApiProcess(api.storageEnvironment);

    child.kill('SIGTERM');

    expect(await exitCode).toBe(0);
  });

  test('completes the request in progress, then exits with 0', async () => {
    const { baseUrl, child, exitCode } = await startApiProcess(api.storageEnvironment);
    const { socket } = await connectSocket(baseUrl, (await api.createTraveler()).token);
    const pendingRequest = request(`${baseUrl}/auth/begin`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(pendingRequest, 'continue');

    child.kill('SIGTERM');
    await expect.poll(() => socket.connected).toBe(false);
    const [response] = await once(pendingRequest.end('{"language":"en"}'), 'response');

    expect(response.statusCode).toBe(201);
    expect(await exitCode).toBe(0);
  });
});
