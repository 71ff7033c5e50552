import { foldSearchText } from '@moonline/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { isLogAccessible, isLogReadable } from '../access/conditions.ts';
import { prepareBatchStatement } from '../db/batching.ts';
import { type Database, getOnlyRow, prepareStatement } from '../db/database.ts';
import { comments, logs, photos } from '../db/schema.ts';
import { isRequestedLog, packLog, packLogOrVeiledLog } from './columns.ts';
import type { Log, VeiledLog } from './schemas.ts';

type EditableFields = Pick<Log, 'text' | 'visibility' | 'region'>;

const selectLog = prepareStatement('selectLog', (db) =>
  db.select({ log: packLogOrVeiledLog() }).from(logs).where(and(isRequestedLog, isLogAccessible())),
);

export async function findLog(
  db: Database,
  viewerId: string,
  logId: string,
): Promise<Log | VeiledLog | undefined> {
  const [row] = await selectLog(db, { viewerId, logId });
  return row?.log;
}

const selectReadableLog = prepareStatement('selectReadableLog', (db) =>
  db.select({ log: packLog() }).from(logs).where(and(isRequestedLog, isLogReadable())),
);

export async function findReadableLog(
  db: Database,
  viewerId: string,
  logId: string,
): Promise<Log | undefined> {
  const [row] = await selectReadableLog(db, { viewerId, logId });
  return row?.log;
}

const selectLogForUpdate = prepareStatement('selectLogForUpdate', (db) =>
  db
    .select({ log: packLog(), authorId: logs.authorId })
    .from(logs)
    .where(and(isRequestedLog, isLogAccessible()))
    .for('no key update'),
);

/** Keeps an accessible log from changing until the transaction ends. It does not apply the veil. */
export async function lockLog(
  transaction: Database,
  viewerId: string,
  logId: string,
): Promise<{ log: Log; authorId: string } | undefined> {
  const [row] = await selectLogForUpdate(transaction, { viewerId, logId });
  return row;
}

const selectLogAuthorId = prepareBatchStatement<{ logId: string }, string>(
  'selectLogAuthorId',
  { logId: 'uuid' },
  (db, batch) =>
    db
      .select({ ordinality: batch.ordinality, result: logs.authorId })
      .from(batch.table)
      .innerJoin(logs, eq(logs.id, batch.columns.logId)),
);

/** Ignores the access rule, and finds deleted logs too. */
export function findLogAuthorId(db: Database, logId: string): Promise<string | undefined> {
  return selectLogAuthorId(db, { logId });
}

export async function updateLogFields(
  db: Database,
  viewerId: string,
  logId: string,
  { text, visibility, region }: EditableFields,
): Promise<Log> {
  const rows = await db
    .update(logs)
    .set({
      text,
      searchText: foldSearchText(text),
      visibility,
      region,
      ...(visibility === 'friends' && { hasBeenFriendsOnly: true }),
      ...(visibility !== 'private' && { publishedAt: sql`coalesce(${logs.publishedAt}, now())` }),
    })
    .where(isRequestedLog)
    .returning({ log: packLog() })
    .execute({ viewerId, logId });
  return getOnlyRow(rows).log;
}

/** Erases the log and its comments, keeping their rows. Returns the ids of the photos to remove. */
export async function eraseLog(transaction: Database, logId: string): Promise<string[]> {
  const [log] = await transaction
    .select({ photoId: logs.photoId })
    .from(logs)
    .where(eq(logs.id, logId))
    .for('no key update');
  await transaction
    .update(logs)
    .set({
      deletedAt: sql`now()`,
      text: '',
      searchText: '',
      region: '',
      musicUrl: null,
      photoId: null,
      photoDescription: null,
      photoAspectRatio: null,
      commentCount: 0,
    })
    .where(eq(logs.id, logId));
  await transaction
    .update(comments)
    .set({ text: '', deletedAt: sql`now()` })
    .where(and(eq(comments.logId, logId), isNull(comments.deletedAt)));
  if (!log?.photoId) {
    return [];
  }
  await transaction.update(photos).set({ ownerId: null }).where(eq(photos.id, log.photoId));
  return [log.photoId];
}
