import { getReadableLog, getVisibleComment } from '../access/service.ts';
import { assertNotBanned, type Viewer } from '../auth/viewer.ts';
import { runTransaction } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { hideTargetAtThreshold, insertReport, lockReportTarget } from './repository.ts';
import type { CreateReportRequest } from './schemas.ts';

const REPORT_THRESHOLD = 3;

export async function createReport(
  { db, rateLimiter }: Dependencies,
  viewer: Viewer,
  request: CreateReportRequest,
): Promise<void> {
  const { targetType, targetId } = request;
  assertNotBanned(viewer);
  const getTarget = targetType === 'log' ? getReadableLog : getVisibleComment;
  const { authorId } = await getTarget(db, viewer.id, targetId);
  if (authorId === viewer.id) {
    throw new ApiError(
      `own_${targetType}`,
      `targetId ${targetId} belongs to the viewer and cannot be reported`,
    );
  }
  await rateLimiter.consume('createReport', viewer.id);
  await runTransaction(db, async (transaction) => {
    await lockReportTarget(transaction, request);
    await insertReport(transaction, viewer.id, request);
    await hideTargetAtThreshold(transaction, request, REPORT_THRESHOLD);
  });
}
