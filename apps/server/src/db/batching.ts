import DataLoader from 'dataloader';

import { type Database, memoizeByKey } from './database.ts';

const MAX_BATCH_SIZE = 100;

/**
 * Merges the calls of one event loop iteration into one call of `executeBatch`, which returns a
 * result for each input, in order. A round trip costs far more than a small statement, and since
 * nothing is cached, no result is older than its call.
 */
export function batchCalls<Input, Result>(
  executeBatch: (db: Database, inputs: readonly Input[]) => Promise<Result[]>,
): (db: Database, input: Input) => Promise<Result> {
  const getLoader = memoizeByKey(
    (db: Database) =>
      new DataLoader<Input, Result>((inputs) => executeBatch(db, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      }),
  );
  return (db, input) => getLoader(db).load(input);
}
