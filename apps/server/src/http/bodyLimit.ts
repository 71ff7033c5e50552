import { MAX_PHOTO_BYTES } from '@moonline/domain';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from './apiError.ts';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const JSON_LIMIT = { maxSize: 128 * 1024, errorCode: 'body_too_large' } as const;
const PHOTO_LIMIT = {
  maxSize: MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
  errorCode: 'photo_too_large',
} as const;

export const limitBodySize: MiddlewareHandler = (context, next) => {
  const { maxSize, errorCode } = context.req.path === '/media' ? PHOTO_LIMIT : JSON_LIMIT;
  function refuseBody(): never {
    throw new ApiError(errorCode, `the request body exceeds the limit of ${maxSize} bytes`);
  }

  // `bodyLimit` opens a web stream, which is slow and keeps a refused body from being drained.
  if (context.req.header('Transfer-Encoding') === undefined) {
    return Number(context.req.header('Content-Length') ?? 0) > maxSize ? refuseBody() : next();
  }
  return bodyLimit({
    maxSize,
    onError() {
      context.header('Connection', 'close');
      return refuseBody();
    },
  })(context, next);
};
