import { extractFeatures, scoreFeatures, type Language } from './ngramFeatures.ts';
import { HANGUL_WORD_END, HANGUL_WORD_START } from './patterns.ts';
import { KOREAN_ADDRESSEE } from './targetTerms.ts';

const FIRST_PERSON = new RegExp(
  `\\b(?:i|ive|me|my|myself)\\b|${HANGUL_WORD_START}(?:나[는도를만]?|난|내가?|저는|제가)${HANGUL_WORD_END}`,
);
const OTHER_PERSON = new RegExp(`\\b(?:you|the(?:y|m|ir))|${KOREAN_ADDRESSEE}`);
// Self-reproach uses the vocabulary of abuse, so a line that is only about its writer scores lower.
const FIRST_PERSON_DISCOUNT = 0.8;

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
  const isAboutWriter = FIRST_PERSON.test(foldedText) && !OTHER_PERSON.test(foldedText);
  return scoreFeatures(features, weights) - (isAboutWriter ? FIRST_PERSON_DISCOUNT : 0);
}
