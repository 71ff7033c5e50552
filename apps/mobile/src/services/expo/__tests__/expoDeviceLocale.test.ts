import { getCalendars, getLocales } from 'expo-localization';

import { readDeviceLocale } from '../expoDeviceLocale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const JAPANESE = { languageCode: 'ja', regionCode: 'JP' };
const KOREAN = { languageCode: 'ko', regionCode: 'KR' };

beforeEach(() => {
  getLocales.mockReturnValue([JAPANESE, KOREAN]);
  getCalendars.mockReturnValue([{ firstWeekday: 1 }]);
});

test('selects the first supported language', () => {
  expect(readDeviceLocale().language).toBe('ko');
});

test('selects English when no language is supported', () => {
  getLocales.mockReturnValue([JAPANESE]);

  expect(readDeviceLocale().language).toBe('en');
});

test('takes the country from the first locale', () => {
  expect(readDeviceLocale().countryCode).toBe('JP');
});

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 0],
])('converts firstWeekday %s to day %s', (firstWeekday, expectedDay) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(readDeviceLocale().firstWeekday).toBe(expectedDay);
});
