import type { Language } from '@moonline/domain';
import type { Day } from 'date-fns';

export type DeviceLocale = Readonly<{
  /** The first supported language among the device's preferences, or English. */
  language: Language;
  /** ISO 3166-1 alpha-2. */
  countryCode: string | null;
  /** 0 is Sunday. */
  firstWeekday: Day;
}>;
