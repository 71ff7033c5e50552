import { hasEnglishProfanity } from './englishProfanity.ts';
import { hasEnglishThreat } from './englishThreats.ts';
import { hasHarassment } from './harassment.ts';
import { hasKoreanProfanity } from './koreanProfanity.ts';
import { hasKoreanThreat } from './koreanThreats.ts';

const RULES = [
  hasEnglishProfanity,
  hasKoreanProfanity,
  hasEnglishThreat,
  hasKoreanThreat,
  hasHarassment,
];

export function matchesAbuseRule(foldedText: string): boolean {
  return RULES.some((rule) => rule(foldedText));
}
