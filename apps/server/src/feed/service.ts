import { getMoonPhase } from '@moonline/domain';

import type { Database } from '../db/database.ts';
import type { Page, PageQuery } from '../http/schemas.ts';
import type { Log, VeiledLog } from '../logs/schemas.ts';
import { findOldestVeiledLog, listAccessibleFeedLogs } from './repository.ts';

export function listFeedLogs(
  db: Database,
  viewerId: string,
  query: PageQuery,
): Promise<Page<Log | VeiledLog>> {
  return listAccessibleFeedLogs(db, viewerId, getMoonPhase(new Date()), query);
}

export async function getOldestVeiledLog(
  db: Database,
  viewerId: string,
): Promise<VeiledLog | null> {
  const log = await findOldestVeiledLog(db, viewerId, getMoonPhase(new Date()));
  return log ?? null;
}
