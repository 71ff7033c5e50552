import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';

import { CODE_ALPHABET, formatRecoveryCode, RECOVERY_CODE_LENGTH } from '@moonline/domain';

export function generateSessionToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSessionToken(token: string): string {
  return hash('sha256', token);
}

export function generateRecoveryCode(): string {
  const characters = Array.from({ length: RECOVERY_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  );
  return formatRecoveryCode(characters.join(''));
}

/** `recoveryCode` must be in canonical form. */
export function hashRecoveryCode(recoveryCode: string, secret: string): string {
  return createHmac('sha256', secret).update(recoveryCode).digest('hex');
}
