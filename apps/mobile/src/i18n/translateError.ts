import type { TFunction } from 'i18next';

import type { AppErrorCode } from '../errors';

export function translateError(t: TFunction, errorCode: AppErrorCode): string {
  // A newer server can send a code that this release does not know.
  return t([`errors.${errorCode}`, 'errors.unknown']);
}

export function translateSignInError(t: TFunction, errorCode: AppErrorCode): string {
  if (errorCode === 'code_malformed') {
    return t('recover.malformed');
  }
  return translateError(t, errorCode === 'offline' ? 'server_unreachable' : errorCode);
}

export function translateFriendRequestError(t: TFunction, errorCode: AppErrorCode): string {
  return errorCode === 'not_found' ? t('friends.unknownCode') : translateError(t, errorCode);
}
