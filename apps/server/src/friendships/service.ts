import { findTravelerId } from '../account/repository.ts';
import { assertNotBanned, type Viewer } from '../auth/viewer.ts';
import { hasBlock } from '../blocks/repository.ts';
import { type Database, runTransaction } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, createNotFoundError, requireFound } from '../http/apiError.ts';
import type { NotificationDelivery } from '../notifications/columns.ts';
import {
  deleteFriendRequestNotifications,
  hasRecentFriendRequestNotification,
  insertNotification,
} from '../notifications/repository.ts';
import { deliverNotification } from '../notifications/service.ts';
import { validateTravelerCode } from '../validation/input.ts';
import {
  deleteFriendshipById,
  findFriendship,
  findFriendshipWith,
  insertFriendRequest,
  lockTravelerPair,
  updatePendingFriendship,
} from './repository.ts';
import type { Friendship } from './schemas.ts';

/** Resolves a typed code that is not the viewer's own. */
export async function getOtherTravelerId(
  db: Database,
  viewer: Viewer,
  input: string,
): Promise<string> {
  const code = validateTravelerCode(input);
  if (code === viewer.code) {
    throw new ApiError('own_code', 'code belongs to the viewer');
  }
  return requireFound(await findTravelerId(db, code), 'traveler');
}

/** Stores a request with its notification, or accepts the other traveler's pending request. */
export async function storeFriendRequest(
  transaction: Database,
  viewerId: string,
  otherId: string,
): Promise<{ isCreated: boolean; delivery?: NotificationDelivery }> {
  await lockTravelerPair(transaction, viewerId, otherId);
  if (
    (await hasBlock(transaction, viewerId, otherId)) ||
    (await hasBlock(transaction, otherId, viewerId))
  ) {
    throw createNotFoundError('traveler');
  }
  const existing = await findFriendshipWith(transaction, viewerId, otherId);
  if (existing) {
    if (existing.direction === 'incoming') {
      await updatePendingFriendship(transaction, existing.id, 'accepted');
    }
    return { isCreated: false };
  }

  await insertFriendRequest(transaction, viewerId, otherId);
  if (await hasRecentFriendRequestNotification(transaction, [viewerId, otherId])) {
    return { isCreated: true };
  }
  await deleteFriendRequestNotifications(transaction, [viewerId, otherId]);
  const delivery = await insertNotification(transaction, {
    kind: 'friend_request',
    recipientId: otherId,
    actorId: viewerId,
    logId: null,
    commentId: null,
  });
  return { isCreated: true, delivery };
}

export async function createFriendship(
  dependencies: Dependencies,
  viewer: Viewer,
  code: string,
): Promise<{ friendship: Friendship; isCreated: boolean }> {
  const { db, rateLimiter } = dependencies;
  assertNotBanned(viewer);
  // Misses count too, which limits the guessing of codes.
  await rateLimiter.consume('createFriendship', viewer.id);
  const otherId = await getOtherTravelerId(db, viewer, code);

  const { isCreated, delivery } = await runTransaction(db, (transaction) =>
    storeFriendRequest(transaction, viewer.id, otherId),
  );
  if (delivery) {
    await deliverNotification(dependencies, delivery);
  }
  const friendship = requireFound(await findFriendshipWith(db, viewer.id, otherId), 'traveler');
  return { friendship, isCreated };
}

async function resolveFriendRequest(
  db: Database,
  viewerId: string,
  friendshipId: string,
  status: 'accepted' | 'declined',
): Promise<void> {
  const { direction } = await getFriendship(db, viewerId, friendshipId);
  if (direction === 'outgoing') {
    throw new ApiError('forbidden', `friendshipId ${friendshipId} is the viewer's own request`);
  }
  if (await updatePendingFriendship(db, friendshipId, status)) {
    return;
  }
  const current = await getFriendship(db, viewerId, friendshipId);
  if (current.status !== status) {
    throw new ApiError(
      'friendship_not_pending',
      `friendshipId ${friendshipId} has status ${current.status}`,
    );
  }
}

async function getFriendship(
  db: Database,
  viewerId: string,
  friendshipId: string,
): Promise<Friendship> {
  return requireFound(await findFriendship(db, viewerId, friendshipId), 'friendship');
}

export async function acceptFriendship(
  db: Database,
  viewer: Viewer,
  friendshipId: string,
): Promise<void> {
  assertNotBanned(viewer);
  await resolveFriendRequest(db, viewer.id, friendshipId, 'accepted');
}

export async function declineFriendship(
  db: Database,
  viewerId: string,
  friendshipId: string,
): Promise<void> {
  await resolveFriendRequest(db, viewerId, friendshipId, 'declined');
}

export async function deleteFriendship(
  db: Database,
  viewerId: string,
  friendshipId: string,
): Promise<void> {
  await getFriendship(db, viewerId, friendshipId);
  await deleteFriendshipById(db, friendshipId);
}
