import type { Language } from '@moonline/domain';
import { createInstance, type i18n as I18n } from 'i18next';

import type { DeviceLocale } from '../services/deviceLocale';
import { en, enUs } from './en/messages';
import { ko } from './ko/messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The country selects regional overrides, such as the order of day and month. */
export function getLanguageTag(language: Language, countryCode: string | null): string {
  return countryCode ? `${language}-${countryCode}` : language;
}

export function createI18n({ language, countryCode }: DeviceLocale): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: getLanguageTag(language, countryCode),
    fallbackLng: 'en',
    resources: { en: { translation: en }, 'en-US': { translation: enUs }, ko: { translation: ko } },
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
