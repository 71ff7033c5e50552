export const SETTINGS_KEY = 'moonline.settings';
export const SESSION_KEY = 'moonline.session';
export const CACHE_KEY = 'moonline.cache';
/** The only key in secure storage. */
export const SECRETS_KEY = 'moonline.secrets';

export function getUnsentKey(travelerCode: string): string {
  return `moonline.unsent.${travelerCode}`;
}
