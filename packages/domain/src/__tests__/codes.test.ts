import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  CODE_ALPHABET,
  formatRecoveryCode,
  parseRecoveryCode,
  parseTravelerCode,
} from '../codes.ts';

test.each([' 9xtd 4hpa–w2ne-6rkb\n', '9XTD4HPAW2NE6RKB', '９ＸＴＤ－４ＨＰＡ　Ｗ２ＮＥ—６ＲＫＢ'])(
  'parses the recovery code %j',
  (input) => {
    expect(parseRecoveryCode(input).value).toBe('9XTD-4HPA-W2NE-6RKB');
  },
);

test('parses any recovery code whatever its case and separators', () => {
  const codes = fc.array(fc.constantFrom(...CODE_ALPHABET), { minLength: 16, maxLength: 16 });
  const separators = fc.constantFrom('', ' ', '-', '−', '\u200B', '\u00A0');

  fc.assert(
    fc.property(codes, separators, (characters, separator) => {
      const result = parseRecoveryCode(characters.join(separator).toLowerCase());

      expect(result.value).toBe(formatRecoveryCode(characters.join('')));
    }),
  );
});

test('parses a traveler code typed in lower case with spaces', () => {
  expect(parseTravelerCode(' k7 qm ').value).toBe('K7QM');
});

test.each(['K0QM', 'koqm', 'K1QM', 'KIQM'])('reports the ambiguous character in %s', (input) => {
  expect(parseTravelerCode(input).errorCode).toBe('code_ambiguous_character');
});

test.each(['', 'K7Q', 'K7QMM', 'K7Q!', '가나다라'])('refuses the malformed code %j', (input) => {
  expect(parseTravelerCode(input).errorCode).toBe('code_malformed');
});
