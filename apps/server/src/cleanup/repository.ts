import { lt, sql } from 'drizzle-orm';

import type { Database } from '../db/database.ts';
import { pushMessages, recoveryFailures } from '../db/schema.ts';
import { deleteExpiredRateLimits } from '../http/rateLimitRepository.ts';

export async function deleteExpiredRows(db: Database): Promise<void> {
  await deleteExpiredRateLimits(db);
  await db.delete(recoveryFailures).where(lt(recoveryFailures.expiresAt, sql`now()`));
  await db.delete(pushMessages).where(lt(pushMessages.createdAt, sql`now() - interval '7 days'`));
}
