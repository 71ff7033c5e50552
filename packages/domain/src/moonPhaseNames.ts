import type { Language } from './enums.ts';
import type { MoonPhase } from './moon.ts';

/** Shown in the app and written in an export. */
export const MOON_PHASE_NAMES: Record<Language, Record<MoonPhase, string>> = {
  en: {
    new: 'New moon',
    waxing_crescent: 'Waxing crescent',
    first_quarter: 'First quarter',
    waxing_gibbous: 'Waxing gibbous',
    full: 'Full moon',
    waning_gibbous: 'Waning gibbous',
    last_quarter: 'Last quarter',
    waning_crescent: 'Waning crescent',
  },
  ko: {
    new: '삭',
    waxing_crescent: '초승달',
    first_quarter: '상현달',
    waxing_gibbous: '차오르는 달',
    full: '보름달',
    waning_gibbous: '기우는 달',
    last_quarter: '하현달',
    waning_crescent: '그믐달',
  },
};
