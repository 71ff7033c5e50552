import type { ReportReason } from '@moonline/domain';
import { and, desc, eq, isNull, ne, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../db/database.ts';
import { comments, logs, reports, reviewActions, travelers } from '../db/schema.ts';
import { REPORT_TARGETS } from '../reports/repository.ts';
import type { ReportTarget } from '../reports/schemas.ts';

type TargetType = ReportTarget['targetType'];
export type ReviewAction = typeof reviewActions.$inferSelect;

export interface QueueItem extends ReportTarget {
  text: string;
  region: string | null;
  photoId: string | null;
  photoDescription: string | null;
  musicUrl: string | null;
  authorCode: string;
  isHidden: boolean;
  reasons: ReportReason[];
  firstReportedAt: Date;
}

// An operator neither reads nor changes a log that is private now.
const REVIEWABLE_CONDITIONS: Record<TargetType, SQL | undefined> = {
  log: and(isNull(logs.deletedAt), ne(logs.visibility, 'private')),
  comment: isNull(comments.deletedAt),
};

/** Lists the targets that have unreviewed reports: hidden ones first, then the oldest. */
export function listQueueItems(db: Database): Promise<QueueItem[]> {
  const isHidden = sql<boolean>`coalesce(${logs.hiddenAt}, ${comments.hiddenAt}) is not null`;
  const firstReportedAt = sql`min(${reports.createdAt})`.mapWith(reports.createdAt);
  return db
    .select({
      targetType: sql<TargetType>`case when ${logs.id} is null then 'comment' else 'log' end`,
      targetId: sql<string>`coalesce(${logs.id}, ${comments.id})`,
      text: sql<string>`coalesce(${logs.text}, ${comments.text})`,
      region: logs.region,
      photoId: logs.photoId,
      photoDescription: logs.photoDescription,
      musicUrl: logs.musicUrl,
      authorCode: travelers.code,
      isHidden,
      reasons: sql<ReportReason[]>`json_agg(${reports.reason} order by ${reports.reason})`,
      firstReportedAt,
    })
    .from(reports)
    .leftJoin(logs, and(eq(logs.id, reports.logId), REVIEWABLE_CONDITIONS.log))
    .leftJoin(comments, and(eq(comments.id, reports.commentId), REVIEWABLE_CONDITIONS.comment))
    .innerJoin(travelers, eq(travelers.id, sql`coalesce(${logs.authorId}, ${comments.authorId})`))
    .where(isNull(reports.reviewedAt))
    .groupBy(logs.id, comments.id, travelers.id)
    .orderBy(desc(isHidden), firstReportedAt);
}

export async function isReviewable(
  db: Database,
  { targetType, targetId }: ReportTarget,
): Promise<boolean> {
  const { table } = REPORT_TARGETS[targetType];
  return (
    (await db.$count(table, and(eq(table.id, targetId), REVIEWABLE_CONDITIONS[targetType]))) > 0
  );
}

export async function markTargetRestored(
  db: Database,
  { targetType, targetId }: ReportTarget,
): Promise<void> {
  const { table } = REPORT_TARGETS[targetType];
  await db
    .update(table)
    .set({ hiddenAt: null, restoredAt: sql`now()` })
    .where(eq(table.id, targetId));
}

export async function markReportsReviewed(
  db: Database,
  { targetType, targetId }: ReportTarget,
): Promise<void> {
  const { reportKey } = REPORT_TARGETS[targetType];
  await db
    .update(reports)
    .set({ reviewedAt: sql`now()` })
    .where(and(eq(reports[reportKey], targetId), isNull(reports.reviewedAt)));
}

export async function insertReviewAction(
  db: Database,
  action: typeof reviewActions.$inferInsert,
): Promise<void> {
  await db.insert(reviewActions).values(action);
}

export function listReviewActions(db: Database): Promise<ReviewAction[]> {
  return db.select().from(reviewActions).orderBy(reviewActions.id);
}
