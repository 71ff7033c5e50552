import {
  CODE_ALPHABET,
  countCharacters,
  isBlankText,
  parseMusicLink,
  parseRecoveryCode,
  parseRegion,
  type ParseResult,
  parseText,
  parseTravelerCode,
  RECOVERY_CODE_LENGTH,
  TEXT_LIMITS,
  TRAVELER_CODE_LENGTH,
} from '@moonline/domain';

import { ApiError, type ErrorCode } from '../http/apiError.ts';

// Bounds the segmentation that is done only for an error message.
const MAX_COUNTED_CODE_UNITS = 4096;

function unwrapResult(result: ParseResult<ErrorCode>, message: string): string {
  if (!result.isValid) {
    throw new ApiError(result.errorCode, message);
  }
  return result.value;
}

function describeLength(input: string): string {
  return input.length > MAX_COUNTED_CODE_UNITS
    ? `${input.length} UTF-16 code units`
    : `${countCharacters(input)} graphemes`;
}

/** Returns `input` normalized. `fieldName` and `limitName` appear in the error message. */
export function validateText(
  fieldName: string,
  input: string,
  limit: number,
  limitName = 'the limit',
): string {
  const result = parseText(input, limit);
  if (result.isValid) {
    return result.value;
  }
  throw new ApiError(
    result.errorCode,
    result.errorCode === 'text_empty'
      ? `${fieldName} has no visible character`
      : `${fieldName} has ${describeLength(input)}; ${limitName} is ${limit}`,
  );
}

/** Returns null for missing or blank `input`. */
export function validateOptionalText(
  fieldName: string,
  input: string | null | undefined,
  limit: number,
): string | null {
  return !input || isBlankText(input) ? null : validateText(fieldName, input, limit);
}

export function validateRegion(input: string): string {
  return unwrapResult(
    parseRegion(input),
    `region must have 1 to ${TEXT_LIMITS.region} graphemes and no coordinates`,
  );
}

/** Returns null for missing or blank `input`. */
export function validateMusicUrl(input: string | null | undefined): string | null {
  return !input || isBlankText(input)
    ? null
    : unwrapResult(parseMusicLink(input), 'musicUrl must be youtube.com/watch?v=ID or youtu.be/ID');
}

export function validateTravelerCode(input: string): string {
  return unwrapResult(
    parseTravelerCode(input),
    `code must have ${TRAVELER_CODE_LENGTH} characters from ${CODE_ALPHABET}`,
  );
}

export function validateRecoveryCode(input: string): string {
  return unwrapResult(
    parseRecoveryCode(input),
    `recoveryCode must have ${RECOVERY_CODE_LENGTH} characters from ${CODE_ALPHABET}`,
  );
}
