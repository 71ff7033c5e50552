import type { ReportReason } from '@moonline/domain';

import { api } from '../api/api';
import { ignoreNotFound } from '../errors';
import { runMutation } from '../store/store';
import type { Runtime } from '../sync/runtime';
import { evictComment } from './comments';
import { evictLog } from './logs';

// A reported item answers 404 to its reporter, so that is also the answer to a retry.

export async function reportLog(
  runtime: Runtime,
  logId: string,
  reason: ReportReason,
): Promise<void> {
  await ignoreNotFound(
    runMutation(runtime.store, api.endpoints.createReport, {
      targetType: 'log',
      targetId: logId,
      reason,
    }),
  );
  evictLog(runtime, logId);
}

export async function reportComment(
  runtime: Runtime,
  logId: string,
  commentId: string,
  reason: ReportReason,
): Promise<void> {
  await ignoreNotFound(
    runMutation(runtime.store, api.endpoints.createReport, {
      targetType: 'comment',
      targetId: commentId,
      reason,
    }),
  );
  evictComment(runtime, logId, commentId);
}
