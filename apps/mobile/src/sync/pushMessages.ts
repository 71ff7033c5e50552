import { api } from '../api/api';
import { runMutation } from '../store/store';
import type { Runtime } from './runtime';

/**
 * Presents this device's queued messages as local notifications. The server hands out each message
 * once, so the realtime event and the background task never show the same one.
 */
export async function presentQueuedPushMessages({ services, store, i18n }: Runtime): Promise<void> {
  if ((await services.notifications.getPermissionStatus()) !== 'granted') {
    return;
  }
  const { items } = await runMutation(store, api.endpoints.dequeuePushMessages, undefined);
  for (const { id, kind, actorCode, logId } of items) {
    await services.notifications.presentNotification({
      id,
      title: i18n.t('common.appName'),
      body: i18n.t(`activity.${kind}`, { code: actorCode }),
      target: { logId },
    });
  }
}
