import type { ParseResult } from './parseResult.ts';

/** A–Z and 0–9 without 0, O, 1 and I. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const TRAVELER_CODE_LENGTH = 4;
export const RECOVERY_CODE_LENGTH = 16;

export type CodeErrorCode = 'code_ambiguous_character' | 'code_malformed';

const SEPARATOR = /[\p{White_Space}\p{Dash}\p{Default_Ignorable_Code_Point}\u30FC]/gu;
const AMBIGUOUS_CHARACTER = /[0O1I]/;
const ONLY_CODE_CHARACTERS = new RegExp(`^[${CODE_ALPHABET}]+$`);

function parseCode(input: string, length: number): ParseResult<CodeErrorCode> {
  const code = input.normalize('NFKC').replace(SEPARATOR, '').toUpperCase();
  if (AMBIGUOUS_CHARACTER.test(code)) {
    return { isValid: false, errorCode: 'code_ambiguous_character' };
  }
  if (code.length !== length || !ONLY_CODE_CHARACTERS.test(code)) {
    return { isValid: false, errorCode: 'code_malformed' };
  }
  return { isValid: true, value: code };
}

export function parseTravelerCode(input: string): ParseResult<CodeErrorCode> {
  return parseCode(input, TRAVELER_CODE_LENGTH);
}

/** Joins 16 code characters into the canonical form `XXXX-XXXX-XXXX-XXXX`. */
export function formatRecoveryCode(characters: string): string {
  return characters.replace(/(.{4})(?=.)/g, '$1-');
}

/** Parses a typed or pasted recovery code into the canonical form `XXXX-XXXX-XXXX-XXXX`. */
export function parseRecoveryCode(input: string): ParseResult<CodeErrorCode> {
  const result = parseCode(input, RECOVERY_CODE_LENGTH);
  return result.isValid ? { isValid: true, value: formatRecoveryCode(result.value) } : result;
}
