import { and, eq, gte, isNull, sql } from 'drizzle-orm';

import type { Database } from '../db/database.ts';
import { comments, logs, reports } from '../db/schema.ts';
import type { CreateReportRequest, ReportTarget } from './schemas.ts';

/** For each type of target, its table and the column of `reports` that references it. */
export const REPORT_TARGETS = {
  log: { table: logs, reportKey: 'logId' },
  comment: { table: comments, reportKey: 'commentId' },
} as const;

/** Serializes the reports and reviews of one target until the transaction ends. */
export async function lockReportTarget(
  transaction: Database,
  { targetType, targetId }: ReportTarget,
): Promise<void> {
  const { table } = REPORT_TARGETS[targetType];
  await transaction
    .select({ id: table.id })
    .from(table)
    .where(eq(table.id, targetId))
    .for('no key update');
}

export async function insertReport(
  db: Database,
  reporterId: string,
  { targetType, targetId, reason }: CreateReportRequest,
): Promise<void> {
  const { reportKey } = REPORT_TARGETS[targetType];
  await db
    .insert(reports)
    .values({ [reportKey]: targetId, reporterId, reason })
    .onConflictDoNothing();
}

/** Hides the target if it has `reportThreshold` reports and no operator has restored it. */
export async function hideTargetAtThreshold(
  db: Database,
  { targetType, targetId }: ReportTarget,
  reportThreshold: number,
): Promise<void> {
  const { table, reportKey } = REPORT_TARGETS[targetType];
  await db
    .update(table)
    .set({ hiddenAt: sql`now()` })
    .where(
      and(
        eq(table.id, targetId),
        isNull(table.hiddenAt),
        isNull(table.restoredAt),
        gte(db.$count(reports, eq(reports[reportKey], targetId)), reportThreshold),
      ),
    );
}
