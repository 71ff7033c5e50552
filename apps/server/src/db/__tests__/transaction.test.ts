import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { setUpTestApi } from '../../test-utils/testApi.ts';
import { acquireTransactionLock, runTransaction } from '../database.ts';
import { isDatabaseUnavailable } from '../errors.ts';

const api = setUpTestApi();

test('rolls back when the callback throws', async () => {
  const result = runTransaction(api.dependencies.db, async (transaction) => {
    await transaction.execute(sql`insert into reserved_codes values ('K7QM')`);
    throw new Error('refused');
  });

  await expect(result).rejects.toThrow('refused');
  expect(await api.queryRows('select code from reserved_codes')).toEqual([]);
});

test('retries the victim of a deadlock', async () => {
  let attemptCount = 0;
  function acquireLocks(firstLock: string, secondLock: string) {
    return runTransaction(api.dependencies.db, async (transaction) => {
      await acquireTransactionLock(transaction, firstLock);
      attemptCount++;
      await expect.poll(() => attemptCount).toBeGreaterThan(1);
      await acquireTransactionLock(transaction, secondLock);
    });
  }

  await Promise.all([acquireLocks('a', 'b'), acquireLocks('b', 'a')]);

  expect(attemptCount).toBe(3);
});

test('reports a lost connection as an unavailable database', async () => {
  const result = runTransaction(api.dependencies.db, (transaction) =>
    transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
  );

  await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
});
