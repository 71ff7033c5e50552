import { parseTravelerCode } from '@moonline/domain';

import { api } from '../api/api';
import type { Friendship, FriendshipStatus } from '../api/generatedApi';
import { getValidValue, ignoreNotFound } from '../errors';
import { runMutation } from '../store/store';
import type { Runtime } from '../sync/runtime';
import { requestNotificationPermissionOnce } from './notifications';
import { usePagedItems, type PagedItems } from './usePagedItems';

export function useFriendships(status: FriendshipStatus): PagedItems<Friendship> {
  return usePagedItems(api.useListFriendshipPagesInfiniteQuery(status));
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
