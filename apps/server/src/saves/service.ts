import { getReadableLog } from '../access/service.ts';
import type { Database } from '../db/database.ts';
import { insertSave } from './repository.ts';

export async function saveLog(db: Database, viewerId: string, logId: string): Promise<void> {
  await getReadableLog(db, viewerId, logId);
  await insertSave(db, viewerId, logId);
}
