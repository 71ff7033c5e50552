import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  countCharacters,
  foldSearchText,
  getLogTextLimit,
  normalizeText,
  parseText,
} from '../text.ts';

const RAINBOW_FLAG = '🏳️‍🌈';
const typedText = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(' ', '\n', '\r', '\t', '\0', '\u202E', '\u0301', 'e', '\uD800', '\uDC00'),
  ),
});

describe('normalizeText', () => {
  test.each([
    ['rain\r\nagain ', 'rain again'],
    ['a \n \n\t b', 'a b'],
    ['a\u0085b\u2028c\u2029d', 'a b c d'],
    ['two  spaces', 'two  spaces'],
    ['nu\0ll\u007F', 'null'],
    ['\u202Eoverride\u2066', 'override'],
    ['\u1112\u1161\u11AB', '한'],
    ['cut \uD83D', 'cut \uFFFD'],
    [RAINBOW_FLAG, RAINBOW_FLAG],
  ])('normalizes %j to %j', (input, expected) => {
    expect(normalizeText(input)).toBe(expected);
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(typedText, (input) => {
        expect(normalizeText(normalizeText(input))).toBe(normalizeText(input));
      }),
    );
  });

  test('leaves no control character, line break or lone surrogate', () => {
    fc.assert(
      fc.property(typedText, (input) => {
        expect(normalizeText(input)).not.toMatch(/[\p{Cc}\p{Cs}\u2028\u2029]/u);
      }),
    );
  });
});

describe('parseText', () => {
  test('accepts text at the limit', () => {
    expect(parseText(RAINBOW_FLAG.repeat(140), 140).isValid).toBe(true);
  });

  test('refuses one grapheme over the limit', () => {
    expect(parseText(RAINBOW_FLAG.repeat(141), 140).errorCode).toBe('text_too_long');
  });

  test('refuses one grapheme with more than 16 code units for each allowed character', () => {
    expect(parseText('x' + '\u0301'.repeat(16 * 20), 20).errorCode).toBe('text_too_long');
  });

  test.each(['', '  ', '\n', '\u200B', '\u3164', '\u2800', '\u200D \uFE0F', '\u3000\u00A0'])(
    'treats %j as empty',
    (input) => {
      expect(parseText(input, 140).errorCode).toBe('text_empty');
    },
  );
});

test('counts a decomposed Hangul syllable as one character', () => {
  expect(countCharacters('한'.normalize('NFD'))).toBe(1);
});

test.each([
  ['public', 140],
  ['friends', 140],
  ['private', 2000],
])('limits a %s log to %d characters', (visibility, expectedLimit) => {
  expect(getLogTextLimit(visibility)).toBe(expectedLimit);
});

test.each([
  ['ÉTÉ', 'été'],
  ['ＭＯＯＮ', 'moon'],
  ['didn’t', "didn't"],
  ['ΟΔΟΣ', 'οδοσ'],
  ['İstanbul', 'istanbul'],
])('folds %j and %j to the same search text', (left, right) => {
  expect(foldSearchText(left)).toBe(foldSearchText(right));
});

test('keeps standalone jamo separate in search text', () => {
  expect(foldSearchText('ㅋㅋㅠㅠ')).toContain(foldSearchText('ㅠㅠ'));
});
