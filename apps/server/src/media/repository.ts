import { and, eq, exists, isNull, lt, not, or, sql } from 'drizzle-orm';

import { isLogReadable, viewerIdParameter } from '../access/conditions.ts';
import { type Database, getOnlyRow, prepareStatement } from '../db/database.ts';
import { logs, photos } from '../db/schema.ts';
import { isRequestedLog } from '../logs/columns.ts';

const isRequestedPhoto = eq(photos.id, sql.placeholder('photoId'));
const isOwnUnattachedPhoto = and(eq(photos.ownerId, viewerIdParameter), not(photos.isAttached));

export async function insertPhoto(
  db: Database,
  ownerId: string,
  aspectRatio: number,
): Promise<string> {
  const rows = await db
    .insert(photos)
    .values({ ownerId, aspectRatio })
    .returning({ id: photos.id });
  return getOnlyRow(rows).id;
}

const selectReadablePhoto = prepareStatement('selectReadablePhoto', (db) => {
  const readableLog = db
    .select({ id: logs.id })
    .from(logs)
    .where(and(eq(logs.photoId, sql.placeholder('photoId')), isLogReadable()));
  return db
    .select({ id: photos.id })
    .from(photos)
    .where(and(isRequestedPhoto, or(isOwnUnattachedPhoto, exists(readableLog))));
});

export async function findReadablePhoto(
  db: Database,
  viewerId: string,
  photoId: string,
): Promise<{ id: string } | undefined> {
  const [photo] = await selectReadablePhoto(db, { viewerId, photoId });
  return photo;
}

const claimPhotoForLog = prepareStatement('claimPhotoForLog', (db) => {
  const claimed = db
    .$with('claimed')
    .as(
      db
        .update(photos)
        .set({ isAttached: true })
        .where(and(isRequestedPhoto, isOwnUnattachedPhoto))
        .returning({ id: photos.id, aspectRatio: photos.aspectRatio }),
    );
  return db
    .with(claimed)
    .update(logs)
    .set({ photoId: claimed.id, photoAspectRatio: claimed.aspectRatio })
    .from(claimed)
    .where(isRequestedLog);
});

/** Returns false unless the photo is an unattached upload of the viewer. */
export async function updateLogPhoto(
  db: Database,
  viewerId: string,
  logId: string,
  photoId: string,
): Promise<boolean> {
  const { rowCount } = await claimPhotoForLog(db, { viewerId, logId, photoId });
  return rowCount === 1;
}

/** Clears the owner of each upload that has been unattached for a day, so no log can attach it. */
export async function expireUnattachedPhotos(db: Database): Promise<void> {
  await db
    .update(photos)
    .set({ ownerId: null })
    .where(and(not(photos.isAttached), lt(photos.createdAt, sql`now() - interval '1 day'`)));
}

export async function listOwnerlessPhotoIds(db: Database): Promise<string[]> {
  const rows = await db.select({ id: photos.id }).from(photos).where(isNull(photos.ownerId));
  return rows.map((row) => row.id);
}

export async function deletePhoto(db: Database, photoId: string): Promise<void> {
  await db.delete(photos).where(eq(photos.id, photoId));
}
