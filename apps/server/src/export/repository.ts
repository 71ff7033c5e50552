import { and, isNull } from 'drizzle-orm';

import { isOwnLog } from '../access/conditions.ts';
import { type Database, prepareStatement } from '../db/database.ts';
import { createPage, defineKeyset, rowLimit } from '../db/pagination.ts';
import { logs } from '../db/schema.ts';
import { packLog } from '../logs/columns.ts';
import type { Log } from '../logs/schemas.ts';

const BATCH_SIZE = 200;

export interface ExportedLog extends Log {
  utcOffsetMinutes: number;
  writtenDate: string;
  photoId: string | null;
}

const keyset = defineKeyset(logs.writtenAt, logs.id, 'ascending');

const selectExportedLogs = prepareStatement('selectExportedLogs', (db) =>
  db
    .select({
      id: logs.id,
      log: packLog(),
      utcOffsetMinutes: logs.utcOffsetMinutes,
      writtenDate: logs.writtenDate,
      photoId: logs.photoId,
      sortTime: keyset.sortTime,
    })
    .from(logs)
    .where(and(isOwnLog(), isNull(logs.deletedAt), keyset.isAfterCursor()))
    .orderBy(...keyset.order)
    .limit(rowLimit),
);

/** Yields the viewer's logs, oldest first. It holds no connection while the consumer is slow. */
export async function* iterateExportedLogs(
  db: Database,
  viewerId: string,
): AsyncGenerator<ExportedLog> {
  let cursor: string | undefined;
  do {
    const query = { cursor, limit: BATCH_SIZE };
    const rows = await selectExportedLogs(db, { viewerId, ...keyset.getValues(query) });
    const page = createPage(rows, query);
    yield* page.items.map(({ log, ...otherFields }) => ({ ...log, ...otherFields }));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
