import type { MoonPhase } from '@moonline/domain';
import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import {
  isLogAccessible,
  isLogVeiled,
  isOwnLog,
  selectFriendIds,
  viewerIdParameter,
} from '../access/conditions.ts';
import { prepareBatchStatement } from '../db/batching.ts';
import { nestExpression } from '../db/columns.ts';
import { type Database, prepareStatement } from '../db/database.ts';
import { defineKeyset, type KeysetValues } from '../db/pagination.ts';
import { logs } from '../db/schema.ts';
import type { Page, PageQuery } from '../http/schemas.ts';
import { packLogOrVeiledLog, packVeiledLog } from '../logs/columns.ts';
import { createLogPage, type LogPageRow } from '../logs/pagination.ts';
import type { Log, VeiledLog } from '../logs/schemas.ts';

/** With this many friends logs in a page's time span, every friend is looked up. */
export const MAX_SPAN_LOG_COUNT = 100;

interface FeedRequest extends KeysetValues {
  viewerId: string;
  moonPhase: MoonPhase;
}

type FeedRow = LogPageRow<Log | VeiledLog>;

const keyset = defineKeyset(logs.publishedAt, logs.id, 'descending');

// Repeats the predicate of the partial indexes, so that they are used.
const isIndexed = sql`${logs.deletedAt} is null and ${logs.hiddenAt} is null`;

function isInPublicFeed(viewerId: SQL, moonPhase: SQLWrapper): SQL {
  return sql`${logs.visibility} = 'public' and ${logs.moonPhase} = ${moonPhase}
    and not ${isOwnLog(viewerId)} and ${isIndexed} and ${isLogAccessible(viewerId)}`;
}

/**
 * Merges one index page of public logs with one for each friend. When the public page is full, a
 * friend's log can be in the result only if it is no older than that page's last row. Few friends
 * logs are published in such a short span, so usually only their authors need a lookup.
 */
function selectPageLogIds(request: Record<keyof FeedRequest, SQL>): SQL {
  const { viewerId, moonPhase, rowLimit } = request;
  const isAfterCursor = keyset.isAfterCursor(request);
  const isFriendsLogInSpan = sql`visibility = 'friends' and ${isIndexed} and ${isAfterCursor}
    and published_at >= (select start_time from span)`;
  return sql`
    with public_page as (
      select id, published_at from ${logs}
      where ${isInPublicFeed(viewerId, moonPhase)} and ${isAfterCursor}
      order by published_at desc, id desc
      limit ${rowLimit}
    ), span (start_time) as (
      select case when count(*) = ${rowLimit} then min(published_at) else '-infinity' end
      from public_page
    ), span_logs as (
      select author_id from ${logs} where ${isFriendsLogInSpan}
      order by published_at desc, id desc
      limit ${MAX_SPAN_LOG_COUNT}
    ), possible_authors as (
      select friend_id from ${selectFriendIds(viewerId)} as friends (friend_id)
      where friend_id in (select author_id from span_logs)
        or (select count(*) from span_logs) = ${MAX_SPAN_LOG_COUNT}
    ), candidates as (
      select * from public_page
      union all
      select friend_page.* from possible_authors, lateral (
        select id, published_at from ${logs}
        where author_id = friend_id and ${isFriendsLogInSpan} and ${isLogAccessible(viewerId)}
        order by published_at desc, id desc
        limit ${rowLimit}
      ) as friend_page
    )
    select id from candidates order by published_at desc, id desc limit ${rowLimit}
  `;
}

const selectFeedRows = prepareBatchStatement<FeedRequest, FeedRow[] | null>(
  'selectFeedRows',
  {
    viewerId: 'uuid',
    moonPhase: 'moon_phase',
    cursorTime: 'timestamptz',
    cursorId: 'uuid',
    rowLimit: 'int',
  },
  (db, batch) => {
    const feedRows = sql<FeedRow[] | null>`
      select json_agg(feed_rows) from (
        select ${packLogOrVeiledLog(batch.columns.viewerId)} as log, ${keyset.sortTime} as "sortTime"
        from ${logs} where id = any(array(${selectPageLogIds(batch.columns)}))
        order by published_at desc, id desc
      ) as feed_rows`;
    return db
      .select({ ordinality: batch.ordinality, result: nestExpression(feedRows) })
      .from(batch.table);
  },
);

export async function listAccessibleFeedLogs(
  db: Database,
  viewerId: string,
  moonPhase: MoonPhase,
  query: PageQuery,
): Promise<Page<Log | VeiledLog>> {
  const rows = await selectFeedRows(db, { viewerId, moonPhase, ...keyset.getValues(query) });
  return createLogPage(rows ?? [], query);
}

const selectOldestVeiledLog = prepareStatement('selectOldestVeiledLog', (db) =>
  db
    .select({ log: packVeiledLog() })
    .from(logs)
    .where(and(isInPublicFeed(viewerIdParameter, sql.placeholder('moonPhase')), isLogVeiled))
    .orderBy(logs.publishedAt, logs.id)
    .limit(1),
);

export async function findOldestVeiledLog(
  db: Database,
  viewerId: string,
  moonPhase: MoonPhase,
): Promise<VeiledLog | undefined> {
  const [row] = await selectOldestVeiledLog(db, { viewerId, moonPhase });
  return row?.log;
}
