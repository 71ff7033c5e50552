import type { Language } from '@moonline/domain';

import { getLanguageTag } from '../i18n/createI18n';
import { settingsChanged } from '../store/settingsSlice';
import type { Runtime } from '../sync/runtime';
import { useAppSelector, useRuntime } from './runtimeContext';

export function getLanguage({ services, store }: Runtime): Language {
  return store.getState().settings.language ?? services.locale.language;
}

export function useLanguage(): Language {
  const runtime = useRuntime();
  return useAppSelector(() => getLanguage(runtime));
}

export async function setLanguage(
  { services, store, i18n, saveState }: Runtime,
  language: Language,
): Promise<void> {
  store.dispatch(settingsChanged({ language, isLanguageUnsent: true }));
  await i18n.changeLanguage(getLanguageTag(language, services.locale.countryCode));
  await saveState();
}
