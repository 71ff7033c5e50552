import { runInBackground } from '../logger';
import type { Unsubscribe } from '../services/types';
import { watchState } from '../store/subscriptions';
import type { UnsentState } from '../store/unsentSlice';
import type { Runtime } from './runtime';

export function listPhotoFilenames({ draft, outbox }: UnsentState): string[] {
  return [draft, ...outbox].flatMap(({ photo }) => (photo ? [photo.filename] : []));
}

async function deletePhotoAfterSave(
  { services, saveState }: Runtime,
  filename: string,
): Promise<void> {
  await saveState();
  await services.photos.deletePhoto(filename);
}

/** Deletes a local photo once neither the stored draft nor the stored outbox refers to it. */
export function startPhotoCleanup(runtime: Runtime): Unsubscribe {
  const { store } = runtime;
  const { token } = store.getState().session;
  return watchState(
    store,
    (state) => state.unsent,
    (unsent, previousUnsent) => {
      // A sign-out empties the state, but its photos must wait for the account to return.
      if (store.getState().session.token !== token) {
        return;
      }
      const usedFilenames = listPhotoFilenames(unsent);
      for (const filename of listPhotoFilenames(previousUnsent)) {
        if (!usedFilenames.includes(filename)) {
          runInBackground('deletePhotoAfterSave', deletePhotoAfterSave(runtime, filename));
        }
      }
    },
  );
}
