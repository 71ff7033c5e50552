import { and, eq, sql } from 'drizzle-orm';

import { type Database, prepareStatement } from '../db/database.ts';
import { comments, logs } from '../db/schema.ts';
import {
  isCommentVisible,
  isLogAccessible,
  isLogReadable,
  isVeiledForViewer,
} from './conditions.ts';

export interface LogAccess {
  authorId: string;
  isVeiledForViewer: boolean;
}

export interface CommentAccess {
  authorId: string;
}

export const logAccessColumns = { authorId: logs.authorId, isVeiledForViewer: isVeiledForViewer() };

const selectLogAccess = prepareStatement('selectLogAccess', (db) =>
  db
    .select(logAccessColumns)
    .from(logs)
    .where(and(eq(logs.id, sql.placeholder('logId')), isLogAccessible())),
);

export async function findLogAccess(
  db: Database,
  viewerId: string,
  logId: string,
): Promise<LogAccess | undefined> {
  const [access] = await selectLogAccess(db, { viewerId, logId });
  return access;
}

const selectCommentAccess = prepareStatement('selectCommentAccess', (db) =>
  db
    .select({ authorId: comments.authorId })
    .from(comments)
    .innerJoin(logs, eq(logs.id, comments.logId))
    .where(and(eq(comments.id, sql.placeholder('commentId')), isLogReadable(), isCommentVisible())),
);

export async function findCommentAccess(
  db: Database,
  viewerId: string,
  commentId: string,
): Promise<CommentAccess | undefined> {
  const [access] = await selectCommentAccess(db, { viewerId, commentId });
  return access;
}
