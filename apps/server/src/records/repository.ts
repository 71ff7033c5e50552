import { foldSearchText } from '@moonline/domain';
import { and, count, eq, isNull, lt, type SQL, sql } from 'drizzle-orm';

import { isLogReadable, isOwnLog, viewerIdParameter } from '../access/conditions.ts';
import { type Database, prepareStatement } from '../db/database.ts';
import { defineKeyset, rowLimit } from '../db/pagination.ts';
import { logs, saves } from '../db/schema.ts';
import type { Page, PageQuery } from '../http/schemas.ts';
import { packLog } from '../logs/columns.ts';
import { createLogPage } from '../logs/pagination.ts';
import type { Log } from '../logs/schemas.ts';
import type { CalendarDay, OwnLogQuery } from './schemas.ts';

const ownKeyset = defineKeyset(logs.writtenAt, logs.id, 'descending');
const savedKeyset = defineKeyset(saves.createdAt, saves.logId, 'descending');
const observedKeyset = defineKeyset(logs.observedAt, logs.id, 'descending');

/** Both dates are inclusive. A UTC offset is under a day, which bounds the scan of `writtenAt`. */
function isWrittenBetween(firstDate: SQL, lastDate: SQL): SQL {
  return sql`${logs.writtenDate} between ${firstDate} and ${lastDate}
    and ${logs.writtenAt} between (${firstDate} - 1)::timestamptz and (${lastDate} + 2)::timestamptz`;
}

const selectOwnLogs = prepareStatement('selectOwnLogs', (db) => {
  const moonPhase = sql`${sql.placeholder('moonPhase')}::moon_phase`;
  const writtenDate = sql`${sql.placeholder('writtenDate')}::date`;
  return db
    .select({ log: packLog(), sortTime: ownKeyset.sortTime })
    .from(logs)
    .where(
      and(
        isOwnLog(),
        isNull(logs.deletedAt),
        ownKeyset.isAfterCursor(),
        lt(logs.writtenAt, sql.placeholder('writtenBefore')),
        isWrittenBetween(
          sql`coalesce(${writtenDate}, '-infinity')`,
          sql`coalesce(${writtenDate}, 'infinity')`,
        ),
        sql`(${moonPhase} is null or ${logs.moonPhase} = ${moonPhase})`,
        sql`strpos(${logs.searchText}, ${sql.placeholder('searchText')}) > 0`,
      ),
    )
    .orderBy(...ownKeyset.order)
    .limit(rowLimit);
});

export async function listOwnLogs(
  db: Database,
  viewerId: string,
  query: OwnLogQuery,
): Promise<Page<Log>> {
  const rows = await selectOwnLogs(db, {
    ...ownKeyset.getValues(query),
    viewerId,
    searchText: foldSearchText(query.searchText ?? ''),
    moonPhase: query.moonPhase ?? null,
    writtenDate: query.writtenDate ?? null,
    writtenBefore: query.writtenBefore ? new Date(query.writtenBefore) : 'infinity',
  });
  return createLogPage(rows, query);
}

const selectSavedLogs = prepareStatement('selectSavedLogs', (db) =>
  db
    .select({ log: packLog(), sortTime: savedKeyset.sortTime })
    .from(saves)
    .innerJoin(logs, eq(logs.id, saves.logId))
    .where(
      and(eq(saves.travelerId, viewerIdParameter), isLogReadable(), savedKeyset.isAfterCursor()),
    )
    .orderBy(...savedKeyset.order)
    .limit(rowLimit),
);

export async function listSavedLogs(
  db: Database,
  viewerId: string,
  query: PageQuery,
): Promise<Page<Log>> {
  const rows = await selectSavedLogs(db, { viewerId, ...savedKeyset.getValues(query) });
  return createLogPage(rows, query);
}

const selectObservedLogs = prepareStatement('selectObservedLogs', (db) =>
  db
    .select({ log: packLog(), sortTime: observedKeyset.sortTime })
    .from(logs)
    .where(
      and(
        eq(logs.firstObserverId, viewerIdParameter),
        isLogReadable(),
        observedKeyset.isAfterCursor(),
      ),
    )
    .orderBy(...observedKeyset.order)
    .limit(rowLimit),
);

export async function listObservedLogs(
  db: Database,
  viewerId: string,
  query: PageQuery,
): Promise<Page<Log>> {
  const rows = await selectObservedLogs(db, { viewerId, ...observedKeyset.getValues(query) });
  return createLogPage(rows, query);
}

const selectCalendarDays = prepareStatement('selectCalendarDays', (db) => {
  const firstDate = sql`${sql.placeholder('firstDate')}::date`;
  const lastDate = sql`(${firstDate} + interval '1 month - 1 day')::date`;
  return db
    .select({ date: logs.writtenDate, logCount: count() })
    .from(logs)
    .where(and(isOwnLog(), isNull(logs.deletedAt), isWrittenBetween(firstDate, lastDate)))
    .groupBy(logs.writtenDate)
    .orderBy(logs.writtenDate);
});

/** `month` has the form `YYYY-MM`. */
export function listCalendarDays(
  db: Database,
  viewerId: string,
  month: string,
): Promise<CalendarDay[]> {
  return selectCalendarDays(db, { viewerId, firstDate: `${month}-01` });
}
