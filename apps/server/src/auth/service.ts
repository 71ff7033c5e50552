import type { Language } from '@moonline/domain';

import {
  insertTraveler,
  lockTravelerByRecoveryHash,
  type Traveler,
} from '../account/repository.ts';
import { type Database, runTransaction } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { validateRecoveryCode } from '../validation/input.ts';
import { lockRecoveryFailures, upsertRecoveryFailures } from './recoveryRepository.ts';
import type { NewAccountSession, Session } from './schemas.ts';
import {
  generateRecoveryCode,
  generateSessionToken,
  hashRecoveryCode,
  hashSessionToken,
} from './secrets.ts';
import { findViewer, insertSession } from './sessionRepository.ts';
import { allocateTravelerCode } from './travelerCode.ts';
import type { Viewer } from './viewer.ts';

const MAX_RECOVERY_FAILURES = 5;
const RECOVERY_LOCK_SECONDS = 60;
const RECOVERY_FAILURE_EXPIRY_SECONDS = 3600;

export async function authenticateToken(db: Database, token: unknown): Promise<Viewer | undefined> {
  return typeof token === 'string' ? findViewer(db, hashSessionToken(token)) : undefined;
}

async function createSession(db: Database, traveler: Traveler): Promise<Session> {
  const token = generateSessionToken();
  await insertSession(db, traveler.id, hashSessionToken(token));
  return { token, account: traveler };
}

export async function beginAccount(
  { config, db, rateLimiter }: Dependencies,
  clientAddress: string,
  language: Language,
): Promise<NewAccountSession> {
  await rateLimiter.consume('beginAccount', clientAddress);
  const recoveryCode = generateRecoveryCode();
  const recoveryHash = hashRecoveryCode(recoveryCode, config.RECOVERY_CODE_SECRET);
  const code = await allocateTravelerCode(db);
  return runTransaction(db, async (transaction) => {
    const traveler = await insertTraveler(transaction, { code, language, recoveryHash });
    return { ...(await createSession(transaction, traveler)), recoveryCode };
  });
}

/** Returns the error instead of throwing it, because a throw would roll the count back. */
async function recordRecoveryFailure(
  transaction: Database,
  clientAddress: string,
  failureCount: number,
): Promise<ApiError> {
  const isLocked = failureCount >= MAX_RECOVERY_FAILURES;
  await upsertRecoveryFailures(transaction, clientAddress, {
    failureCount,
    secondsUntilExpiry: isLocked ? RECOVERY_LOCK_SECONDS : RECOVERY_FAILURE_EXPIRY_SECONDS,
  });
  return new ApiError('recovery_code_not_found', 'recoveryCode matches no account', {
    retryAfterSeconds: isLocked ? RECOVERY_LOCK_SECONDS : undefined,
  });
}

/** A success leaves the failure count as it is; otherwise anyone with an account could reset it. */
export async function recoverAccount(
  { config, db }: Dependencies,
  clientAddress: string,
  input: string,
): Promise<Session> {
  const recoveryHash = hashRecoveryCode(validateRecoveryCode(input), config.RECOVERY_CODE_SECRET);
  const result = await runTransaction(db, async (transaction) => {
    const failures = await lockRecoveryFailures(transaction, clientAddress);
    if (failures.failureCount >= MAX_RECOVERY_FAILURES) {
      throw new ApiError('rate_limited', 'recovery is locked for this client address', {
        retryAfterSeconds: failures.secondsUntilExpiry,
      });
    }
    const traveler = await lockTravelerByRecoveryHash(transaction, recoveryHash);
    return traveler
      ? createSession(transaction, traveler)
      : recordRecoveryFailure(transaction, clientAddress, failures.failureCount + 1);
  });
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}
