import { describe, expect, test } from 'vitest';

import { setUpTestApi } from '../../test-utils/testApi.ts';
import { runCleanup } from '../service.ts';

const api = setUpTestApi();

async function createExpiringRows() {
  const [requester, addressee] = await api.createTravelers(2);
  await addressee.registerPushToken();
  await requester.requestFriendship(addressee);
  await requester.sendRequest('POST', '/auth/recover', { recoveryCode: 'AAAA-BBBB-CCCC-DDDD' });
}

describe.each([
  ['rate_limits', 'expire = 0'],
  ['recovery_failures', `expires_at = now() - interval '1 second'`],
  ['push_messages', `created_at = now() - interval '8 days'`],
])('%s', (tableName, expiryAssignment) => {
  test('keeps its current rows', async () => {
    await createExpiringRows();

    await runCleanup(api.dependencies);

    expect(await api.queryRows(`select from ${tableName}`)).not.toEqual([]);
  });

  test('loses its expired rows', async () => {
    await createExpiringRows();
    await api.queryRows(`update ${tableName} set ${expiryAssignment}`);

    await runCleanup(api.dependencies);

    expect(await api.queryRows(`select from ${tableName}`)).toEqual([]);
  });
});
