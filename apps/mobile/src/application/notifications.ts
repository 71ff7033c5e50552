import { useEffect, useMemo, useState } from 'react';

import { api } from '../api/api';
import type { Notification } from '../api/generatedApi';
import { runInBackground } from '../logger';
import type { PermissionStatus } from '../services/types';
import { deviceChanged } from '../store/deviceSlice';
import { settingsChanged } from '../store/settingsSlice';
import { runMutation } from '../store/store';
import type { Runtime } from '../sync/runtime';
import { runSystemPrompt } from './appLock';
import { useAppSelector, useRuntime } from './runtimeContext';
import { usePagedItems, type PagedItems } from './usePagedItems';

export function useHasUnreadNotifications(): boolean {
  const { data } = api.endpoints.listNotificationPages.useInfiniteQueryState(undefined);
  return data?.pages[0]?.items.some((notification) => !notification.isRead) ?? false;
}

async function markNotificationsRead({ services, store }: Runtime): Promise<void> {
  await runMutation(store, api.endpoints.markNotificationsRead, undefined);
  await services.notifications.dismissNotifications();
}

/** Marks the list as read while `isVisible`. Its rows keep their unread look until it unmounts. */
export function useNotifications(isVisible: boolean): PagedItems<Notification> {
  const runtime = useRuntime();
  const query = api.useListNotificationPagesInfiniteQuery(undefined);
  const list = usePagedItems(query);
  const [highlightedIds, setHighlightedIds] = useState<ReadonlySet<string>>(new Set());
  const unreadIds = list.items.filter(({ isRead }) => !isRead).map(({ id }) => id);
  if (unreadIds.some((id) => !highlightedIds.has(id))) {
    setHighlightedIds(new Set([...highlightedIds, ...unreadIds]));
  }

  const shouldMarkRead = isVisible && unreadIds.length > 0 && !query.isFetching && !query.error;
  useEffect(() => {
    if (shouldMarkRead) {
      runInBackground('markNotificationsRead', markNotificationsRead(runtime));
    }
  }, [runtime, shouldMarkRead]);

  const items = useMemo(
    () => list.items.map((item) => ({ ...item, isRead: !highlightedIds.has(item.id) })),
    [highlightedIds, list.items],
  );
  return { ...list, items };
}

export function useNotificationPermission(): PermissionStatus | null {
  return useAppSelector((state) => state.device.notificationPermission);
}

export async function requestNotificationPermission(runtime: Runtime): Promise<void> {
  const { services, store, i18n } = runtime;
  store.dispatch(settingsChanged({ hasRequestedNotifications: true }));
  await services.notifications.setChannelName(i18n.t('activity.title'));
  const notificationPermission = await runSystemPrompt(runtime, () =>
    services.notifications.requestPermission(),
  );
  store.dispatch(deviceChanged({ notificationPermission }));
}

/** Asks at the first moment when there could be something to be notified of. */
export function requestNotificationPermissionOnce(runtime: Runtime): void {
  const { settings, device } = runtime.store.getState();
  if (!settings.hasRequestedNotifications && device.notificationPermission === 'undetermined') {
    runInBackground('requestNotificationPermission', requestNotificationPermission(runtime));
  }
}
