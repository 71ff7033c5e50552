import { REPORT_REASONS } from '@moonline/domain';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { travelers } from './accounts.ts';
import { CASCADE, SET_NULL, TIME } from './columnTypes.ts';
import { comments, logs } from './logs.ts';

export const reportReasonEnum = pgEnum('report_reason', REPORT_REASONS);
export const reviewActionEnum = pgEnum('review_action', ['restore', 'remove', 'ban', 'unban']);
export const reviewTargetTypeEnum = pgEnum('review_target_type', ['log', 'comment', 'traveler']);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    logId: uuid().references(() => logs.id, CASCADE),
    commentId: uuid().references(() => comments.id, CASCADE),
    /** A report stays in the review queue after its reporter's account is deleted. */
    reporterId: uuid().references(() => travelers.id, SET_NULL),
    reason: reportReasonEnum().notNull(),
    reviewedAt: timestamp(TIME),
    createdAt: timestamp(TIME).notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('reports_log_index').on(table.logId, table.reporterId),
    uniqueIndex('reports_comment_index').on(table.commentId, table.reporterId),
    index('reports_reporter_index').on(table.reporterId, table.logId, table.commentId),
    check('reports_target_check', sql`num_nonnulls(log_id, comment_id) = 1`),
  ],
);

/** The audit trail of `reports:review`. It has no foreign keys, so it outlives its targets. */
export const reviewActions = pgTable('review_actions', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  action: reviewActionEnum().notNull(),
  targetType: reviewTargetTypeEnum().notNull(),
  /** The id of a log or comment, or the code of a traveler. */
  targetId: text().notNull(),
  operator: text().notNull(),
  createdAt: timestamp(TIME).notNull().defaultNow(),
});
