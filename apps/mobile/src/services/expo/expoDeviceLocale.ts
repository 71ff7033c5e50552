import { LANGUAGES, type Language } from '@moonline/domain';
import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../deviceLocale';

/** expo-localization numbers weekdays from 1, and date-fns from 0. */
const EXPO_SUNDAY = 1;

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const firstWeekday = getCalendars()[0].firstWeekday ?? EXPO_SUNDAY;
  return {
    language: locales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en',
    countryCode: locales[0].regionCode,
    firstWeekday: (firstWeekday - EXPO_SUNDAY) as Day,
  };
}
