import type { ParseResult } from '@moonline/domain';

import type { ErrorCode } from './api/generatedApi';

export type AppErrorCode =
  | ErrorCode
  | 'offline'
  | 'timeout'
  | 'server_unreachable'
  | 'storage_failed'
  | 'photo_unreadable'
  | 'link_unsupported'
  | 'device_lock_unavailable'
  | 'authentication_failed'
  | 'unknown';

export const CONNECTION_ERROR_CODES: readonly AppErrorCode[] = [
  'offline',
  'timeout',
  'server_unreachable',
];

/** Refusals of a log that the same request may overcome later. */
export const RETRYABLE_REFUSAL_CODES: readonly AppErrorCode[] = [
  'moderation_unavailable',
  'media_unavailable',
  'storage_failed',
];

/** Refusals of a log that do not apply to a private one. */
export const SHARING_REFUSAL_CODES: readonly AppErrorCode[] = [
  'moderation_rejected',
  'moderation_unavailable',
  'traveler_banned',
];

const TYPED_CODE_ERROR_CODES: readonly AppErrorCode[] = [
  'code_ambiguous_character',
  'code_malformed',
  'not_found',
  'own_code',
  'recovery_code_not_found',
];

/** True when the fault is in a typed traveler code or recovery code, and not in the connection. */
export function isTypedCodeError(errorCode: AppErrorCode | null): boolean {
  return errorCode !== null && TYPED_CODE_ERROR_CODES.includes(errorCode);
}

/** A plain object, because RTK Query keeps failures in the store. */
export type Failure = Readonly<{ errorCode: AppErrorCode; retryAfterSeconds?: number }>;

export class AppError extends Error implements Failure {
  readonly errorCode: AppErrorCode;

  constructor(errorCode: AppErrorCode, options?: ErrorOptions) {
    super(`operation failed with errorCode ${errorCode}`, options);
    this.name = 'AppError';
    this.errorCode = errorCode;
  }
}

function isFailure(error: unknown): error is Failure {
  return typeof error === 'object' && error !== null && 'errorCode' in error;
}

export function getErrorCode(error: unknown): AppErrorCode {
  return isFailure(error) ? error.errorCode : 'unknown';
}

export function getRetryAfterMs(error: unknown): number {
  return isFailure(error) ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
}

export function getValidValue(result: ParseResult<AppErrorCode>): string {
  if (!result.isValid) {
    throw new AppError(result.errorCode);
  }
  return result.value;
}

/** Resolves to null on `not_found`, for a request whose target may already be gone. */
export async function ignoreNotFound<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (getErrorCode(error) === 'not_found') {
      return null;
    }
    throw error;
  }
}
