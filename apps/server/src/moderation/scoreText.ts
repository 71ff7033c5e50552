import type { Language } from '@moonline/domain';

import { extractFeatures, hasIdentityTerm, scoreFeatures } from './ngramFeatures.ts';
import { HANGUL_WORD_END, HANGUL_WORD_START, joinAlternatives } from './patterns.ts';
import { KOREAN_ADDRESSEE } from './targetTerms.ts';

const FIRST_PERSON = new RegExp(
  `\\b(?:i|ive|me|my|myself)\\b|${HANGUL_WORD_START}(?:나[는도를만]?|난|내가?|저는|제가)${HANGUL_WORD_END}`,
);
const OTHER_PERSON = new RegExp(`\\b(?:you|the(?:y|m|ir))|${KOREAN_ADDRESSEE}`);
// Self-reproach uses the vocabulary of abuse, so a line that is only about its writer scores lower.
const FIRST_PERSON_DISCOUNT = 0.8;

const GOODWILL_STEMS = `admir amazing appreciat awesome beautiful bless brave brilliant celebrat
  cherish compassion dignity equal fantastic friend generous grateful great happ honou?r inspir
  incredible joy kind(?:er|ness) lov(?:ed|ely|es) love(?!.(?:to|it)) proud respect solidarity support
  talent thank valu welcom wonderful`.split(/\s+/);
const GOODWILL = new RegExp(`\\b${joinAlternatives(...GOODWILL_STEMS)}`);
const REVERSAL = /\b(?:no|not|never|(?:do|does|are|is|ca|wo|should)nt|but|without|less|if)\b/;
// Praise of a group has the same sentence frames as hate ("all ... are"), so it scores lower too.
const PRAISE_DISCOUNT = 1.5;

function getDiscount(foldedText: string, language: Language): number {
  const isPraise = GOODWILL.test(foldedText) && !REVERSAL.test(foldedText);
  if (isPraise && hasIdentityTerm(foldedText, language)) {
    return PRAISE_DISCOUNT;
  }
  const isAboutWriter = FIRST_PERSON.test(foldedText) && !OTHER_PERSON.test(foldedText);
  return isAboutWriter ? FIRST_PERSON_DISCOUNT : 0;
}

/** Returns how abusive the `language` part of `foldedText` is; 0 when it has no such part. */
export function scoreText(
  foldedText: string,
  language: Language,
  weights: ArrayLike<number>,
): number {
  const features = extractFeatures(foldedText, language);
  if (features.length === 0) {
    return 0;
  }
  return scoreFeatures(features, weights) - getDiscount(foldedText, language);
}
