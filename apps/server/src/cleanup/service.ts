import type { StorageDependencies } from '../dependencies.ts';
import { expireUnattachedPhotos, listOwnerlessPhotoIds } from '../media/repository.ts';
import { removePhotos } from '../media/service.ts';
import { deleteExpiredRows } from './repository.ts';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

/** Every step is idempotent, so several processes can run it at the same time. */
export async function runCleanup(dependencies: StorageDependencies): Promise<void> {
  const { db } = dependencies;
  await expireUnattachedPhotos(db);
  await removePhotos(dependencies, await listOwnerlessPhotoIds(db));
  await deleteExpiredRows(db);
}

/** Runs the clean-up now and periodically. The returned function stops it and awaits its end. */
export function startCleanupJob(dependencies: StorageDependencies): () => Promise<void> {
  let lastRun = Promise.resolve();
  function enqueueRun(): void {
    lastRun = lastRun
      .then(() => runCleanup(dependencies))
      .catch((error: unknown) => dependencies.logger.error({ error }, 'Clean-up failed'));
  }

  enqueueRun();
  const timer = setInterval(enqueueRun, CLEANUP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return lastRun;
  };
}
