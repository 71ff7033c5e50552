import { lt, sql } from 'drizzle-orm';

import type { Database } from '../db/database.ts';
import { pushMessages, rateLimits, recoveryFailures } from '../db/schema.ts';

export async function deleteExpiredRows(db: Database): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  await db.delete(recoveryFailures).where(lt(recoveryFailures.expiresAt, sql`now()`));
  await db.delete(pushMessages).where(lt(pushMessages.createdAt, sql`now() - interval '7 days'`));
}
