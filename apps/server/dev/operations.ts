import openApiDocument from '../openapi.json' with { type: 'json' };

export interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

export interface Operation {
  operationId: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  parameters?: { name: string; in: string }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

/** Every operation in openapi.json. */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(
    ([method, operation]) => ({ ...operation, method: method.toUpperCase(), path }) as Operation,
  ),
);

export function getOperation(operationId: string): Operation {
  const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId);
  if (!operation) {
    throw new Error(`openapi.json has no operationId ${operationId}`);
  }
  return operation;
}
