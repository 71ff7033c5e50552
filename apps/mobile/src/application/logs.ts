import { useEffect } from 'react';

import { api } from '../api/api';
import type { Log, UpdateLogRequest } from '../api/generatedApi';
import { getErrorCode, ignoreNotFound, type AppErrorCode } from '../errors';
import { runInBackground } from '../logger';
import { findCachedLog, removeCachedLog, updateCachedLog } from '../store/contentCache';
import { runMutation } from '../store/store';
import { commentDraftChanged } from '../store/unsentSlice';
import { subscribeToResume, type Runtime } from '../sync/runtime';
import { useAppSelector, useRuntime } from './runtimeContext';

export type LogDetail = Readonly<{
  log: Log | null;
  errorCode: AppErrorCode | null;
  refetchLog: () => Promise<unknown>;
}>;

/** Returns the log from a cached list at once, and from the server when it answers. */
export function useLogDetail(logId: string): LogDetail {
  const { store } = useRuntime();
  const { currentData, error, refetch } = api.endpoints.getLog.useQuery(logId);
  const fetchedLog = currentData && 'text' in currentData ? currentData : undefined;
  const log = useAppSelector((state) => fetchedLog ?? findCachedLog(state, logId));
  const errorCode = error ? getErrorCode(error) : null;

  useEffect(
    () =>
      subscribeToResume(store, () => {
        store.dispatch(api.util.invalidateTags([{ type: 'Log', id: logId }]));
      }),
    [logId, store],
  );

  // A friends log that its author has just made public is veiled again for this viewer.
  if (errorCode === 'not_found' || (currentData && !fetchedLog)) {
    return { log: null, errorCode: 'not_found', refetchLog: refetch };
  }
  return { log: log ?? null, errorCode, refetchLog: refetch };
}

export async function updateLog(
  { store }: Runtime,
  id: string,
  updateLogRequest: UpdateLogRequest,
): Promise<void> {
  updateCachedLog(
    store,
    await runMutation(store, api.endpoints.updateLog, { id, updateLogRequest }),
  );
}

/** Removes every local trace of a log that the traveler can no longer see. */
export function evictLog({ services, store }: Runtime, logId: string): void {
  if (findCachedLog(store.getState(), logId)?.photoUrl !== null) {
    runInBackground('clearImageCache', services.photos.clearImageCache());
  }
  removeCachedLog(store, logId);
  store.dispatch(commentDraftChanged({ logId, draft: undefined }));
}

export async function deleteLog(runtime: Runtime, logId: string): Promise<void> {
  await ignoreNotFound(runMutation(runtime.store, api.endpoints.deleteLog, logId));
  evictLog(runtime, logId);
}
