import { TEXT_LIMITS } from '@moonline/domain';

import { createVeiledError, getAccessibleLog, getVisibleComment } from '../access/service.ts';
import { assertNotBanned, type Viewer } from '../auth/viewer.ts';
import { type Database, runTransaction } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, createNotFoundError, requireFound } from '../http/apiError.ts';
import type { Page, PageQuery } from '../http/schemas.ts';
import { lockLog } from '../logs/repository.ts';
import type { Log } from '../logs/schemas.ts';
import type { NotificationDelivery } from '../notifications/columns.ts';
import { insertNotification } from '../notifications/repository.ts';
import { deliverNotification } from '../notifications/service.ts';
import { validateText } from '../validation/input.ts';
import { moderateFields } from '../validation/moderateFields.ts';
import {
  eraseComment,
  findComment,
  findCommentReferences,
  insertComment,
  listVisibleComments,
} from './repository.ts';
import type { Comment, CreateCommentRequest } from './schemas.ts';

interface CreateCommentResult {
  comment: Comment;
  isCreated: boolean;
}

export async function listComments(
  db: Database,
  viewerId: string,
  logId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  const log = await getAccessibleLog(db, viewerId, logId);
  if (log.isVeiledForViewer) {
    throw createNotFoundError('log');
  }
  return listVisibleComments(db, viewerId, logId, query);
}

function assertCommentsOpen({ id, state, visibility }: Log): void {
  if (state === 'veiled') {
    throw createVeiledError(id);
  }
  if (state === 'hidden' || visibility === 'private') {
    throw new ApiError('comments_closed', `logId ${id} is private or hidden and takes no comments`);
  }
}

/** Stores a validated comment together with the notification for the log's author. */
export async function storeComment(
  transaction: Database,
  viewerId: string,
  logId: string,
  { id, text }: CreateCommentRequest,
): Promise<{ isCreated: boolean; delivery?: NotificationDelivery }> {
  const { log, authorId } = requireFound(await lockLog(transaction, viewerId, logId), 'log');
  assertCommentsOpen(log);
  const isFriendsOnly = log.visibility === 'friends';
  if (!(await insertComment(transaction, viewerId, { id, logId, text, isFriendsOnly }))) {
    return { isCreated: false };
  }
  if (log.isViewerAuthor) {
    return { isCreated: true };
  }
  const delivery = await insertNotification(transaction, {
    kind: 'comment',
    recipientId: authorId,
    actorId: viewerId,
    logId,
    commentId: id,
  });
  return { isCreated: true, delivery };
}

async function getComment(db: Database, viewerId: string, commentId: string): Promise<Comment> {
  return requireFound(await findComment(db, viewerId, commentId), 'comment');
}

async function getReplayResult(
  db: Database,
  viewerId: string,
  logId: string,
  commentId: string,
): Promise<CreateCommentResult> {
  const existing = await findCommentReferences(db, commentId);
  if (existing?.authorId !== viewerId || existing.logId !== logId.toLowerCase()) {
    throw new ApiError('id_conflict', `id ${commentId} is already in use`);
  }
  return { comment: await getComment(db, viewerId, commentId), isCreated: false };
}

export async function createComment(
  dependencies: Dependencies,
  viewer: Viewer,
  logId: string,
  request: CreateCommentRequest,
): Promise<CreateCommentResult> {
  const { db, rateLimiter, textModerator } = dependencies;
  if (await findCommentReferences(db, request.id)) {
    return getReplayResult(db, viewer.id, logId, request.id);
  }
  assertNotBanned(viewer);
  const text = validateText('text', request.text, TEXT_LIMITS.comment);
  await rateLimiter.consume('createComment', viewer.id);
  await moderateFields(textModerator, { text });

  const { isCreated, delivery } = await runTransaction(db, (transaction) =>
    storeComment(transaction, viewer.id, logId, { id: request.id, text }),
  );
  if (!isCreated) {
    // A simultaneous request with the same id was stored first.
    return getReplayResult(db, viewer.id, logId, request.id);
  }
  if (delivery) {
    await deliverNotification(dependencies, delivery);
  }
  return { comment: await getComment(db, viewer.id, request.id), isCreated };
}

export async function deleteComment(
  db: Database,
  viewerId: string,
  commentId: string,
): Promise<void> {
  const comment = requireFound(await findCommentReferences(db, commentId), 'comment');
  if (comment.authorId !== viewerId && comment.logAuthorId !== viewerId) {
    // A comment that the viewer cannot see must answer 404, not 403.
    await getVisibleComment(db, viewerId, commentId);
    throw new ApiError(
      'forbidden',
      `commentId ${commentId} can be deleted only by its author or by the log's author`,
    );
  }
  if (!(await eraseComment(db, commentId))) {
    throw createNotFoundError('comment');
  }
}
