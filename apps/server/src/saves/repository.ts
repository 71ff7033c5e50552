import { and, eq, sql } from 'drizzle-orm';

import { viewerIdParameter } from '../access/conditions.ts';
import { type Database, prepareStatement } from '../db/database.ts';
import { saves } from '../db/schema.ts';

const insertSaveRow = prepareStatement('insertSaveRow', (db) =>
  db
    .insert(saves)
    .values({ logId: sql.placeholder('logId'), travelerId: viewerIdParameter })
    .onConflictDoNothing(),
);

export async function insertSave(db: Database, viewerId: string, logId: string): Promise<void> {
  await insertSaveRow(db, { viewerId, logId });
}

const deleteSaveRow = prepareStatement('deleteSaveRow', (db) =>
  db
    .delete(saves)
    .where(and(eq(saves.logId, sql.placeholder('logId')), eq(saves.travelerId, viewerIdParameter))),
);

export async function deleteSave(db: Database, viewerId: string, logId: string): Promise<void> {
  await deleteSaveRow(db, { viewerId, logId });
}
