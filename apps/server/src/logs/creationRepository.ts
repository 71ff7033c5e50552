import { foldSearchText, getMoonAge, getMoonPhase, getWrittenDate } from '@moonline/domain';
import { sql } from 'drizzle-orm';

import { prepareBatchStatement } from '../db/batching.ts';
import type { Database } from '../db/database.ts';
import { logs, travelers } from '../db/schema.ts';
import { packLog } from './columns.ts';
import type { Log } from './schemas.ts';

type LogRow = typeof logs.$inferSelect;

export type NewLog = Pick<
  LogRow,
  | 'id'
  | 'text'
  | 'visibility'
  | 'region'
  | 'photoDescription'
  | 'musicUrl'
  | 'writtenAt'
  | 'utcOffsetMinutes'
>;

const COLUMN_TYPES = {
  id: 'uuid',
  authorId: 'uuid',
  text: 'text',
  searchText: 'text',
  visibility: 'visibility',
  moonPhase: 'moon_phase',
  moonAge: 'float',
  region: 'text',
  photoDescription: 'text',
  musicUrl: 'text',
  writtenAt: 'timestamptz',
  utcOffsetMinutes: 'smallint',
  writtenDate: 'date',
};

const insertAndCountLog = prepareBatchStatement<Pick<LogRow, keyof typeof COLUMN_TYPES>, Log>(
  'insertAndCountLog',
  COLUMN_TYPES,
  (db, batch) => {
    // Of several rows with one id, the first is inserted.
    const newLogs = db.$with('new_logs', {}).as(sql`
      select distinct on (id) * from ${batch.table} order by id, ordinality
    `);
    const inserted = db.$with('inserted', {}).as(sql`
      insert into ${logs} (${batch.columnList}, has_been_friends_only, published_at)
      select ${batch.columnList},
        visibility = 'friends', case when visibility <> 'private' then now() end
      from new_logs
      on conflict do nothing
      returning id, author_id, ${packLog(logs.authorId)} as log
    `);
    // Every batch locks its authors in the order of their ids, so that two cannot deadlock.
    const counted = db.$with('counted', {}).as(sql`
      update ${travelers} set
        log_count_at_planet = log_count_at_planet + log_count,
        total_log_count = total_log_count + log_count
      from (
        select author_id, log_count
        from (select author_id, count(*) as log_count from inserted group by author_id) as counts
        join ${travelers} as authors on authors.id = author_id
        order by author_id for no key update of authors
      ) as locked_authors
      where id = author_id
    `);
    return db
      .with(newLogs, inserted, counted)
      .select({ ordinality: batch.ordinality, result: sql<Log>`log` })
      .from(sql`new_logs join inserted using (id)`);
  },
);

/** Stores `log` and counts it in the voyage. Returns undefined if its id already exists. */
export function insertLog(db: Database, authorId: string, log: NewLog): Promise<Log | undefined> {
  return insertAndCountLog(db, {
    ...log,
    authorId,
    searchText: foldSearchText(log.text),
    moonPhase: getMoonPhase(log.writtenAt),
    moonAge: getMoonAge(log.writtenAt),
    writtenDate: getWrittenDate(log.writtenAt, log.utcOffsetMinutes),
  });
}
