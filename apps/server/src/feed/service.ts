import { getMoonPhase } from '@moonline/domain';

import type { Database } from '../db/database.ts';
import type { Page, PageQuery } from '../http/schemas.ts';
import type { Log, VeiledLog } from '../logs/schemas.ts';
import { applyVeil, createVeiledLog } from '../logs/veil.ts';
import { findOldestVeiledLog, listAccessibleFeedLogs } from './repository.ts';

export async function listFeedLogs(
  db: Database,
  viewerId: string,
  query: PageQuery,
): Promise<Page<Log | VeiledLog>> {
  const page = await listAccessibleFeedLogs(db, viewerId, getMoonPhase(new Date()), query);
  return { items: page.items.map(applyVeil), nextCursor: page.nextCursor };
}

export async function getOldestVeiledLog(
  db: Database,
  viewerId: string,
): Promise<VeiledLog | null> {
  const log = await findOldestVeiledLog(db, viewerId, getMoonPhase(new Date()));
  return log ? createVeiledLog(log) : null;
}
