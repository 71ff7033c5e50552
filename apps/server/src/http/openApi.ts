import type { RouteConfig, z } from '@hono/zod-openapi';

import { ErrorResponseSchema } from './schemas.ts';

type Responses = RouteConfig['responses'];

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJson(schema: z.ZodType, description: string): Responses[string] {
  return { description, content: { 'application/json': { schema } } };
}

export function describeBinary(mediaType: string, description: string): Responses[string] {
  return {
    description,
    content: { [mediaType]: { schema: { type: 'string', format: 'binary' } } },
  };
}

/** Adds the error responses that every operation can give to `successResponses`. */
export function describeResponses(successResponses: Responses): Responses {
  return {
    ...successResponses,
    '4XX': describeJson(ErrorResponseSchema, 'The request was refused.'),
    '5XX': describeJson(ErrorResponseSchema, 'The server or one of its dependencies failed.'),
  };
}

export function describeNoContent(description: string): Responses {
  return describeResponses({ 204: { description } });
}
