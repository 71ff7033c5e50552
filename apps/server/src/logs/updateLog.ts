import { assertLogAuthor } from '../access/service.ts';
import type { Viewer } from '../auth/viewer.ts';
import { runTransaction } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, requireFound } from '../http/apiError.ts';
import { validateRegion } from '../validation/input.ts';
import { lockLog, updateLogFields } from './repository.ts';
import type { Log, UpdateLogRequest } from './schemas.ts';
import { assertShareable, validateLogText } from './validation.ts';

export async function updateLog(
  { db, textModerator }: Dependencies,
  viewer: Viewer,
  logId: string,
  request: UpdateLogRequest,
): Promise<Log> {
  await assertLogAuthor(db, viewer.id, logId);
  return runTransaction(db, async (transaction) => {
    // The lock orders this update against an observation and against other updates.
    const { log } = requireFound(await lockLog(transaction, viewer.id, logId), 'log');
    const visibility = request.visibility ?? log.visibility;
    const text = validateLogText(request.text ?? log.text, visibility);
    const region = request.region === undefined ? log.region : validateRegion(request.region);
    if (text !== log.text && !log.isTextEditable) {
      throw new ApiError('log_not_editable', `logId ${logId} has been observed or friends-only`);
    }
    await assertShareable(textModerator, viewer, { ...log, text, visibility, region });
    return updateLogFields(transaction, viewer.id, logId, { text, visibility, region });
  });
}
