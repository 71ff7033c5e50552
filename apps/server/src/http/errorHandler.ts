import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';

import { FOREIGN_KEY_VIOLATION, getSqlState, isDatabaseUnavailable } from '../db/errors.ts';
import { ApiError, ERROR_STATUSES } from './apiError.ts';
import type { AppEnv } from './router.ts';
import { ErrorResponseSchema } from './schemas.ts';

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HTTPException && error.status === 400) {
    return new ApiError('invalid_request', 'the request body is not valid for its Content-Type');
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError('unsupported_media_type', 'this route does not accept the Content-Type');
  }
  if (getSqlState(error) === FOREIGN_KEY_VIOLATION) {
    return new ApiError('not_found', 'a referenced resource was deleted during the request');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'the database is unavailable');
  }
  return new ApiError('internal_error', 'an unexpected error occurred');
}

export function sendError(error: Error, context: Context<AppEnv>): Response {
  const { code, message, retryAfterSeconds } = convertToApiError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) {
    const request = { method: context.req.method, route: routePath(context, -1), status };
    context.var.dependencies.logger.error({ ...request, error }, 'Request failed');
  }
  if (retryAfterSeconds !== undefined) {
    context.header('Retry-After', String(retryAfterSeconds));
  }
  return context.json(ErrorResponseSchema.parse({ error: { code, message } }), status);
}
