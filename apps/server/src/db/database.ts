import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';

import { memoizeByKey } from '../memoize.ts';
import { createPool } from './connection.ts';
import { DEADLOCK_DETECTED, DriverError, getSqlState, isDatabaseUnavailable } from './errors.ts';

export const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;
const MAX_TRANSACTION_ATTEMPTS = 3;

/** The pool, or the connection of an open transaction. */
export type Database = NodePgDatabase;
export type DatabasePool = Database & { $client: Pool };

type PlaceholderValues = Record<string, unknown>;

export interface Preparable<Result> {
  prepare(name: string): { execute(values?: PlaceholderValues): Promise<Result> };
}

export function createDatabasePool(
  databaseUrl: string,
  logger: Logger,
  poolSize?: number,
): DatabasePool {
  return drizzle(createPool(databaseUrl, logger, poolSize), DRIZZLE_CONFIG);
}

export async function pingDatabase(db: Database): Promise<void> {
  await db.execute(sql`select 1`);
}

/** Defines a statement that is built and planned on first use. `name` must be unique. */
export function prepareStatement<Result>(
  name: string,
  buildQuery: (db: Database) => Preparable<Result>,
): (db: Database, values?: PlaceholderValues) => Promise<Result> {
  const getStatement = memoizeByKey((db: Database) => buildQuery(db).prepare(name));
  return (db, values) => getStatement(db).execute(values);
}

// Drizzle's `transaction` creates a new Database each time, which would rebuild every statement.
const getConnectionDatabase = memoizeByKey((client: PoolClient) => drizzle(client, DRIZZLE_CONFIG));

async function attemptTransaction<Result>(
  pool: Pool,
  execute: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new DriverError(error);
  });
  const transaction = getConnectionDatabase(client);
  let isReusable = false;
  try {
    await transaction.execute(sql`begin`);
    const result = await execute(transaction);
    await transaction.execute(sql`commit`);
    isReusable = true;
    return result;
  } catch (error) {
    if (!isDatabaseUnavailable(error)) {
      await transaction.execute(sql`rollback`);
      isReusable = true;
    }
    throw error;
  } finally {
    client.release(!isReusable);
  }
}

/** Runs `execute` in a transaction, and again if PostgreSQL aborts it to resolve a deadlock. */
export async function runTransaction<Result>(
  db: DatabasePool,
  execute: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(db.$client, execute);
    } catch (error) {
      if (getSqlState(error) !== DEADLOCK_DETECTED || attemptCount === MAX_TRANSACTION_ATTEMPTS) {
        throw error;
      }
    }
  }
}

/** Returns the row of a statement that always yields one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('Expected 1 row; received 0');
  }
  return row;
}

/** Waits for the advisory lock `lockName`, and holds it until the transaction ends. */
export async function acquireTransactionLock(
  transaction: Database,
  lockName: string,
): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}
