import { writeFileSync } from 'node:fs';

import { type Language, LANGUAGES } from '@moonline/domain';

import { matchesAbuseRule } from '../src/moderation/abuseRules.ts';
import { extractFeatures, hasIdentityTerm } from '../src/moderation/ngramFeatures.ts';
import { preprocessText } from '../src/moderation/preprocessText.ts';
import { scoreText } from '../src/moderation/scoreText.ts';
import { decodeWeights, encodeWeights } from '../src/moderation/weightEncoding.ts';
import { extractVocabulary, generateExamples, substituteIdentities } from './augmentation.ts';
import { getPathArgument } from './commandLine.ts';
import { getCategory, getPartition, readExamples, sampleByHash, type Example } from './dataset.ts';
import { fitWeights, type Sample } from './logisticRegression.ts';

// The share of diary-like validation lines that the classifier may refuse.
const FALSE_REFUSAL_RATES = { en: 0.004, ko: 0.004 };
// Identity terms occur mostly in the abusive lines of the data, and Korean abuse is scarce in it.
const SAMPLE_WEIGHTS = {
  en: { abuse: 1, identity: 5, diary: 2 },
  ko: { abuse: 2, identity: 3, diary: 2 },
};
const LICENSE_NOTICE = 'CC BY-SA 4.0. The training data is credited in docs/moderation.md.';

function getSampleWeight(example: Example, foldedText: string): number {
  const { abuse, identity, diary } = SAMPLE_WEIGHTS[example.language];
  if (example.label === 'reject') {
    return abuse;
  }
  // DynaHate's acceptable lines were written to resemble hate, so they are not neutral mentions.
  if (example.source === 'dynahate') {
    return 1;
  }
  if (hasIdentityTerm(foldedText, example.language)) {
    return identity;
  }
  return example.source === 'generated' || getCategory(example) === 'diary' ? diary : 1;
}

function createSamples(examples: Example[]): Sample[] {
  return sampleByHash(examples, Infinity).flatMap((example) => {
    const foldedText = preprocessText(example.text);
    const isAbusive = example.label === 'reject';
    // The sources' policies differ from this one: "not hate" can still be strong profanity.
    if (!isAbusive && matchesAbuseRule(foldedText)) {
      return [];
    }
    const features = extractFeatures(foldedText, example.language);
    return [{ features, isAbusive, weight: getSampleWeight(example, foldedText) }];
  });
}

function selectThreshold(examples: Example[], language: Language, weights: Float32Array): number {
  const scores = examples
    .filter((example) => getCategory(example) === 'diary' && getPartition(example) === 'validation')
    .map(({ text }) => preprocessText(text))
    .filter((foldedText) => !matchesAbuseRule(foldedText))
    .map((foldedText) => scoreText(foldedText, language, weights))
    .sort((first, second) => second - first);
  const threshold = scores[Math.floor(scores.length * FALSE_REFUSAL_RATES[language])];
  if (threshold === undefined) {
    throw new Error(`${language}.jsonl has no diary-like line in the validation partition`);
  }
  return threshold;
}

const dataDirectory = getPathArgument(0, 'npm run moderation:train -- <data directory>');
for (const language of LANGUAGES) {
  const examples = readExamples(dataDirectory, language);
  const trainingExamples = examples.filter((example) => getPartition(example) === 'training');
  const samples = createSamples([
    ...trainingExamples,
    ...substituteIdentities(trainingExamples),
    ...extractVocabulary(trainingExamples),
    ...generateExamples(language),
  ]);
  const encodedWeights = encodeWeights(fitWeights(samples));
  const threshold = selectThreshold(examples, language, decodeWeights(encodedWeights));
  writeFileSync(
    new URL(`../src/moderation/weights/${language}.json`, import.meta.url),
    `${JSON.stringify({ license: LICENSE_NOTICE, threshold, ...encodedWeights }, null, 2)}\n`,
  );
  process.stdout.write(
    `${language}: ${samples.length} samples, threshold ${threshold.toFixed(2)}\n`,
  );
}
