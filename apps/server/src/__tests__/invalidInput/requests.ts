import { randomUUID } from 'node:crypto';

import type { JsonSchema, Operation } from '../../../dev/operations.ts';
import openApiDocument from '../../../openapi.json' with { type: 'json' };
import { buildLogRequest, createImage } from '../../test-utils/fixtures.ts';
import type { TestApi } from '../../test-utils/testApi.ts';

/** A parameter or a body property. */
export interface Field {
  name: string;
  in: string;
}

export type Override = [field: Field, value: unknown];

function resolveSchema(schema: JsonSchema): JsonSchema {
  return schema.$ref ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** Returns the fields of `operation`, once for each alternative form of its body. */
export function listFieldSets({ parameters = [], requestBody }: Operation): Field[][] {
  const bodySchema = resolveSchema(Object.values(requestBody?.content ?? {})[0]?.schema ?? {});
  return (bodySchema.anyOf ?? [bodySchema]).map(({ properties = {} }) => [
    ...parameters.map((parameter) => ({ name: parameter.name, in: parameter.in })),
    ...Object.keys(properties).map((name) => ({ name, in: 'body' })),
  ]);
}

/** Creates what the operation needs, so that a request fails only through an override. */
async function createValidValues(api: TestApi, { method, path }: Operation) {
  const { author, observer, log } = await api.createObservedLog();
  const isAuthorOperation = path === '/logs/{id}' && method !== 'GET';
  const [traveler, other] = isAuthorOperation ? [author, observer] : [observer, author];
  const comment = await other.createComment(log.id);
  const photoUrl = await traveler.uploadPhoto();
  const idsByResource = {
    logs: isAuthorOperation ? (await author.createLog()).id : log.id,
    comments: (await traveler.createComment(log.id)).id,
    friendships: (await other.requestFriendship(traveler)).id,
    media: photoUrl.split('/').at(-1),
    blocks: other.code,
  };
  const valuesByName = {
    ...buildLogRequest(),
    language: 'en',
    recoveryCode: traveler.recoveryCode,
    pushToken: 'device-token',
    photo: new Blob([await createImage().jpeg().toBuffer()]),
    month: '2027-01',
    fromPlanet: 'earth',
    code: other.code,
    logId: log.id,
    commentId: comment.id,
    targetType: 'log',
    targetId: log.id,
    reason: 'spam',
  };
  await api.queryRows('update travelers set log_count_at_planet = 10');

  function getValidValue(field: Field) {
    if (field.in === 'path') {
      return idsByResource[path.split('/')[1]];
    }
    // These two are valid only once.
    if (field.name === 'photoUrl') {
      return traveler.uploadPhoto();
    }
    return field.name === 'id' ? randomUUID() : valuesByName[field.name];
  }
  return { traveler, getValidValue };
}

function convertToText(value: unknown) {
  return typeof value === 'string' ? value : String(JSON.stringify(value));
}

/** Unlike `encodeURIComponent` alone, it turns a lone surrogate into invalid UTF-8. */
function encodeUrlValue(value: unknown) {
  return encodeURIComponent(convertToText(value).toWellFormed()).replaceAll(
    '%EF%BF%BD',
    '%ED%A0%80',
  );
}

/** Returns a function that sends a valid request, except for the fields that it overrides. */
export async function createRequestSender(api: TestApi, operation: Operation, fields: Field[]) {
  const { traveler, getValidValue } = await createValidValues(api, operation);

  async function sendRequest(overrides: Override[]) {
    const values = { path: {}, query: {}, body: {} };
    for (const field of fields) {
      values[field.in][field.name] = await getValidValue(field);
    }
    for (const [field, value] of overrides) {
      values[field.in][field.name] = value;
    }
    const path = operation.path.replace(/{(\w+)}/, (_, name) => encodeUrlValue(values.path[name]));
    const query = Object.entries(values.query)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
    const body = operation.requestBody && encodeBody(operation, values.body);
    return traveler.sendRequest(operation.method, `${path}?${query.join('&')}`, body);
  }

  function sendRawBody(contentType: string, body: string | Buffer) {
    const path = operation.path.replace(/{(\w+)}/, (_, name) =>
      getValidValue({ name, in: 'path' }),
    );
    const headers = { 'Content-Type': contentType };
    return traveler.sendRawRequest(path, { method: operation.method, headers, body });
  }
  return { sendRequest, sendRawBody };
}

function encodeBody({ requestBody }: Operation, values: Record<string, unknown>) {
  if (requestBody?.content['application/json']) {
    return values;
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(values)) {
    form.set(name, value instanceof Blob ? value : convertToText(value));
  }
  return form;
}
