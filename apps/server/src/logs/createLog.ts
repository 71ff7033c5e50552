import { TEXT_LIMITS } from '@moonline/domain';

import type { Viewer } from '../auth/viewer.ts';
import { type Database, type DatabasePool, runTransaction } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, requireFound } from '../http/apiError.ts';
import { attachPhoto } from '../media/service.ts';
import { validateMusicUrl, validateOptionalText, validateRegion } from '../validation/input.ts';
import { insertLog, type NewLog } from './creationRepository.ts';
import { findLogAuthorId, findReadableLog } from './repository.ts';
import type { CreateLogRequest, Log } from './schemas.ts';
import { assertShareable, validateLogText } from './validation.ts';

interface CreateLogResult {
  log: Log;
  isCreated: boolean;
}

/** Ignores `request.moonPhase`: the stored phase is computed from `writtenAt`. */
function validateNewLog(request: CreateLogRequest): NewLog {
  const description = request.photoUrl ? request.photoDescription : null;
  return {
    id: request.id,
    text: validateLogText(request.text, request.visibility),
    visibility: request.visibility,
    region: validateRegion(request.region),
    photoDescription: validateOptionalText(
      'photoDescription',
      description,
      TEXT_LIMITS.photoDescription,
    ),
    musicUrl: validateMusicUrl(request.musicUrl),
    writtenAt: new Date(Math.min(Date.parse(request.writtenAt), Date.now())),
    utcOffsetMinutes: request.utcOffsetMinutes,
  };
}

async function getReplayResult(
  db: Database,
  viewerId: string,
  logId: string,
): Promise<CreateLogResult> {
  if ((await findLogAuthorId(db, logId)) !== viewerId) {
    throw new ApiError('id_conflict', `id ${logId} is already in use`);
  }
  return { log: requireFound(await findReadableLog(db, viewerId, logId), 'log'), isCreated: false };
}

function insertLogWithPhoto(
  db: DatabasePool,
  viewerId: string,
  newLog: NewLog,
  photoUrl: string,
): Promise<Log | undefined> {
  return runTransaction(db, async (transaction) => {
    if (!(await insertLog(transaction, viewerId, newLog))) {
      return undefined;
    }
    await attachPhoto(transaction, viewerId, newLog.id, photoUrl);
    return findReadableLog(transaction, viewerId, newLog.id);
  });
}

export async function createLog(
  { db, rateLimiter, textModerator }: Dependencies,
  viewer: Viewer,
  request: CreateLogRequest,
): Promise<CreateLogResult> {
  // A replay is acknowledged first, because a limit or a ban must not refuse a stored log.
  if (await findLogAuthorId(db, request.id)) {
    return getReplayResult(db, viewer.id, request.id);
  }
  const newLog = validateNewLog(request);
  await rateLimiter.consume('createLog', viewer.id);
  await assertShareable(textModerator, viewer, newLog);

  const log = request.photoUrl
    ? await insertLogWithPhoto(db, viewer.id, newLog, request.photoUrl)
    : await insertLog(db, viewer.id, newLog);
  // Without a log, a simultaneous request with the same id was stored first.
  return log ? { log, isCreated: true } : getReplayResult(db, viewer.id, request.id);
}
