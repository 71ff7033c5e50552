import { and, eq, sql } from 'drizzle-orm';

import { viewerIdParameter } from '../access/conditions.ts';
import { type Database, prepareStatement } from '../db/database.ts';
import { likes, logs } from '../db/schema.ts';
import { isRequestedLog } from '../logs/columns.ts';

const insertAndCountLike = prepareStatement('insertAndCountLike', (db) => {
  const inserted = db.$with('inserted').as(
    db
      .insert(likes)
      .values({ logId: sql.placeholder('logId'), travelerId: viewerIdParameter })
      .onConflictDoNothing()
      .returning({ logId: likes.logId }),
  );
  return db
    .with(inserted)
    .update(logs)
    .set({ likeCount: sql`${logs.likeCount} + 1` })
    .where(eq(logs.id, db.select().from(inserted)));
});

export async function insertLike(db: Database, viewerId: string, logId: string): Promise<void> {
  await insertAndCountLike(db, { viewerId, logId });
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
