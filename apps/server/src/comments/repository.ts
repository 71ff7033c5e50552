import { and, eq, isNull, sql } from 'drizzle-orm';

import {
  isCommentVisible,
  isLogReadable,
  isOwnComment,
  viewerIdParameter,
} from '../access/conditions.ts';
import { formatTime } from '../db/columns.ts';
import { type Database, prepareStatement } from '../db/database.ts';
import { createPage, defineKeyset, rowLimit } from '../db/pagination.ts';
import { comments, logs, travelers } from '../db/schema.ts';
import type { Page, PageQuery } from '../http/schemas.ts';
import { isRequestedLog } from '../logs/columns.ts';
import type { Comment } from './schemas.ts';

type CommentRow = typeof comments.$inferSelect;

interface CommentReferences {
  authorId: string;
  logId: string;
  logAuthorId: string;
}

const keyset = defineKeyset(comments.createdAt, comments.id, 'ascending');
const isRequestedComment = eq(comments.id, sql.placeholder('commentId'));
const isLogAuthor = sql<boolean>`(${comments.authorId} = ${logs.authorId})`;

const commentColumns = {
  id: comments.id,
  text: comments.text,
  // The code on the log author's comment would reveal who wrote the log.
  authorCode: sql<string | null>`case when not ${isLogAuthor}
    then (select ${travelers.code} from ${travelers} where ${travelers.id} = ${comments.authorId})
  end`,
  isLogAuthor,
  isViewerAuthor: isOwnComment(),
  isHidden: sql<boolean>`${comments.hiddenAt} is not null`,
  createdAt: formatTime(comments.createdAt),
};

const selectComments = prepareStatement('selectComments', (db) =>
  db
    .select({ ...commentColumns, sortTime: keyset.sortTime })
    .from(comments)
    .innerJoin(logs, eq(logs.id, comments.logId))
    .where(and(isRequestedLog, isCommentVisible(), keyset.isAfterCursor()))
    .orderBy(...keyset.order)
    .limit(rowLimit),
);

/** The caller must have checked that the viewer can read the log. */
export async function listVisibleComments(
  db: Database,
  viewerId: string,
  logId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  const rows = await selectComments(db, { viewerId, logId, ...keyset.getValues(query) });
  return createPage(rows, query);
}

const selectComment = prepareStatement('selectComment', (db) =>
  db
    .select(commentColumns)
    .from(comments)
    .innerJoin(logs, eq(logs.id, comments.logId))
    .where(and(isRequestedComment, isLogReadable(), isCommentVisible())),
);

export async function findComment(
  db: Database,
  viewerId: string,
  commentId: string,
): Promise<Comment | undefined> {
  const [comment] = await selectComment(db, { viewerId, commentId });
  return comment;
}

const selectCommentReferences = prepareStatement('selectCommentReferences', (db) =>
  db
    .select({ authorId: comments.authorId, logId: comments.logId, logAuthorId: logs.authorId })
    .from(comments)
    .innerJoin(logs, eq(logs.id, comments.logId))
    .where(isRequestedComment),
);

/** Ignores the access rule, and finds deleted comments too. */
export async function findCommentReferences(
  db: Database,
  commentId: string,
): Promise<CommentReferences | undefined> {
  const [references] = await selectCommentReferences(db, { commentId });
  return references;
}

const insertAndCountComment = prepareStatement('insertAndCountComment', (db) => {
  const inserted = db.$with('inserted').as(
    db
      .insert(comments)
      .values({
        id: sql.placeholder('id'),
        logId: sql.placeholder('logId'),
        authorId: viewerIdParameter,
        text: sql.placeholder('text'),
        isFriendsOnly: sql.placeholder('isFriendsOnly'),
        // Taken under the log's lock, so that comments commit in the order of their cursors.
        createdAt: sql`statement_timestamp()`,
      })
      .onConflictDoNothing()
      .returning({ logId: comments.logId }),
  );
  return db
    .with(inserted)
    .update(logs)
    .set({ commentCount: sql`${logs.commentCount} + 1` })
    .where(eq(logs.id, db.select().from(inserted)));
});

/** Returns false if the comment's id already exists. */
export async function insertComment(
  db: Database,
  viewerId: string,
  comment: Pick<CommentRow, 'id' | 'logId' | 'text' | 'isFriendsOnly'>,
): Promise<boolean> {
  const { rowCount } = await insertAndCountComment(db, { ...comment, viewerId });
  return rowCount === 1;
}

const eraseAndCountComment = prepareStatement('eraseAndCountComment', (db) => {
  const logId = db.select({ logId: comments.logId }).from(comments).where(isRequestedComment);
  // Account deletion also locks the log before the comment; the reverse order could deadlock.
  const lockedLogId = db
    .select({ id: logs.id })
    .from(logs)
    .where(eq(logs.id, logId))
    .for('no key update');
  const erased = db.$with('erased').as(
    db
      .update(comments)
      .set({ text: '', deletedAt: sql`now()` })
      .where(and(isRequestedComment, eq(comments.logId, lockedLogId), isNull(comments.deletedAt)))
      .returning({ logId: comments.logId }),
  );
  return db
    .with(erased)
    .update(logs)
    .set({ commentCount: sql`${logs.commentCount} - 1` })
    .where(eq(logs.id, db.select().from(erased)));
});

/** Erases the comment's text and keeps its row. Returns false if it was already deleted. */
export async function eraseComment(db: Database, commentId: string): Promise<boolean> {
  const { rowCount } = await eraseAndCountComment(db, { commentId });
  return rowCount === 1;
}
