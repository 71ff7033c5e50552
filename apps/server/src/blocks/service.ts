import { getAccessibleLog, getVisibleComment } from '../access/service.ts';
import { findTravelerId } from '../account/repository.ts';
import type { Viewer } from '../auth/viewer.ts';
import { type Database, runTransaction } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import {
  deleteFriendshipWith,
  findFriendshipWith,
  lockTravelerPair,
} from '../friendships/repository.ts';
import { getOtherTravelerId } from '../friendships/service.ts';
import { ApiError, createNotFoundError } from '../http/apiError.ts';
import { validateTravelerCode } from '../validation/input.ts';
import { deleteBlockRow, hasBlock, insertBlock } from './repository.ts';
import type { CreateBlockRequest } from './schemas.ts';

/** Refuses a stranger's code: blocking it would reveal their logs as the cards that disappear. */
async function getKnownTravelerId(db: Database, viewer: Viewer, code: string): Promise<string> {
  const otherId = await getOtherTravelerId(db, viewer, code);
  const friendship = await findFriendshipWith(db, viewer.id, otherId);
  const isKnown =
    friendship?.status === 'accepted' ||
    friendship?.direction === 'incoming' ||
    (await hasBlock(db, viewer.id, otherId));
  if (!isKnown) {
    throw createNotFoundError('traveler');
  }
  return otherId;
}

async function getTargetTravelerId(
  db: Database,
  viewer: Viewer,
  request: CreateBlockRequest,
): Promise<string> {
  if ('code' in request) {
    return getKnownTravelerId(db, viewer, request.code);
  }
  const isLog = 'logId' in request;
  const { authorId } = isLog
    ? await getAccessibleLog(db, viewer.id, request.logId)
    : await getVisibleComment(db, viewer.id, request.commentId);
  if (authorId === viewer.id) {
    throw new ApiError(isLog ? 'own_log' : 'own_comment', 'the viewer cannot block themselves');
  }
  return authorId;
}

export async function createBlock(
  { db, rateLimiter }: Dependencies,
  viewer: Viewer,
  request: CreateBlockRequest,
): Promise<void> {
  await rateLimiter.consume('createBlock', viewer.id);
  const blockedId = await getTargetTravelerId(db, viewer, request);
  await runTransaction(db, async (transaction) => {
    await lockTravelerPair(transaction, viewer.id, blockedId);
    await insertBlock(transaction, viewer.id, blockedId);
    await deleteFriendshipWith(transaction, viewer.id, blockedId);
  });
}

export async function deleteBlock(db: Database, viewerId: string, code: string): Promise<void> {
  const blockedId = await findTravelerId(db, validateTravelerCode(code));
  if (blockedId) {
    await deleteBlockRow(db, viewerId, blockedId);
  }
}
