import DataLoader from 'dataloader';
import { type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { memoizeByKey } from '../memoize.ts';
import { type Database, type Preparable, prepareStatement } from './database.ts';
import { isRowError } from './errors.ts';

/** PostgreSQL runs a statement on one core, so several small batches finish before a large one. */
export const MAX_BATCH_SIZE = 8;

/** The SQL type of each field of an input. */
type ColumnTypes<Input> = Record<keyof Input, string>;

/** The inputs of simultaneous calls, as the table `batch` with a row for each. */
export interface Batch<Input> {
  /** Has the input's fields in snake case, and `ordinality`, which numbers the calls from 1. */
  table: SQL;
  columns: Record<keyof Input, SQL>;
  /** The names of `columns`, separated by commas. */
  columnList: SQL;
  ordinality: SQL<number>;
}

interface ResultRow<Result> {
  ordinality: number;
  result: Result;
}

function defineBatch<Input>(columnTypes: ColumnTypes<Input>): Batch<Input> {
  const fields = Object.entries<string>(columnTypes).map(([name, type]) => ({
    name,
    column: sql.identifier(toSnakeCase(name)),
    array: sql`${sql.placeholder(name)}::${sql.raw(type)}[]`,
  }));
  const arrayList = sql.join(
    fields.map((field) => field.array),
    sql`, `,
  );
  const columnList = sql.join(
    fields.map((field) => field.column),
    sql`, `,
  );
  const columns = fields.map(({ name, column }) => [name, sql`batch.${column}`]);
  return {
    table: sql`unnest(${arrayList}) with ordinality as batch (${columnList})`,
    columns: Object.fromEntries(columns),
    columnList,
    ordinality: sql`ordinality::int`,
  };
}

/**
 * Defines a statement that serves the calls of one event loop iteration in one round trip and one
 * commit. A call receives the `result` of the row with its `ordinality`, or undefined without one.
 * Nothing is cached, so no result is older than its call.
 */
export function prepareBatchStatement<Input, Result>(
  name: string,
  columnTypes: ColumnTypes<Input>,
  buildQuery: (db: Database, batch: Batch<Input>) => Preparable<ResultRow<Result>[]>,
): (db: Database, input: Input) => Promise<Result | undefined> {
  const executeStatement = prepareStatement(name, (db) => buildQuery(db, defineBatch(columnTypes)));
  const fieldNames = Object.keys(columnTypes) as (keyof Input)[];

  async function executeBatch(
    db: Database,
    inputs: readonly Input[],
  ): Promise<(Result | undefined | Error)[]> {
    const arrays = fieldNames.map((fieldName) => [
      fieldName,
      inputs.map((input) => input[fieldName]),
    ]);
    try {
      const rows = await executeStatement(db, Object.fromEntries(arrays));
      return inputs.map(
        (_input, index) => rows.find((row) => row.ordinality === index + 1)?.result,
      );
    } catch (error) {
      if (inputs.length === 1 || !isRowError(error)) {
        // DataLoader rejects the call whose result is an Error.
        return inputs.map(() => error as Error);
      }
      // PostgreSQL rolled the batch back. Alone, only the input that caused the error fails.
      return (await Promise.all(inputs.map((input) => executeBatch(db, [input])))).flat();
    }
  }

  const getLoader = memoizeByKey(
    (db: Database) =>
      new DataLoader<Input, Result | undefined>((inputs) => executeBatch(db, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      }),
  );
  return (db, input) => getLoader(db).load(input);
}
