import { getWrittenDate } from '@moonline/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { en } from './en/messages';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

type DateFormat = keyof typeof en.dates.patterns;

export function formatDate(t: TFunction, date: Date, dateFormat: DateFormat): string {
  const language: string = t('dates.language');
  return format(date, t(`dates.patterns.${dateFormat}`), { locale: language === 'ko' ? ko : enUS });
}

export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function formatElapsedTime(t: TFunction, date: Date, currentTime: Date): string {
  const minutes = differenceInMinutes(currentTime, date);
  if (minutes < 1) {
    return t('dates.now');
  }
  if (minutes < MINUTES_PER_HOUR) {
    return t('dates.minutesAgo', { minutes });
  }
  if (minutes < MINUTES_PER_DAY) {
    return t('dates.hoursAgo', { hours: Math.floor(minutes / MINUTES_PER_HOUR) });
  }
  if (minutes < 7 * MINUTES_PER_DAY) {
    return t('dates.daysAgo', { days: Math.floor(minutes / MINUTES_PER_DAY) });
  }
  return formatDate(t, date, isSameYear(date, currentTime) ? 'dayMonth' : 'fullDate');
}

/** The author sees the date at the location of writing; everyone else sees their own local date. */
export function getDisplayDate({
  writtenAt,
  utcOffsetMinutes,
}: Readonly<{ writtenAt: string; utcOffsetMinutes: number | null }>): Date {
  const instant = new Date(writtenAt);
  return utcOffsetMinutes === null ? instant : parseISO(getWrittenDate(instant, utcOffsetMinutes));
}
