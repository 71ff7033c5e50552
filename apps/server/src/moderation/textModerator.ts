import { RegExpMatcher, englishDataset, englishRecommendedTransformers } from 'obscenity';

export interface TextModerator {
  checkText(text: string): Promise<'pass' | 'fail'>;
}

export function createTextModerator(): TextModerator {
  const matcher = new RegExpMatcher({
    ...englishDataset.build(),
    ...englishRecommendedTransformers,
  });
  return { checkText: async (text) => (matcher.hasMatch(text) ? 'fail' : 'pass') };
}
