import { MAX_PHOTO_BYTES } from '@moonline/domain';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError, type ErrorCode } from './apiError.ts';

const MAX_JSON_BYTES = 128 * 1024;
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function createBodyLimit(maxSize: number, errorCode: ErrorCode): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError: () => {
      throw new ApiError(errorCode, `the request body exceeds the limit of ${maxSize} bytes`);
    },
  });
}

const limitJsonBody = createBodyLimit(MAX_JSON_BYTES, 'body_too_large');
const limitPhotoBody = createBodyLimit(
  MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
  'photo_too_large',
);

export const limitBodySize: MiddlewareHandler = (context, next) => {
  // `bodyLimit` builds a web stream for each request, which a small declared length makes needless.
  const isChunked = context.req.header('Transfer-Encoding') !== undefined;
  if (!isChunked && Number(context.req.header('Content-Length') ?? 0) <= MAX_JSON_BYTES) {
    return next();
  }
  return (context.req.path === '/media' ? limitPhotoBody : limitJsonBody)(context, next);
};
