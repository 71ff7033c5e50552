import { findTravelerId, updateTraveler } from '../account/repository.ts';
import { eraseComment } from '../comments/repository.ts';
import { type Database, type DatabasePool, runTransaction } from '../db/database.ts';
import { createNotFoundError, requireFound } from '../http/apiError.ts';
import { eraseLog } from '../logs/repository.ts';
import { lockReportTarget } from '../reports/repository.ts';
import type { ReportTarget } from '../reports/schemas.ts';
import {
  insertReviewAction,
  isReviewable,
  markReportsReviewed,
  markTargetRestored,
} from './repository.ts';

async function recordReview(
  transaction: Database,
  operator: string,
  action: 'restore' | 'remove',
  target: ReportTarget,
): Promise<void> {
  await lockReportTarget(transaction, target);
  if (!(await isReviewable(transaction, target))) {
    throw createNotFoundError(target.targetType);
  }
  await markReportsReviewed(transaction, target);
  await insertReviewAction(transaction, { ...target, action, operator });
}

export async function restoreTarget(
  db: DatabasePool,
  operator: string,
  target: ReportTarget,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await recordReview(transaction, operator, 'restore', target);
    await markTargetRestored(transaction, target);
  });
}

/** Leaves a photo's file to the server's clean-up job, which has the right MEDIA_DIRECTORY. */
export async function removeTarget(
  db: DatabasePool,
  operator: string,
  target: ReportTarget,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await recordReview(transaction, operator, 'remove', target);
    const eraseTarget = target.targetType === 'log' ? eraseLog : eraseComment;
    await eraseTarget(transaction, target.targetId);
  });
}

export async function updateBan(
  db: DatabasePool,
  operator: string,
  action: 'ban' | 'unban',
  code: string,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    const travelerId = requireFound(await findTravelerId(transaction, code), 'traveler');
    await updateTraveler(transaction, travelerId, {
      bannedAt: action === 'ban' ? new Date() : null,
    });
    await insertReviewAction(transaction, {
      action,
      operator,
      targetType: 'traveler',
      targetId: code,
    });
  });
}
