import type { IncomingMessage } from 'node:http';

import {
  getMultipartBoundary,
  type MultipartPart,
  parseMultipart,
} from '@remix-run/multipart-parser';

import { ApiError } from '../http/apiError.ts';
import { refuseBody, UPLOAD_LIMIT } from '../http/bodyLimit.ts';
import type { PhotoStore } from './photoStore.ts';
import { queueUpload } from './uploadQueue.ts';

/** Reports a lost connection as the client's error, so that it is not taken for the store's. */
async function* readChunks(request: IncomingMessage): AsyncGenerator<Uint8Array> {
  try {
    // Destroying the request would also close the connection before the error response.
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    throw new ApiError('invalid_request', 'the request body is incomplete');
  }
}

async function* limitSize(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > UPLOAD_LIMIT.maxSize) {
      refuseBody(UPLOAD_LIMIT);
    }
    yield chunk;
  }
}

function listPhotoParts(body: Buffer, contentType: string): MultipartPart[] {
  try {
    const boundary = getMultipartBoundary(contentType) ?? '';
    return [...parseMultipart(body, { boundary, maxFileSize: UPLOAD_LIMIT.maxSize })].filter(
      (part) => part.name === 'photo' && part.isFile,
    );
  } catch {
    throw new ApiError('invalid_request', 'the request body is not valid multipart/form-data');
  }
}

function extractPhoto(body: Buffer, contentType: string): Uint8Array {
  const [photo, ...otherPhotos] = listPhotoParts(body, contentType);
  if (!photo || otherPhotos.length > 0) {
    throw new ApiError('invalid_request', 'form.photo: expected exactly one file');
  }
  // The parser was given one buffer, so a part is one view of it. `photo.bytes` would copy it.
  return photo.content[0] ?? new Uint8Array();
}

/**
 * Passes the form's `photo` file to `processPhoto`. The body is written to disk before it joins
 * the queue, so that a slow client delays nobody and a long queue holds no memory.
 */
export async function receivePhoto<Result>(
  request: IncomingMessage,
  photoStore: PhotoStore,
  processPhoto: (photo: Uint8Array) => Promise<Result>,
): Promise<Result> {
  const contentType = request.headers['content-type'] ?? '';
  if (!contentType.toLowerCase().startsWith('multipart/form-data')) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
  }
  const bodyFile = await photoStore.writeTemporaryFile(limitSize(readChunks(request)));
  try {
    return await queueUpload(bodyFile, (body) => processPhoto(extractPhoto(body, contentType)));
  } finally {
    await bodyFile.close();
  }
}
