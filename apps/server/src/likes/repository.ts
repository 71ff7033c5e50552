import { and, eq, sql } from 'drizzle-orm';

import { isLogAccessible, viewerIdParameter } from '../access/conditions.ts';
import { type LogAccess, logAccessColumns } from '../access/repository.ts';
import { aliasExpressions } from '../db/columns.ts';
import { type Database, prepareStatement } from '../db/database.ts';
import { likes, logs } from '../db/schema.ts';
import { isRequestedLog } from '../logs/columns.ts';

const insertAndCountLike = prepareStatement('insertAndCountLike', (db) => {
  const log = db
    .$with('log')
    .as(
      db
        .select(aliasExpressions(logAccessColumns))
        .from(logs)
        .where(and(isRequestedLog, isLogAccessible())),
    );
  const inserted = db.$with('inserted').as(
    db
      .insert(likes)
      .select(
        sql`select ${sql.placeholder('logId')}::uuid, ${viewerIdParameter}, now() from ${log}
        where not ${log.isVeiledForViewer} and ${log.authorId} <> ${viewerIdParameter}`,
      )
      .onConflictDoNothing()
      .returning({ logId: likes.logId }),
  );
  const counted = db.$with('counted').as(
    db
      .update(logs)
      .set({ likeCount: sql`${logs.likeCount} + 1` })
      .where(eq(logs.id, db.select().from(inserted))),
  );
  return db.with(log, inserted, counted).select().from(log);
});

/** Returns the viewer's access to the log, and likes it unless it is veiled or their own. */
export async function insertLikeIfAllowed(
  db: Database,
  viewerId: string,
  logId: string,
): Promise<LogAccess | undefined> {
  const [access] = await insertAndCountLike(db, { viewerId, logId });
  return access;
}

const deleteAndCountLike = prepareStatement('deleteAndCountLike', (db) => {
  // Account deletion also locks the log before the like; the reverse order could deadlock.
  const lockedLogId = db
    .select({ id: logs.id })
    .from(logs)
    .where(isRequestedLog)
    .for('no key update');
  const deleted = db.$with('deleted').as(
    db
      .delete(likes)
      .where(and(eq(likes.logId, lockedLogId), eq(likes.travelerId, viewerIdParameter)))
      .returning({ logId: likes.logId }),
  );
  return db
    .with(deleted)
    .update(logs)
    .set({ likeCount: sql`${logs.likeCount} - 1` })
    .where(eq(logs.id, db.select().from(deleted)));
});

export async function deleteLike(db: Database, viewerId: string, logId: string): Promise<void> {
  await deleteAndCountLike(db, { viewerId, logId });
}
