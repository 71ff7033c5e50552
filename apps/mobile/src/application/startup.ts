import type { i18n as I18n } from 'i18next';

import { api } from '../api/api';
import { createI18n, getLanguageTag } from '../i18n/createI18n';
import { runInBackground } from '../logger';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/types';
import { restoreCacheSnapshot } from '../store/cacheSnapshot';
import { loadState } from '../store/loadState';
import { createStateWriter } from '../store/stateWriter';
import { CACHE_KEY } from '../store/storageKeys';
import { createAppStore } from '../store/store';
import { combineSubscriptions, watchState } from '../store/subscriptions';
import { startDeviceMonitor } from '../sync/deviceMonitor';
import { startLanguageSync } from '../sync/languageSync';
import { startOutboxSender } from '../sync/outboxSender';
import { startPhotoCleanup } from '../sync/photoCleanup';
import { presentQueuedPushMessages } from '../sync/pushMessages';
import { startPushRegistration } from '../sync/pushRegistration';
import { startQuerySync } from '../sync/querySync';
import { startRealtimeConnection } from '../sync/realtimeConnection';
import type { Runtime } from '../sync/runtime';
import { startStaleQueryRefetch } from '../sync/staleQueryRefetch';
import { startTokenMonitor } from './signOut';

/** Each runs from sign-in to sign-out. */
const SESSION_PROCESSES = [
  startQuerySync,
  startStaleQueryRefetch,
  startOutboxSender,
  startRealtimeConnection,
  startPushRegistration,
  startLanguageSync,
  startPhotoCleanup,
];

/** Loads what is stored. It neither writes nor uses the network until `startRuntime`. */
export async function createRuntime(services: Services, i18n: I18n): Promise<Runtime> {
  const state = await loadState(services);
  const store = createAppStore(services.config.apiUrl, state);
  await restoreCacheSnapshot(store, services.storage);
  if (state.settings.language) {
    await i18n.changeLanguage(getLanguageTag(state.settings.language, services.locale.countryCode));
  }
  return { services, store, i18n, ...createStateWriter(store, services.storage) };
}

function startSessionProcesses(runtime: Runtime): Unsubscribe {
  let stopProcesses: Unsubscribe | null = null;

  function restartProcesses(token: string | null): void {
    stopProcesses?.();
    stopProcesses = token
      ? combineSubscriptions(...SESSION_PROCESSES.map((startProcess) => startProcess(runtime)))
      : null;
  }

  restartProcesses(runtime.store.getState().session.token);
  return combineSubscriptions(
    watchState(runtime.store, (state) => state.session.token, restartProcesses),
    () => restartProcesses(null),
  );
}

export function startRuntime(runtime: Runtime): Unsubscribe {
  const { services, store } = runtime;
  runInBackground(
    'setAppSwitcherProtection',
    services.deviceLock.setAppSwitcherProtection(store.getState().settings.isAppLockEnabled),
  );
  runInBackground('deleteDownloads', services.fileSharing.deleteDownloads());
  return combineSubscriptions(
    runtime.startAutosave(),
    startDeviceMonitor(runtime),
    startTokenMonitor(runtime),
    startSessionProcesses(runtime),
    // Aborts the requests in flight. Autosave has already stopped, so the stored cache remains.
    () => store.dispatch(api.util.resetApiState()),
  );
}

/** Call this before a restart after a crash, which cached data would otherwise repeat forever. */
export function discardCacheSnapshot({ storage }: Services): void {
  runInBackground('discardCacheSnapshot', storage.removeItem(CACHE_KEY));
}

/** The background task. The system may run it without mounting any component. */
export async function pollPushMessages(services: Services): Promise<void> {
  const runtime = await createRuntime(services, createI18n(services.locale));
  // The task reads no cached query, and each would keep an eviction timer running.
  runtime.store.dispatch(api.util.resetApiState());
  if (runtime.store.getState().session.token) {
    await presentQueuedPushMessages(runtime);
  }
}
