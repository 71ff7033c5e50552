import { expect, test } from 'vitest';

import { decodeWeights, encodeWeights } from '../weightEncoding.ts';

test('preserves weights to the precision of one byte', () => {
  const weights = [-1.27, -0.5, 0, 0.333, 1];

  const decodedWeights = decodeWeights(encodeWeights(new Float64Array(weights)));

  expect([...decodedWeights]).toEqual(weights.map((weight) => expect.closeTo(weight, 2)));
});
