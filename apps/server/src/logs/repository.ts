import { foldSearchText, getMoonAge, getMoonPhase, getWrittenDate } from '@moonline/domain';
import { and, eq, exists, isNull, sql } from 'drizzle-orm';

import { isLogAccessible, isLogReadable, viewerIdParameter } from '../access/conditions.ts';
import { batchCalls } from '../db/batching.ts';
import { type Database, getOnlyRow, prepareStatement } from '../db/database.ts';
import { comments, logs, photos, travelers } from '../db/schema.ts';
import { isRequestedLog, logColumns, packedLog, packedLogOrVeiledLog } from './columns.ts';
import type { Log, VeiledLog } from './schemas.ts';

type EditableFields = Pick<Log, 'text' | 'visibility' | 'region'>;

export interface NewLog extends EditableFields, Pick<Log, 'id' | 'photoDescription' | 'musicUrl'> {
  writtenAt: Date;
  utcOffsetMinutes: number;
}

const selectLog = prepareStatement('selectLog', (db) =>
  db.select({ log: packedLogOrVeiledLog }).from(logs).where(and(isRequestedLog, isLogAccessible)),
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
  db.select({ log: packedLog }).from(logs).where(and(isRequestedLog, isLogReadable)),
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
    .select({ ...logColumns, authorId: logs.authorId })
    .from(logs)
    .where(and(isRequestedLog, isLogAccessible))
    .for('no key update'),
);

/** Keeps an accessible log from changing until the transaction ends. It does not apply the veil. */
export async function lockLog(
  transaction: Database,
  viewerId: string,
  logId: string,
): Promise<(Log & { authorId: string }) | undefined> {
  const [log] = await selectLogForUpdate(transaction, { viewerId, logId });
  return log;
}

const insertAndCountLog = prepareStatement('insertAndCountLog', (db) => {
  const inserted = db.$with('inserted').as(
    db
      .insert(logs)
      .values({
        id: sql.placeholder('id'),
        authorId: viewerIdParameter,
        text: sql.placeholder('text'),
        searchText: sql.placeholder('searchText'),
        visibility: sql.placeholder('visibility'),
        hasBeenFriendsOnly: sql`${sql.placeholder('visibility')} = 'friends'`,
        publishedAt: sql`case when ${sql.placeholder('visibility')} <> 'private' then now() end`,
        moonPhase: sql.placeholder('moonPhase'),
        moonAge: sql.placeholder('moonAge'),
        region: sql.placeholder('region'),
        photoDescription: sql.placeholder('photoDescription'),
        musicUrl: sql.placeholder('musicUrl'),
        writtenAt: sql.placeholder('writtenAt'),
        utcOffsetMinutes: sql.placeholder('utcOffsetMinutes'),
        writtenDate: sql.placeholder('writtenDate'),
      })
      .onConflictDoNothing()
      .returning({ log: packedLog.as('log') }),
  );
  const counted = db.$with('counted').as(
    db
      .update(travelers)
      .set({
        logCountAtPlanet: sql`${travelers.logCountAtPlanet} + 1`,
        totalLogCount: sql`${travelers.totalLogCount} + 1`,
      })
      .where(and(eq(travelers.id, viewerIdParameter), exists(sql`(select from ${inserted})`))),
  );
  return db.with(inserted, counted).select().from(inserted);
});

/** Stores `log` and counts it in the voyage. Returns undefined if its id already exists. */
export async function insertLog(
  db: Database,
  viewerId: string,
  log: NewLog,
): Promise<Log | undefined> {
  const [row] = await insertAndCountLog(db, {
    ...log,
    viewerId,
    searchText: foldSearchText(log.text),
    moonPhase: getMoonPhase(log.writtenAt),
    moonAge: getMoonAge(log.writtenAt),
    writtenDate: getWrittenDate(log.writtenAt, log.utcOffsetMinutes),
  });
  return row?.log;
}

const selectLogAuthorIds = prepareStatement('selectLogAuthorIds', (db) =>
  db
    .select({ id: logs.id, authorId: logs.authorId })
    .from(logs)
    .where(sql`${logs.id} = any(${sql.placeholder('logIds')})`),
);

/** Ignores the access rule, and finds deleted logs too. */
export const findLogAuthorId = batchCalls<string, string | undefined>(async (db, logIds) => {
  const rows = await selectLogAuthorIds(db, { logIds });
  return logIds.map((logId) => rows.find((row) => row.id === logId.toLowerCase())?.authorId);
});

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
    .returning(logColumns)
    .execute({ viewerId, logId });
  return getOnlyRow(rows);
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
