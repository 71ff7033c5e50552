import type { Database } from '../db/database.ts';
import { ApiError, requireFound } from '../http/apiError.ts';
import {
  type CommentAccess,
  findCommentAccess,
  findLogAccess,
  type LogAccess,
} from './repository.ts';

export function createVeiledError(logId: string): ApiError {
  return new ApiError('log_veiled', `logId ${logId} must be observed first`);
}

/** Throws 404 unless the viewer has at least the veiled card. */
export async function getAccessibleLog(
  db: Database,
  viewerId: string,
  logId: string,
): Promise<LogAccess> {
  return requireFound(await findLogAccess(db, viewerId, logId), 'log');
}

/** Throws 404 without access, and 409 if the viewer has only the veiled card. */
export function requireReadableLog(access: LogAccess | undefined, logId: string): LogAccess {
  const log = requireFound(access, 'log');
  if (log.isVeiledForViewer) {
    throw createVeiledError(logId);
  }
  return log;
}

export async function getReadableLog(
  db: Database,
  viewerId: string,
  logId: string,
): Promise<LogAccess> {
  return requireReadableLog(await findLogAccess(db, viewerId, logId), logId);
}

/** Throws 404 without access, and 403 if another traveler wrote the log. */
export async function assertLogAuthor(
  db: Database,
  viewerId: string,
  logId: string,
): Promise<void> {
  const log = await getAccessibleLog(db, viewerId, logId);
  if (log.authorId !== viewerId) {
    throw new ApiError('forbidden', `logId ${logId} can be changed only by its author`);
  }
}

export async function getVisibleComment(
  db: Database,
  viewerId: string,
  commentId: string,
): Promise<CommentAccess> {
  return requireFound(await findCommentAccess(db, viewerId, commentId), 'comment');
}
