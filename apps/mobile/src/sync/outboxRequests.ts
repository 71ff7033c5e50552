import { api } from '../api/api';
import { uploadPhoto } from '../api/uploadPhoto';
import {
  AppError,
  CONNECTION_ERROR_CODES,
  getErrorCode,
  ignoreNotFound,
  type AppErrorCode,
} from '../errors';
import { insertCachedOwnLog, removeCachedLog } from '../store/contentCache';
import { deviceChanged } from '../store/deviceSlice';
import { runMutation, type AppStore } from '../store/store';
import {
  discardAcknowledged,
  entryAcknowledged,
  entryChanged,
  type OutboxEntry,
} from '../store/unsentSlice';
import type { Runtime } from './runtime';

/** These say nothing about the log itself. Every other error is a refusal. */
const TRANSIENT_ERROR_CODES: readonly AppErrorCode[] = [
  ...CONNECTION_ERROR_CODES,
  'rate_limited',
  'database_unavailable',
  'internal_error',
  'unauthorized',
  'unknown',
];

async function uploadEntryPhoto(
  { services, store }: Runtime,
  logId: string,
  filename: string,
  signal: AbortSignal,
): Promise<void> {
  if (!services.photos.hasPhoto(filename)) {
    throw new AppError('photo_unreadable');
  }
  try {
    store.dispatch(deviceChanged({ upload: { logId, fraction: 0 } }));
    const photoUrl = await uploadPhoto(store.getConnection(), {
      form: await services.photos.createUploadForm(filename),
      signal,
      onProgress: (fraction) => {
        // axios throttles progress events, so the last one can follow the response.
        if (store.getState().device.upload?.logId === logId) {
          store.dispatch(deviceChanged({ upload: { logId, fraction } }));
        }
      },
    });
    store.dispatch(entryChanged({ id: logId, photoUrl }));
  } finally {
    store.dispatch(deviceChanged({ upload: null }));
  }
}

async function createLog(
  store: AppStore,
  { photo, refusalCode, ...request }: OutboxEntry,
): Promise<void> {
  // The replay of a log that has since been deleted answers 404.
  const log = await ignoreNotFound(runMutation(store, api.endpoints.createLog, request));
  if (log && !store.getState().unsent.discardedLogIds.includes(log.id)) {
    insertCachedOwnLog(store, log);
  }
  store.dispatch(entryAcknowledged(request.id));
}

/** Sends the next request of `entry`: its photo, or else the log. Rejects only on a transient error. */
export async function sendEntryRequest(
  runtime: Runtime,
  entry: OutboxEntry,
  signal: AbortSignal,
): Promise<void> {
  try {
    if (entry.photo && !entry.photoUrl) {
      await uploadEntryPhoto(runtime, entry.id, entry.photo.filename, signal);
    } else {
      await createLog(runtime.store, entry);
    }
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (TRANSIENT_ERROR_CODES.includes(errorCode)) {
      throw error;
    }
    // The server removes an upload that stays unattached for a day.
    const changes =
      errorCode === 'photo_not_found' ? { photoUrl: null } : { refusalCode: errorCode };
    runtime.store.dispatch(entryChanged({ id: entry.id, ...changes }));
  }
}

export async function sendDiscardRequest({ store }: Runtime, logId: string): Promise<void> {
  await ignoreNotFound(runMutation(store, api.endpoints.deleteLog, logId));
  removeCachedLog(store, logId);
  store.dispatch(discardAcknowledged(logId));
}
