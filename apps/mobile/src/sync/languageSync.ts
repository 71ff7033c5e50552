import { api } from '../api/api';
import { runInBackground } from '../logger';
import type { Unsubscribe } from '../services/types';
import { settingsChanged } from '../store/settingsSlice';
import { runMutation, type AppStore } from '../store/store';
import { combineSubscriptions, watchState } from '../store/subscriptions';
import { subscribeToResume, type Runtime } from './runtime';

async function sendLanguage(store: AppStore): Promise<void> {
  const { language, isLanguageUnsent } = store.getState().settings;
  if (!language || !isLanguageUnsent) {
    return;
  }
  await runMutation(store, api.endpoints.updateAccount, { language });
  store.dispatch(
    settingsChanged({ isLanguageUnsent: store.getState().settings.language !== language }),
  );
}

/** Stores the chosen language in the account when the network allows, so recovery restores it. */
export function startLanguageSync({ store }: Runtime): Unsubscribe {
  function requestSync(): void {
    runInBackground('sendLanguage', sendLanguage(store));
  }

  requestSync();
  return combineSubscriptions(
    subscribeToResume(store, requestSync),
    watchState(store, (state) => state.settings.language, requestSync),
  );
}
