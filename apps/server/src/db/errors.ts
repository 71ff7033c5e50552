import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

export const FOREIGN_KEY_VIOLATION = '23503';
export const DEADLOCK_DETECTED = '40P01';

// The SQLSTATE classes for connection, transaction state, authorization, missing database,
// rollback, resources, object state, operator intervention and system errors.
const UNAVAILABLE_SQL_STATE = /^(08|25|28|3D|40|53|55|57|58)/;
const ROW_ERROR_SQL_STATE = /^(22|23|40P01)/;

/** Wraps the failure of a direct `pg` call, as DrizzleQueryError wraps that of a query. */
export class DriverError extends Error {
  constructor(cause: unknown) {
    super('A database driver call failed', { cause });
  }
}

function isDatabaseCallError(error: unknown): error is Error {
  return error instanceof DrizzleQueryError || error instanceof DriverError;
}

export function getSqlState(error: unknown): string | undefined {
  return isDatabaseCallError(error) && error.cause instanceof DatabaseError
    ? error.cause.code
    : undefined;
}

/** Returns whether one row can be the cause: a data exception, a constraint or a deadlock. */
export function isRowError(error: unknown): boolean {
  return ROW_ERROR_SQL_STATE.test(getSqlState(error) ?? '');
}

/** Returns whether the database failed, as opposed to the statement being wrong. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const sqlState = getSqlState(error);
  return (
    isDatabaseCallError(error) && (sqlState === undefined || UNAVAILABLE_SQL_STATE.test(sqlState))
  );
}
