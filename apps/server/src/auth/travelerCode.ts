import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import type { Database } from '../db/database.ts';
import { ApiError } from '../http/apiError.ts';
import { findFreeCode, reserveCode } from './codeRepository.ts';

const profanityMatcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

// Abbreviations, hate symbols and words that are harmless in a line but insulting as an identity.
// TLQK and QUDT begin Korean insults typed on a Latin layout.
const OFFENSIVE_FRAGMENT = new RegExp(
  [
    'KKK|NAZ|HH88|88HH|SS88|NGGR|NGGA|NGR|JAP|JEW|GAY|FGT',
    'KYS|DEAD|HATE|UGLY|DUMB|SCUM|RAPE|TARD|PERV|STFU|WTF',
    'FCK|FUK|FVCK|CNT|SHT|SEX|XXX|SUCK|CRAP|TURD|BUTT|TLQK|QUDT',
  ].join('|'),
);
const LETTERS_BY_DIGIT: Record<string, string> = { 3: 'E', 4: 'A', 5: 'S', 6: 'G', 7: 'T', 8: 'B' };

export function isOffensiveCode(code: string): boolean {
  const letters = code.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit] ?? digit);
  return [code, letters].some(
    (text) => OFFENSIVE_FRAGMENT.test(text) || profanityMatcher.hasMatch(text),
  );
}

export async function allocateTravelerCode(db: Database): Promise<string> {
  while (true) {
    const code = await findFreeCode(db);
    if (code === undefined) {
      throw new ApiError('codes_exhausted', 'every traveler code has been issued');
    }
    // An offensive code is reserved too, so that it is never drawn again.
    if ((await reserveCode(db, code)) && !isOffensiveCode(code)) {
      return code;
    }
  }
}
