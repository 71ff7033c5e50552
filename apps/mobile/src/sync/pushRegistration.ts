import { api } from '../api/api';
import { runInBackground } from '../logger';
import type { Unsubscribe } from '../services/types';
import { deviceChanged } from '../store/deviceSlice';
import { settingsChanged } from '../store/settingsSlice';
import { runMutation } from '../store/store';
import { combineSubscriptions, watchState } from '../store/subscriptions';
import { presentQueuedPushMessages } from './pushMessages';
import { subscribeToResume, type Runtime } from './runtime';

function getInstallationId({ services, store }: Runtime): string {
  const installationId =
    store.getState().settings.installationId ?? services.idGenerator.createUuid();
  store.dispatch(settingsChanged({ installationId }));
  return installationId;
}

async function setRegistered(runtime: Runtime, isRegistered: boolean): Promise<void> {
  const { services, store, i18n } = runtime;
  runInBackground(
    'backgroundPolling.setEnabled',
    services.backgroundPolling.setEnabled(isRegistered),
  );
  if (isRegistered) {
    await services.notifications.setChannelName(i18n.t('activity.title'));
    const pushToken = (await services.notifications.getDeviceToken()) ?? getInstallationId(runtime);
    await runMutation(store, api.endpoints.registerPushToken, { pushToken });
  } else {
    await runMutation(store, api.endpoints.unregisterPushToken, undefined);
  }
}

/** Keeps the server's push registration equal to the system permission, which Settings can change. */
export function startPushRegistration(runtime: Runtime): Unsubscribe {
  const { services, store } = runtime;
  let isRegistered: boolean | null = null;

  async function syncRegistration(): Promise<void> {
    const notificationPermission = await services.notifications.getPermissionStatus();
    if (notificationPermission !== store.getState().device.notificationPermission) {
      // The watcher below calls this function again.
      store.dispatch(deviceChanged({ notificationPermission }));
      return;
    }
    const isGranted = notificationPermission === 'granted';
    if (isRegistered !== isGranted) {
      await setRegistered(runtime, isGranted);
      isRegistered = isGranted;
    }
    await presentQueuedPushMessages(runtime);
  }

  function requestSync(): void {
    runInBackground('syncRegistration', syncRegistration());
  }

  requestSync();
  return combineSubscriptions(
    subscribeToResume(store, requestSync),
    watchState(store, (state) => state.device.notificationPermission, requestSync),
  );
}
