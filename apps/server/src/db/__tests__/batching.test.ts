import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { runConcurrently, runSequentially } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';
import { MAX_BATCH_SIZE, prepareBatchStatement } from '../batching.ts';

const api = setUpTestApi();

const divideTwelve = prepareBatchStatement('divideTwelve', { divisor: 'int' }, (db, batch) =>
  db
    .select({ ordinality: batch.ordinality, result: sql`12 / divisor` })
    .from(batch.table)
    .where(sql`divisor >= 0`)
    .orderBy(sql`divisor`),
);

const echoText = prepareBatchStatement('echoText', { text: 'text' }, (db, batch) =>
  db.select({ ordinality: batch.ordinality, result: batch.columns.text }).from(batch.table),
);

const getTransactionId = prepareBatchStatement('getTransactionId', { key: 'int' }, (db, batch) =>
  db.select({ ordinality: batch.ordinality, result: sql`pg_current_xact_id()` }).from(batch.table),
);

function startDivisions(divisors: number[]) {
  return divisors.map((divisor) => divideTwelve(api.dependencies.db, { divisor }));
}

test.each([
  [MAX_BATCH_SIZE, 1],
  [MAX_BATCH_SIZE + 1, 2],
])('serves %i simultaneous calls with %i statements', async (callCount, expectedCount) => {
  const transactionIds = await runConcurrently(callCount, (key) =>
    getTransactionId(api.dependencies.db, { key }),
  );

  expect(new Set(transactionIds).size).toBe(expectedCount);
});

test('gives each call its own result, whatever the order of the rows', async () => {
  expect(await Promise.all(startDivisions([4, 2, 4, 3]))).toEqual([3, 6, 3, 4]);
});

test('returns undefined to a call without a row', async () => {
  expect(await Promise.all(startDivisions([-1, 2]))).toEqual([undefined, 6]);
});

test('rejects only the call whose input fails the statement', async () => {
  const outcomes = await Promise.allSettled(startDivisions([2, 0, 3]));

  expect(outcomes).toMatchObject([{ value: 6 }, { status: 'rejected' }, { value: 4 }]);
});

test("keeps text that resembles PostgreSQL's array syntax", async () => {
  const texts = ['NULL', null, '', '{a,b}', '","', '\\', ' 달 🌙 '];

  const results = await Promise.all(texts.map((text) => echoText(api.dependencies.db, { text })));

  expect(results).toEqual(texts);
});

test('reuses no result of an earlier batch', async () => {
  const [firstId, secondId] = await runSequentially(2, () =>
    getTransactionId(api.dependencies.db, { key: 0 }),
  );

  expect(secondId).not.toBe(firstId);
});
