import { FEATURE_COUNT, getFeatureValue, scoreFeatures } from '../src/moderation/ngramFeatures.ts';

export type Sample = Readonly<{ features: number[]; isAbusive: boolean; weight: number }>;

const EPOCH_COUNT = 5;
const LEARNING_RATE = 0.4;
const INITIAL_ACCUMULATOR = 0.01;
// Fixed below zero, so that text with no known feature is acceptable.
const INTERCEPT = -2;
const COUNT_SMOOTHING = 4;

function countFeatures(samples: Sample[]): { counts: Float64Array; total: number } {
  const counts = new Float64Array(FEATURE_COUNT);
  for (const { features } of samples) {
    for (const feature of features) {
      counts[feature] = (counts[feature] ?? 0) + 1;
    }
  }
  return { counts, total: counts.reduce((sum, count) => sum + count) };
}

/** Scales each feature's rate by its naive Bayes log ratio, so neutral n-grams stay near zero. */
function getLearningRates(samples: Sample[]): Float64Array {
  const abusive = countFeatures(samples.filter(({ isAbusive }) => isAbusive));
  const acceptable = countFeatures(samples.filter(({ isAbusive }) => !isAbusive));
  const smoothing = COUNT_SMOOTHING / (abusive.total + acceptable.total);
  return abusive.counts.map((count, feature) => {
    const abusiveFrequency = count / abusive.total + smoothing;
    const acceptableFrequency = (acceptable.counts[feature] ?? 0) / acceptable.total + smoothing;
    return LEARNING_RATE * Math.sqrt(Math.abs(Math.log(abusiveFrequency / acceptableFrequency)));
  });
}

/** Fits logistic regression with AdaGrad, visiting `samples` in the given order. */
export function fitWeights(samples: Sample[]): Float64Array {
  const weights = new Float64Array(FEATURE_COUNT);
  const accumulators = new Float64Array(FEATURE_COUNT).fill(INITIAL_ACCUMULATOR);
  const learningRates = getLearningRates(samples);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const { features, isAbusive, weight } of samples) {
      const probability = 1 / (1 + Math.exp(-INTERCEPT - scoreFeatures(features, weights)));
      const gradient = weight * (probability - Number(isAbusive)) * getFeatureValue(features);
      for (const feature of features) {
        const accumulator = (accumulators[feature] ?? 0) + gradient ** 2;
        const step = ((learningRates[feature] ?? 0) * gradient) / Math.sqrt(accumulator);
        accumulators[feature] = accumulator;
        weights[feature] = (weights[feature] ?? 0) - step;
      }
    }
  }
  return weights;
}
