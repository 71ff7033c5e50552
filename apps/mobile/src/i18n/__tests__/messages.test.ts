import { createI18n } from '../createI18n';
import { en } from '../en/messages';
import { ko } from '../ko/messages';
import { translateError } from '../translateError';

const PLACEHOLDER_OR_TAG = /\{\{\w+\}\}|<\/?\w+>/g;

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages: object) {
  const entries = flattenMessages(messages).map(([key, message]) => {
    const placeholders = new Set(message.match(PLACEHOLDER_OR_TAG));
    // A singular form may spell its count as a word.
    if (key.endsWith('_one')) {
      placeholders.delete('{{count}}');
    }
    return [key, placeholders];
  });
  return Object.fromEntries(entries);
}

function createTranslator(language: 'en' | 'ko', countryCode: string | null = null) {
  return createI18n({ language, countryCode, firstWeekday: 0 }).t;
}

test('English and Korean have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(ko)).toEqual(getPlaceholdersByKey(en));
});

test('no message is empty or has an exclamation mark', () => {
  const messages = [...flattenMessages(en), ...flattenMessages(ko)];

  expect(messages.filter(([, message]) => /^\s*$|!/.test(message))).toEqual([]);
});

describe('without Intl.PluralRules', () => {
  test.each([
    [0, '0 likes'],
    [1, '1 like'],
    [2, '2 likes'],
  ])('English counts %i as "%s"', (count, expectedText) => {
    expect(Intl.PluralRules).toBeUndefined();
    expect(createTranslator('en', 'US')('log.likeCount', { count })).toBe(expectedText);
  });

  test.each([0, 1, 2])('every Korean plural stays Korean for %i', (count) => {
    const t = createTranslator('ko', 'KR');
    const pluralKeys = flattenMessages(en).flatMap(([key]) => key.match(/.+(?=_other$)/) ?? []);

    expect(pluralKeys).not.toEqual([]);
    expect(pluralKeys.filter((key) => !/[가-힣]/.test(t(key, { count })))).toEqual([]);
  });
});

test('an error code from a newer server gets the general message', () => {
  expect(translateError(createTranslator('en'), 'a_future_code')).toBe(en.errors.unknown);
});
