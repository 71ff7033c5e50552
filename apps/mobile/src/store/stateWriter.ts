import { createSelector } from '@reduxjs/toolkit';

import { logger, runInBackground } from '../logger';
import type { KeyValueStorage } from '../services/keyValueStorage';
import type { Unsubscribe } from '../services/types';
import { selectCacheSnapshot } from './cacheSnapshot';
import { deviceChanged } from './deviceSlice';
import { writeDocument } from './documents';
import { CACHE_KEY, getUnsentKey, SESSION_KEY, SETTINGS_KEY } from './storageKeys';
import type { AppStore, RootState } from './store';

const AUTOSAVE_INTERVAL_MS = 200;

export type StateWriter = Readonly<{
  /** Writes the state as it is at the time of the call. Rejects when storage fails. */
  saveState: () => Promise<void>;
  startAutosave: () => Unsubscribe;
}>;

const selectSessionWithoutToken = createSelector(
  [(state: RootState) => state.session],
  ({ token, ...session }) => session,
);

export function createStateWriter(store: AppStore, storage: KeyValueStorage): StateWriter {
  const writtenDataByKey = new Map<string, unknown>();
  let previousWrite = Promise.resolve();

  async function writeIfChanged(key: string, data: unknown): Promise<void> {
    if (writtenDataByKey.get(key) !== data) {
      await writeDocument(storage, key, data);
      writtenDataByKey.set(key, data);
    }
  }

  async function writeState(state: RootState): Promise<void> {
    if (state.session.travelerCode) {
      await writeIfChanged(getUnsentKey(state.session.travelerCode), state.unsent);
    }
    await writeIfChanged(SESSION_KEY, selectSessionWithoutToken(state));
    await writeIfChanged(SETTINGS_KEY, state.settings);
    try {
      await writeIfChanged(CACHE_KEY, selectCacheSnapshot(state));
    } catch (error) {
      // The previous snapshot may hold content that has since been deleted or blocked.
      logger.warn(`write of key ${CACHE_KEY} failed`, error);
      await storage.removeItem(CACHE_KEY);
    }
  }

  function setStorageError(hasStorageError: boolean): void {
    // Every dispatch schedules an autosave, so an unconditional one would loop.
    if (store.getState().device.hasStorageError !== hasStorageError) {
      store.dispatch(deviceChanged({ hasStorageError }));
    }
  }

  function saveState(): Promise<void> {
    const state = store.getState();
    const write = previousWrite.then(() => writeState(state));
    previousWrite = write.then(
      () => setStorageError(false),
      () => setStorageError(true),
    );
    return write;
  }

  function startAutosave(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function runAutosave(): void {
      clearTimeout(timer);
      timer = undefined;
      runInBackground('saveState', saveState());
    }

    const unsubscribe = store.subscribe(() => {
      timer ??= setTimeout(runAutosave, AUTOSAVE_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      runAutosave();
    };
  }

  return { saveState, startAutosave };
}
