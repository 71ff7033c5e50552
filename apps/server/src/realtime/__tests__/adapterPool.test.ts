import { expect, onTestFinished, test } from 'vitest';

import { setUpTestApi } from '../../test-utils/testApi.ts';
import { createAdapterPool } from '../adapterPool.ts';

const api = setUpTestApi();

test('frees the slot of a connection that is lost while it is checked out', async () => {
  const pool = createAdapterPool(api.storageEnvironment.DATABASE_URL, api.dependencies.logger);
  onTestFinished(() => pool.end());
  const client = await pool.connect();
  const { rows } = await client.query('select pg_backend_pid() as pid');

  await api.queryRows('select pg_terminate_backend($1)', [rows[0].pid]);

  await expect.poll(() => pool.totalCount).toBe(0);
});
