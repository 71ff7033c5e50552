import { MAX_PHOTO_BYTES } from '@moonline/domain';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError, type ErrorCode } from './apiError.ts';

interface BodyLimit {
  maxSize: number;
  errorCode: ErrorCode;
}

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const JSON_LIMIT: BodyLimit = { maxSize: 128 * 1024, errorCode: 'body_too_large' };
export const UPLOAD_LIMIT: BodyLimit = {
  maxSize: MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
  errorCode: 'photo_too_large',
};

export function refuseBody({ maxSize, errorCode }: BodyLimit): never {
  throw new ApiError(errorCode, `the request body exceeds the limit of ${maxSize} bytes`);
}

const limitChunkedJson = bodyLimit({
  maxSize: JSON_LIMIT.maxSize,
  onError(context) {
    context.header('Connection', 'close');
    return refuseBody(JSON_LIMIT);
  },
});

/** Leaves a chunked upload to `receivePhoto`, which counts its bytes without holding them. */
export const limitBodySize: MiddlewareHandler = (context, next) => {
  const isUpload = context.req.path === '/media';
  const limit = isUpload ? UPLOAD_LIMIT : JSON_LIMIT;
  // `bodyLimit` opens a web stream, which is slow and keeps a refused body from being drained.
  if (Number(context.req.header('Content-Length') ?? 0) > limit.maxSize) {
    refuseBody(limit);
  }
  const isChunked = context.req.header('Transfer-Encoding') !== undefined;
  return isChunked && !isUpload ? limitChunkedJson(context, next) : next();
};
