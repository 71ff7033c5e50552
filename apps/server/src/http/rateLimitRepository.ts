import assert from 'node:assert';

import { inArray, not, sql } from 'drizzle-orm';

import { prepareBatchStatement } from '../db/batching.ts';
import type { Database } from '../db/database.ts';
import { rateLimits } from '../db/schema.ts';

interface LimitedRequest {
  key: string;
  windowSeconds: number;
}

interface WindowUsage {
  /** The requests in the key's window, up to and including this one. */
  requestCount: number;
  remainingSeconds: number;
}

const nowMs = sql`(extract(epoch from now()) * 1000)::bigint`;
const isWindowOpen = sql`(${rateLimits.expire} > ${nowMs})`;

const upsertRateLimit = prepareBatchStatement<LimitedRequest, WindowUsage>(
  'upsertRateLimit',
  { key: 'text', windowSeconds: 'int' },
  (db, batch) => {
    // Every batch locks its rows in the order of their keys, so that two cannot deadlock.
    const counted = db.$with('counted', {}).as(sql`
      insert into ${rateLimits} (key, points, expire)
      select key, count(*), ${nowMs} + min(window_seconds) * 1000 from ${batch.table}
      group by key order by key
      on conflict (key) do update set
        points = excluded.points + case when ${isWindowOpen} then ${rateLimits.points} else 0 end,
        expire = case when ${isWindowOpen} then ${rateLimits.expire} else excluded.expire end
      returning *
    `);
    const laterRequestCount = sql`(rank() over (partition by key order by ordinality desc) - 1)`;
    return db
      .with(counted)
      .select({
        ordinality: batch.ordinality,
        result: {
          requestCount: sql<number>`(points - ${laterRequestCount})::int`,
          remainingSeconds: sql<number>`ceil((expire - ${nowMs}) / 1000.0)::int`,
        },
      })
      .from(sql`${batch.table} join counted using (key)`);
  },
);

/** Counts a request in a fixed window, which starts with the first request for its key. */
export async function countRequest(db: Database, request: LimitedRequest): Promise<WindowUsage> {
  const usage = await upsertRateLimit(db, request);
  assert(usage, 'upsertRateLimit returned no row for the request');
  return usage;
}

/** Skips the rows that a batch has locked, because waiting for them could deadlock. */
export async function deleteExpiredRateLimits(db: Database): Promise<void> {
  const expiredKeys = db
    .select({ key: rateLimits.key })
    .from(rateLimits)
    .where(not(isWindowOpen))
    .for('update', { skipLocked: true });
  await db.delete(rateLimits).where(inArray(rateLimits.key, expiredKeys));
}
