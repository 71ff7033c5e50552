import type { Language } from '@moonline/domain';

import { ENGLISH_IDENTITY, KOREAN_IDENTITY } from './targetTerms.ts';

export const FEATURE_COUNT = 2 ** 18;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
// Added to the feature count before scaling, so that one word alone cannot score like a sentence.
const LENGTH_SMOOTHING = 200;

// Every identity term becomes the same token, so no identity can weigh more than another.
// Mild swearing is ignored, because the public data labels it as abuse and the policy does not.
const SETTINGS = {
  en: {
    identityTerm: new RegExp(`\\b${ENGLISH_IDENTITY}\\b`, 'g'),
    ignoredTerm:
      /\b(?:(?:god)?damn\w*|dammit|hell|crap\w*|(?:bull)?shit(?:ty)?|sucks|pissed|wtf)\b/g,
    word: /[a-z]+|§/g,
    letter: /[a-z]/,
    ngramLengths: { min: 3, max: 5 },
  },
  ko: {
    identityTerm: new RegExp(KOREAN_IDENTITY, 'g'),
    ignoredTerm: /젠장|제기랄|빌어먹을|짜증|빡[치친쳐쳤]/g,
    word: /[가-힣ㄱ-ㅣ§]+/g,
    letter: /[가-힣ㄱ-ㅣ]/,
    ngramLengths: { min: 2, max: 7 },
  },
};

export function hasIdentityTerm(foldedText: string, language: Language): boolean {
  return foldedText.search(SETTINGS[language].identityTerm) >= 0;
}

function extendHash(hash: number, value: number): number {
  return Math.imul(hash ^ value, FNV_PRIME);
}

function getFeatureIndex(hash: number): number {
  return (hash ^ (hash >>> 15)) & (FEATURE_COUNT - 1);
}

function hashWord(word: string, seed: number): number {
  let hash = extendHash(seed, 0);
  for (let index = 0; index < word.length; index++) {
    hash = extendHash(hash, word.charCodeAt(index));
  }
  return hash;
}

/**
 * Returns the hashed indexes of the words, word pairs and character n-grams of the part of
 * `foldedText` that is written in `language`. Korean n-grams are over jamo.
 */
export function extractFeatures(foldedText: string, language: Language): number[] {
  const { identityTerm, ignoredTerm, word, letter, ngramLengths } = SETTINGS[language];
  if (!letter.test(foldedText)) {
    return [];
  }
  const words = foldedText.replace(identityTerm, '§').replace(ignoredTerm, '').match(word) ?? [];
  const features = new Set<number>();

  let previousWordHash = 0;
  for (const currentWord of words) {
    const wordHash = hashWord(currentWord, FNV_OFFSET_BASIS);
    features.add(getFeatureIndex(wordHash));
    features.add(getFeatureIndex(hashWord(currentWord, previousWordHash)));
    previousWordHash = wordHash;
  }

  const characters = ` ${words.join(' ')} `.normalize('NFD');
  for (let start = 0; start < characters.length; start++) {
    const maxLength = Math.min(ngramLengths.max, characters.length - start);
    let hash = FNV_OFFSET_BASIS;
    for (let length = 1; length <= maxLength; length++) {
      hash = extendHash(hash, characters.charCodeAt(start + length - 1));
      if (length >= ngramLengths.min) {
        features.add(getFeatureIndex(hash));
      }
    }
  }
  return [...features];
}

/** Returns the value that each of `features` has in the length-normalized feature vector. */
export function getFeatureValue(features: number[]): number {
  return 1 / Math.sqrt(features.length + LENGTH_SMOOTHING);
}

/** Returns the dot product of `weights` and the feature vector. */
export function scoreFeatures(features: number[], weights: ArrayLike<number>): number {
  let sum = 0;
  for (const feature of features) {
    sum += weights[feature] ?? 0;
  }
  return sum * getFeatureValue(features);
}
