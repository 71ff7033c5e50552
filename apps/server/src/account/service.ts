import { TEXT_LIMITS } from '@moonline/domain';

import { generateRecoveryCode, hashRecoveryCode } from '../auth/secrets.ts';
import { deleteOtherSessions, hasSession } from '../auth/sessionRepository.ts';
import type { Viewer } from '../auth/viewer.ts';
import { type Database, runTransaction } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, requireFound } from '../http/apiError.ts';
import { removePhotos } from '../media/service.ts';
import { validateOptionalText } from '../validation/input.ts';
import { deleteTraveler } from './deletionRepository.ts';
import { findTraveler, type Traveler, updateTraveler } from './repository.ts';
import type { UpdateAccountRequest } from './schemas.ts';

export async function getAccount(db: Database, viewerId: string): Promise<Traveler> {
  return requireFound(await findTraveler(db, viewerId), 'account');
}

export async function updateAccount(
  db: Database,
  viewerId: string,
  request: UpdateAccountRequest,
): Promise<Traveler> {
  const { language } = request;
  const nickname =
    request.nickname === undefined
      ? undefined
      : validateOptionalText('nickname', request.nickname, TEXT_LIMITS.nickname);
  if (nickname === undefined && language === undefined) {
    return getAccount(db, viewerId);
  }
  return requireFound(await updateTraveler(db, viewerId, { nickname, language }), 'account');
}

export async function replaceRecoveryCode(
  { config, db, socketServer }: Dependencies,
  viewer: Viewer,
): Promise<string> {
  const recoveryCode = generateRecoveryCode();
  const recoveryHash = hashRecoveryCode(recoveryCode, config.RECOVERY_CODE_SECRET);
  const revokedSessionIds = await runTransaction(db, async (transaction) => {
    await updateTraveler(transaction, viewer.id, { recoveryHash });
    // The update waits for a simultaneous replacement, which may have revoked this session.
    if (!(await hasSession(transaction, viewer.sessionId))) {
      throw new ApiError('unauthorized', 'the session was revoked during the request');
    }
    return deleteOtherSessions(transaction, viewer);
  });
  socketServer.disconnectSessions(revokedSessionIds);
  return recoveryCode;
}

export async function deleteAccount(dependencies: Dependencies, viewerId: string): Promise<void> {
  const { sessionIds, photoIds } = await runTransaction(dependencies.db, (transaction) =>
    deleteTraveler(transaction, viewerId),
  );
  dependencies.socketServer.disconnectSessions(sessionIds);
  await removePhotos(dependencies, photoIds);
}
