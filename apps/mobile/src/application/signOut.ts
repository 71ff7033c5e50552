import { api } from '../api/api';
import { tokenRejected } from '../api/baseApi';
import { runInBackground } from '../logger';
import type { Unsubscribe } from '../services/types';
import { deviceChanged } from '../store/deviceSlice';
import { updateSecrets } from '../store/secrets';
import { sessionChanged, sessionEnded } from '../store/sessionSlice';
import { settingsChanged } from '../store/settingsSlice';
import { getUnsentKey } from '../store/storageKeys';
import { runMutation } from '../store/store';
import { combineSubscriptions } from '../store/subscriptions';
import { listPhotoFilenames } from '../sync/photoCleanup';
import type { Runtime } from '../sync/runtime';
import { assertOnline } from './device';

/** Forgets the session and everything cached for it. Its stored draft and outbox remain. */
export function endSession({ services, store, saveState }: Runtime): void {
  runInBackground('saveState', saveState());
  store.dispatch(sessionEnded());
  store.dispatch(api.util.resetApiState());
  runInBackground(
    'endSession',
    Promise.all([
      saveState(),
      services.photos.clearImageCache(),
      services.fileSharing.deleteDownloads(),
      services.notifications.dismissNotifications(),
    ]),
  );
}

async function signOut(runtime: Runtime, reason: 'revoked' | 'deleted'): Promise<void> {
  const { services, store } = runtime;
  store.dispatch(deviceChanged({ wasSessionRevoked: reason === 'revoked' }));
  endSession(runtime);
  // A revoked session's recovery code may still work, as it does after the restore of a backup.
  const erasedCode = reason === 'deleted' ? { recoveryCode: null } : {};
  await updateSecrets(services.secureStorage, { travelerCode: null, token: null, ...erasedCode });
  await services.backgroundPolling.setEnabled(false);
}

async function eraseLocalAccount(runtime: Runtime): Promise<void> {
  const { services, store } = runtime;
  const { session, unsent } = store.getState();
  if (!session.travelerCode) {
    return;
  }
  store.dispatch(settingsChanged({ lastAddress: null, isAppLockEnabled: false }));
  runInBackground('signOut', signOut(runtime, 'deleted'));
  await runtime.saveState();
  await Promise.all([
    services.storage.removeItem(getUnsentKey(session.travelerCode)),
    services.deviceLock.setAppSwitcherProtection(false),
    ...listPhotoFilenames(unsent).map((filename) => services.photos.deletePhoto(filename)),
  ]);
}

export async function deleteAccount(runtime: Runtime): Promise<void> {
  assertOnline(runtime);
  runtime.store.dispatch(sessionChanged({ isDeletionRequested: true }));
  await runMutation(runtime.store, api.endpoints.deleteAccount, undefined);
  await eraseLocalAccount(runtime);
}

/** Signs out when the token is rejected, and completes a deletion whose response was lost. */
export function startTokenMonitor(runtime: Runtime): Unsubscribe {
  const { store } = runtime;
  return combineSubscriptions(
    store.startListening({
      actionCreator: tokenRejected,
      effect: () => {
        const { isDeletionRequested } = store.getState().session;
        runInBackground(
          'signOut',
          isDeletionRequested ? eraseLocalAccount(runtime) : signOut(runtime, 'revoked'),
        );
      },
    }),
    store.startListening({
      matcher: api.endpoints.getAccount.matchFulfilled,
      effect: () => {
        // The account still exists, which proves a failure only once the deletion has settled.
        const isDeletionRequested = store
          .dispatch(api.util.getRunningMutationsThunk())
          .some(({ arg }) => arg.endpointName === api.endpoints.deleteAccount.name);
        store.dispatch(sessionChanged({ isDeletionRequested }));
      },
    }),
  );
}
