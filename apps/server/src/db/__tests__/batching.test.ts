import { drizzle } from 'drizzle-orm/node-postgres';
import { expect, test, vi } from 'vitest';

import { batchCalls } from '../batching.ts';

const db = drizzle.mock();

function createDoubler() {
  const executeBatch = vi.fn(async (_db, inputs: readonly number[]) =>
    inputs.map((input) => input * 2),
  );
  return { executeBatch, doubleNumber: batchCalls(executeBatch) };
}

test('answers simultaneous calls from one batch', async () => {
  const { executeBatch, doubleNumber } = createDoubler();

  const results = await Promise.all([1, 2, 1].map((input) => doubleNumber(db, input)));

  expect(results).toEqual([2, 4, 2]);
  expect(executeBatch).toHaveBeenCalledOnce();
});

test('reuses no result of an earlier batch', async () => {
  const { executeBatch, doubleNumber } = createDoubler();
  await doubleNumber(db, 1);

  await doubleNumber(db, 1);

  expect(executeBatch).toHaveBeenCalledTimes(2);
});
