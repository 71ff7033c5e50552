import { and, eq, ne, sql } from 'drizzle-orm';

import { prepareBatchStatement } from '../db/batching.ts';
import { packAsJson } from '../db/columns.ts';
import type { Database } from '../db/database.ts';
import { sessions, travelers } from '../db/schema.ts';
import type { Viewer } from './viewer.ts';

const selectViewer = prepareBatchStatement<{ tokenHash: string }, Viewer>(
  'selectViewer',
  { tokenHash: 'text' },
  (db, batch) =>
    db
      .select({
        ordinality: batch.ordinality,
        result: packAsJson({
          id: travelers.id,
          code: travelers.code,
          sessionId: sessions.id,
          isBanned: sql<boolean>`${travelers.bannedAt} is not null`,
        }),
      })
      .from(batch.table)
      .innerJoin(sessions, eq(sessions.tokenHash, batch.columns.tokenHash))
      .innerJoin(travelers, eq(travelers.id, sessions.travelerId)),
);

export function findViewer(db: Database, tokenHash: string): Promise<Viewer | undefined> {
  return selectViewer(db, { tokenHash });
}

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
