import { assertLogAuthor, createVeiledError } from '../access/service.ts';
import { assertNotBanned, type Viewer } from '../auth/viewer.ts';
import { type Database, runTransaction } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { requireFound } from '../http/apiError.ts';
import { removePhotos } from '../media/service.ts';
import { deliverNotification } from '../notifications/service.ts';
import { recordFirstObservation } from './observationRepository.ts';
import { eraseLog, findLog } from './repository.ts';
import type { Log, VeiledLog } from './schemas.ts';

export async function getLog(
  db: Database,
  viewerId: string,
  logId: string,
): Promise<Log | VeiledLog> {
  return requireFound(await findLog(db, viewerId, logId), 'log');
}

export async function observeLog(
  dependencies: Dependencies,
  viewer: Viewer,
  logId: string,
): Promise<Log> {
  const { db, rateLimiter } = dependencies;
  assertNotBanned(viewer);
  await rateLimiter.consume('observeLog', viewer.id);

  const observation = await recordFirstObservation(db, viewer, logId);
  if (observation) {
    await deliverNotification(dependencies, observation.delivery);
    return observation.log;
  }
  const log = requireFound(await findLog(db, viewer.id, logId), 'log');
  // The log became accessible between the two statements, so this request did not observe it.
  if (!('text' in log)) {
    throw createVeiledError(logId);
  }
  return log;
}

export async function deleteLog(
  dependencies: Dependencies,
  viewerId: string,
  logId: string,
): Promise<void> {
  const { db } = dependencies;
  await assertLogAuthor(db, viewerId, logId);
  const photoIds = await runTransaction(db, (transaction) => eraseLog(transaction, logId));
  await removePhotos(dependencies, photoIds);
}
