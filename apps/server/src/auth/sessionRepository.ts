import { and, eq, ne, sql } from 'drizzle-orm';

import { batchCalls } from '../db/batching.ts';
import { type Database, prepareStatement } from '../db/database.ts';
import { sessions, travelers } from '../db/schema.ts';
import type { Viewer } from './viewer.ts';

const selectViewers = prepareStatement('selectViewers', (db) =>
  db
    .select({
      id: travelers.id,
      code: travelers.code,
      sessionId: sessions.id,
      isBanned: sql<boolean>`${travelers.bannedAt} is not null`,
      tokenHash: sessions.tokenHash,
    })
    .from(sessions)
    .innerJoin(travelers, eq(travelers.id, sessions.travelerId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`),
);

export const findViewer = batchCalls<string, Viewer | undefined>(async (db, tokenHashes) => {
  const rows = await selectViewers(db, { tokenHashes });
  return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
});

export async function insertSession(
  db: Database,
  travelerId: string,
  tokenHash: string,
): Promise<void> {
  await db.insert(sessions).values({ travelerId, tokenHash });
}

export async function hasSession(db: Database, sessionId: string): Promise<boolean> {
  return (await db.$count(sessions, eq(sessions.id, sessionId))) > 0;
}

/** Deletes every session of the viewer but the current one, and returns their ids. */
export async function deleteOtherSessions(db: Database, viewer: Viewer): Promise<string[]> {
  const rows = await db
    .delete(sessions)
    .where(and(eq(sessions.travelerId, viewer.id), ne(sessions.id, viewer.sessionId)))
    .returning({ id: sessions.id });
  return rows.map((row) => row.id);
}
