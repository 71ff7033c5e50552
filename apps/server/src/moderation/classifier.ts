import { LANGUAGES } from '@moonline/domain';

import { scoreText } from './scoreText.ts';
import { decodeWeights } from './weightEncoding.ts';
import englishModel from './weights/en.json' with { type: 'json' };
import koreanModel from './weights/ko.json' with { type: 'json' };

const MODELS = {
  en: { weights: decodeWeights(englishModel), threshold: englishModel.threshold },
  ko: { weights: decodeWeights(koreanModel), threshold: koreanModel.threshold },
};

export function isClassifiedAsAbuse(foldedText: string): boolean {
  return LANGUAGES.some((language) => {
    const { weights, threshold } = MODELS[language];
    return scoreText(foldedText, language, weights) > threshold;
  });
}
