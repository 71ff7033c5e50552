import { removeAllowedTerms } from './allowlist.ts';
import { foldText } from './foldText.ts';
import { removeReportedSpeech } from './reportedSpeech.ts';

/** Returns the form of `text` that the rules and the classifier read, in training and in use. */
export function preprocessText(text: string): string {
  return removeAllowedTerms(removeReportedSpeech(foldText(text)));
}
