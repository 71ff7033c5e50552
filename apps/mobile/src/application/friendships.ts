import { parseTravelerCode } from '@moonline/domain';
import { useEffect } from 'react';

import { api } from '../api/api';
import type { Friendship, FriendshipStatus } from '../api/generatedApi';
import { getValidValue, ignoreNotFound } from '../errors';
import { runMutation } from '../store/store';
import { selectIsOnlineInForeground } from '../sync/deviceMonitor';
import type { Runtime } from '../sync/runtime';
import { requestNotificationPermissionOnce } from './notifications';
import { useAppSelector, useRuntime } from './runtimeContext';
import { usePagedItems, type PagedItems } from './usePagedItems';

const ANSWER_POLL_INTERVAL_MS = 4000;

export function useFriendships(status: FriendshipStatus): PagedItems<Friendship> {
  return usePagedItems(api.useListFriendshipPagesInfiniteQuery(status));
}

/** Refetches the friendships periodically, because no event reports the answer to a sent request. */
export function useFriendshipPolling(isEnabled: boolean): void {
  const { store } = useRuntime();
  const isPolling = useAppSelector(selectIsOnlineInForeground) && isEnabled;
  useEffect(() => {
    const timer = isPolling
      ? setInterval(
          () => store.dispatch(api.util.invalidateTags(['Friendships'])),
          ANSWER_POLL_INTERVAL_MS,
        )
      : undefined;
    return () => clearInterval(timer);
  }, [isPolling, store]);
}

export function useIncomingRequestCount(): number {
  return useFriendships('pending').items.filter(({ direction }) => direction === 'incoming').length;
}

export async function requestFriendship(runtime: Runtime, typedCode: string): Promise<Friendship> {
  const code = getValidValue(parseTravelerCode(typedCode));
  const friendship = await runMutation(runtime.store, api.endpoints.createFriendship, { code });
  requestNotificationPermissionOnce(runtime);
  return friendship;
}

export async function acceptFriendship({ store }: Runtime, friendshipId: string): Promise<void> {
  await runMutation(store, api.endpoints.acceptFriendship, friendshipId);
}

export async function declineFriendship({ store }: Runtime, friendshipId: string): Promise<void> {
  await ignoreNotFound(runMutation(store, api.endpoints.declineFriendship, friendshipId));
}

/** Cancels a sent request or removes a friend. */
export async function deleteFriendship({ store }: Runtime, friendshipId: string): Promise<void> {
  await ignoreNotFound(runMutation(store, api.endpoints.deleteFriendship, friendshipId));
}
