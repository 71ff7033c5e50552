import { findTravelerId, updateTraveler } from '../account/repository.ts';
import { eraseComment } from '../comments/repository.ts';
import { type Database, type DatabasePool, runTransaction } from '../db/database.ts';
import type { StorageDependencies } from '../dependencies.ts';
import { createNotFoundError, requireFound } from '../http/apiError.ts';
import { eraseLog } from '../logs/repository.ts';
import { removePhotos } from '../media/service.ts';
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

export async function removeTarget(
  dependencies: StorageDependencies,
  operator: string,
  target: ReportTarget,
): Promise<void> {
  const photoIds = await runTransaction(dependencies.db, async (transaction) => {
    await recordReview(transaction, operator, 'remove', target);
    if (target.targetType === 'log') {
      return eraseLog(transaction, target.targetId);
    }
    await eraseComment(transaction, target.targetId);
    return [];
  });
  await removePhotos(dependencies, photoIds);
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
