import { and, eq, gt, sql } from 'drizzle-orm';

import { acquireTransactionLock, type Database } from '../db/database.ts';
import { recoveryFailures } from '../db/schema.ts';

interface RecoveryFailures {
  failureCount: number;
  secondsUntilExpiry: number;
}

// now() is the start of the transaction, which precedes the wait for the lock.
const currentTime = sql`date_trunc('milliseconds', statement_timestamp())`;

/** Reads the failures of `clientAddress` and blocks its other attempts until the commit. */
export async function lockRecoveryFailures(
  transaction: Database,
  clientAddress: string,
): Promise<RecoveryFailures> {
  await acquireTransactionLock(transaction, `recovery:${clientAddress}`);
  const { failureCount, expiresAt } = recoveryFailures;
  const [failures] = await transaction
    .select({
      failureCount,
      secondsUntilExpiry: sql<number>`ceil(extract(epoch from ${expiresAt} - ${currentTime}))::int`,
    })
    .from(recoveryFailures)
    .where(and(eq(recoveryFailures.clientAddress, clientAddress), gt(expiresAt, currentTime)));
  return failures ?? { failureCount: 0, secondsUntilExpiry: 0 };
}

export async function upsertRecoveryFailures(
  db: Database,
  clientAddress: string,
  { failureCount, secondsUntilExpiry }: RecoveryFailures,
): Promise<void> {
  const expiresAt = sql`${currentTime} + make_interval(secs => ${secondsUntilExpiry})`;
  await db
    .insert(recoveryFailures)
    .values({ clientAddress, failureCount, expiresAt })
    .onConflictDoUpdate({
      target: recoveryFailures.clientAddress,
      set: { failureCount, expiresAt },
    });
}
