import type { MoonPhase } from '@moonline/domain';
import { and, sql } from 'drizzle-orm';

import { isLogAccessible, isLogVeiled, isOwnLog, viewerFriendIds } from '../access/conditions.ts';
import { type Database, prepareStatement } from '../db/database.ts';
import { defineKeyset, rowLimit } from '../db/pagination.ts';
import { logs } from '../db/schema.ts';
import type { Page, PageQuery } from '../http/schemas.ts';
import { packedLogOrVeiledLog, veiledLogColumns } from '../logs/columns.ts';
import { createLogPage } from '../logs/pagination.ts';
import type { Log, VeiledLog } from '../logs/schemas.ts';

const keyset = defineKeyset(logs.publishedAt, logs.id, 'descending');

// The first two conditions repeat the predicate of the partial indexes, so that they are used.
const isListed = sql`${logs.deletedAt} is null and ${logs.hiddenAt} is null and ${isLogAccessible}`;

const isInPublicFeed = sql`${logs.visibility} = 'public'
  and ${logs.moonPhase} = ${sql.placeholder('moonPhase')} and not ${isOwnLog} and ${isListed}`;

// Merges one index page of public logs with one for each friend. When the public page is full,
// a friend's log that is older than its last row cannot be in the result, so the scan stops there.
const pageLogIds = sql`
  with public_page as (
    select id, published_at from ${logs}
    where ${isInPublicFeed} and ${keyset.isAfterCursor}
    order by published_at desc, id desc
    limit ${rowLimit}
  ), candidates as (
    select * from public_page
    union all
    select friend_page.* from ${viewerFriendIds} as friends (friend_id), lateral (
      select id, published_at from ${logs}
      where author_id = friend_id and visibility = 'friends' and ${isListed}
        and ${keyset.isAfterCursor}
        and published_at >= (
          select case when count(*) = ${rowLimit} then min(published_at) else '-infinity' end
          from public_page
        )
      order by published_at desc, id desc
      limit ${rowLimit}
    ) as friend_page
  )
  select id from candidates order by published_at desc, id desc limit ${rowLimit}
`;

const selectFeedLogs = prepareStatement('selectFeedLogs', (db) =>
  db
    .select({ id: logs.id, log: packedLogOrVeiledLog, sortTime: keyset.sortTime })
    .from(logs)
    .where(sql`${logs.id} = any(array(${pageLogIds}))`)
    .orderBy(...keyset.order),
);

export async function listAccessibleFeedLogs(
  db: Database,
  viewerId: string,
  moonPhase: MoonPhase,
  query: PageQuery,
): Promise<Page<Log | VeiledLog>> {
  const rows = await selectFeedLogs(db, { viewerId, moonPhase, ...keyset.getValues(query) });
  return createLogPage(rows, query);
}

const selectOldestVeiledLog = prepareStatement('selectOldestVeiledLog', (db) =>
  db
    .select(veiledLogColumns)
    .from(logs)
    .where(and(isInPublicFeed, isLogVeiled))
    .orderBy(logs.publishedAt, logs.id)
    .limit(1),
);

export async function findOldestVeiledLog(
  db: Database,
  viewerId: string,
  moonPhase: MoonPhase,
): Promise<VeiledLog | undefined> {
  const [log] = await selectOldestVeiledLog(db, { viewerId, moonPhase });
  return log;
}
