import { matchesAbuseRule } from './abuseRules.ts';
import { isClassifiedAsAbuse } from './classifier.ts';
import { hasContactDetails } from './contactDetails.ts';
import { isPlaceName } from './placeNames.ts';
import { preprocessText } from './preprocessText.ts';

export interface TextModerator {
  checkText(text: string): Promise<'pass' | 'fail'>;
}

function isRefused(text: string): boolean {
  const foldedText = preprocessText(text);
  if (hasContactDetails(text) || matchesAbuseRule(foldedText)) {
    return true;
  }
  // The n-grams of an unfamiliar place name can resemble abuse by chance.
  return !isPlaceName(text) && isClassifiedAsAbuse(foldedText);
}

export function createTextModerator(): TextModerator {
  return { checkText: async (text) => (isRefused(text) ? 'fail' : 'pass') };
}
