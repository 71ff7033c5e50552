import { Platform } from 'react-native';

import { runInBackground } from '../logger';
import type { LifecycleState } from '../services/appLifecycle';
import type { Unsubscribe } from '../services/types';
import { deviceChanged } from '../store/deviceSlice';
import type { AppStore, RootState } from '../store/store';
import { combineSubscriptions, watchState } from '../store/subscriptions';
import { connectionResumed, type Runtime } from './runtime';

export function selectIsOnlineInForeground({ device }: RootState): boolean {
  return device.isOnline && device.lifecycleState !== 'background';
}

export function lockAppIfEnabled(store: AppStore): void {
  const { settings, device } = store.getState();
  // Unlike iOS, Android reports a system prompt or the photo picker as a move to the background.
  const isBehindSystemPrompt = Platform.OS !== 'ios' && device.openSystemPromptCount > 0;
  if (settings.isAppLockEnabled && !isBehindSystemPrompt) {
    store.dispatch(deviceChanged({ lockStatus: 'locked' }));
  }
}

/** Mirrors connectivity and the app's life cycle into the store. */
export function startDeviceMonitor({ services, store, saveState }: Runtime): Unsubscribe {
  function handleLifecycleChange(lifecycleState: LifecycleState): void {
    store.dispatch(deviceChanged({ lifecycleState }));
    if (lifecycleState === 'active') {
      services.connectivity.refreshState();
      return;
    }
    runInBackground('saveState', saveState());
    if (lifecycleState === 'background') {
      lockAppIfEnabled(store);
    }
  }

  store.dispatch(deviceChanged({ lifecycleState: services.lifecycle.getState() }));
  return combineSubscriptions(
    services.lifecycle.subscribe(handleLifecycleChange),
    services.connectivity.subscribe((isOnline) => store.dispatch(deviceChanged({ isOnline }))),
    watchState(store, selectIsOnlineInForeground, (isResumed) => {
      if (isResumed) {
        store.dispatch(connectionResumed());
      }
    }),
  );
}
