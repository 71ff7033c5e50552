import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { describe, expect, test } from 'vitest';

import { OPERATIONS } from '../../../dev/operations.ts';
import committedDocument from '../../../openapi.json' with { type: 'json' };
import { setUpTestApi } from '../../test-utils/testApi.ts';

const JSON_HEADERS = { 'Content-Type': 'application/json' };
const OVERSIZED_BODY = JSON.stringify({ nickname: 'a'.repeat(128 * 1024) });
const api = setUpTestApi();

const PROTECTED_OPERATIONS = OPERATIONS.filter(
  ({ path }) => path !== '/health' && !path.startsWith('/auth/'),
).map(({ method, path }) => [method, path]);

test.each(['GET', 'HEAD'])('answers %s /health with 204', async (method) => {
  expect((await api.createClient().sendRequest(method, '/health')).status).toBe(204);
});

test('serves the committed OpenAPI document', async () => {
  expect(await api.createClient().callApi('GET', '/openapi.json')).toEqual(committedDocument);
});

test.each(PROTECTED_OPERATIONS)('requires a session for %s %s', async (method, path) => {
  const response = await api.createClient().sendRequest(method, path);

  expect(response).toMatchObject({ status: 401, errorCode: 'unauthorized' });
});

test.each(['Bearer unknown', 'Bearer', 'Basic abc'])(
  'refuses the credentials %j',
  async (value) => {
    const response = await api
      .createClient({ Authorization: value })
      .sendRequest('GET', '/account');

    expect(response.errorCode).toBe('unauthorized');
  },
);

test.each(['/account', '/health', '/unknown'])('forbids caching of %s', async (path) => {
  const { headers } = await (await api.createTraveler()).sendRequest('GET', path);

  expect(headers.get('Cache-Control')).toBe('no-store');
});

test.each([
  ['/unknown', 404, 'not_found'],
  ['/logs/not-a-uuid', 400, 'invalid_request'],
  ['/logs/%E0%A4%A', 400, 'invalid_request'],
  ['/feed?limit=0', 400, 'invalid_request'],
  ['/feed?limit=51', 400, 'invalid_request'],
  ['/feed?limit=1&limit=2', 400, 'invalid_request'],
  ['/feed?cursor=broken', 400, 'invalid_cursor'],
  ['/feed?cursor=%00', 400, 'invalid_cursor'],
  ['/records/mine?writtenDate=2025-02-29', 400, 'invalid_request'],
  ['/records/mine?writtenDate=9999-12-31', 200, undefined],
  ['/records/mine?writtenBefore=9999-12-31T23:59:59-23:59', 200, undefined],
  ['/records/calendar?month=0000-01', 400, 'invalid_request'],
  ['/records/calendar?month=2025-13', 400, 'invalid_request'],
])('answers GET %s with %i', async (path, status, errorCode) => {
  const response = await (await api.createTraveler()).sendRequest('GET', path);

  expect(response).toMatchObject({ status, errorCode });
});

describe('a request body', () => {
  test.each([
    ['malformed JSON', { body: '{"nickname":' }, 400, 'invalid_request'],
    ['null', { body: 'null' }, 400, 'invalid_request'],
    ['empty', { body: '' }, 400, 'invalid_request'],
    [
      'of another type',
      { body: '{}', headers: { 'Content-Type': 'text/plain' } },
      415,
      'unsupported_media_type',
    ],
    ['oversized', { body: OVERSIZED_BODY }, 413, 'body_too_large'],
    [
      'oversized and chunked',
      { body: new Blob([OVERSIZED_BODY]).stream(), duplex: 'half' as const },
      413,
      'body_too_large',
    ],
  ])('is refused when it is %s', async (_name, init, status, errorCode) => {
    const traveler = await api.createTraveler();

    const response = await traveler.sendRawRequest('/account', {
      method: 'PATCH',
      headers: JSON_HEADERS,
      ...init,
    });

    expect(response).toMatchObject({ status, errorCode });
  });

  test('is refused when it is malformed multipart', async () => {
    const traveler = await api.createTraveler();
    const headers = { 'Content-Type': 'multipart/form-data; boundary=x' };

    const response = await traveler.sendRawRequest('/media', {
      method: 'POST',
      headers,
      body: '--x\r\n',
    });

    expect(response).toMatchObject({ status: 400, errorCode: 'invalid_request' });
  });
});

test('serves the next request on the connection of an oversized body', async () => {
  const { hostname, port } = new URL(api.baseUrl);
  const socket = connect(Number(port), hostname);
  const body = 'a'.repeat(500_000);

  socket.write(`POST /logs HTTP/1.1\r\nHost: api\r\nContent-Length: ${body.length}\r\n\r\n${body}`);
  socket.write('GET /health HTTP/1.1\r\nHost: api\r\nConnection: close\r\n\r\n');

  expect((await text(socket)).match(/HTTP\/1.1 \d+/g)).toEqual(['HTTP/1.1 413', 'HTTP/1.1 204']);
});

test('gives each of many simultaneous requests its own session', async () => {
  const travelers = await api.createTravelers(20);

  const accounts = await Promise.all(
    travelers.map((traveler) => traveler.callApi('GET', '/account')),
  );

  expect(accounts.map(({ code }) => code)).toEqual(travelers.map(({ code }) => code));
});
