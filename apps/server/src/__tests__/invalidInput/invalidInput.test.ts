import fc from 'fast-check';
import { expect, test } from 'vitest';

import { OPERATIONS } from '../../../dev/operations.ts';
import { buildPhotoForm, createImage } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';
import { anyInvalidValue, INVALID_BODIES, INVALID_VALUES } from './invalidValues.ts';
import { createRequestSender, listFieldSets } from './requests.ts';

const SEED = 20_270_109;
const RANDOM_RUN_COUNT = 50;
const CONTENT_TYPES = ['application/json', 'multipart/form-data; boundary=boundary', 'text/plain'];

const api = setUpTestApi();

const REQUEST_FORMS = OPERATIONS.flatMap((operation) =>
  listFieldSets(operation).map((fields) => [operation.operationId, operation, fields] as const),
);

test.each(REQUEST_FORMS)('%s accepts the unmodified request', async (_name, operation, fields) => {
  const { sendRequest } = await createRequestSender(api, operation, fields);

  expect((await sendRequest([])).status).toBeLessThan(300);
});

test.each(REQUEST_FORMS.filter(([, , fields]) => fields.length > 0))(
  '%s answers invalid fields without a server error',
  async (_name, operation, fields) => {
    const { sendRequest } = await createRequestSender(api, operation, fields);
    // Every listed value in every field, and then random values in up to three fields.
    const examples = fields.flatMap((field) => INVALID_VALUES.map((value) => [[[field, value]]]));
    const anyOverride = fc.tuple(fc.constantFrom(...fields), anyInvalidValue);

    await fc.assert(
      fc.asyncProperty(fc.array(anyOverride, { minLength: 1, maxLength: 3 }), async (overrides) => {
        expect((await sendRequest(overrides)).status).toBeLessThan(500);
      }),
      { seed: SEED, examples, numRuns: examples.length + RANDOM_RUN_COUNT, endOnFailure: true },
    );
  },
);

test.each(REQUEST_FORMS.filter(([, operation]) => operation.requestBody))(
  '%s answers invalid bodies without a server error',
  async (_name, operation, fields) => {
    const { sendRawBody } = await createRequestSender(api, operation, fields);

    for (const contentType of CONTENT_TYPES) {
      for (const body of INVALID_BODIES) {
        const { status } = await sendRawBody(contentType, body);

        expect(status, `${contentType}: ${body.slice(0, 40)}`).toBeLessThan(500);
      }
    }
  },
);

test.each(['jpeg', 'png'] as const)(
  'answers a corrupt %s without a server error',
  async (format) => {
    const traveler = await api.createTraveler();
    const image = await createImage().toFormat(format).toBuffer();
    const anyOffset = fc.nat(image.length - 1);
    const anyCorruptImage = fc.oneof(
      anyOffset.map((offset) => image.subarray(0, offset)),
      fc.tuple(anyOffset, fc.nat(255)).map(([offset, byte]) => image.with(offset, byte)),
    );

    await fc.assert(
      fc.asyncProperty(anyCorruptImage, async (bytes) => {
        const { status } = await traveler.sendRequest('POST', '/media', buildPhotoForm(bytes));
        expect(status).toBeLessThan(500);
      }),
      { seed: SEED, numRuns: RANDOM_RUN_COUNT },
    );
  },
);
