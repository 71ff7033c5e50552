import type { FileHandle } from 'node:fs/promises';

import {
  getMultipartBoundary,
  isMultipartRequest,
  parseMultipart,
} from '@remix-run/multipart-parser';
import pLimit from 'p-limit';

import { ApiError } from '../http/apiError.ts';
import type { PhotoStore } from './photoStore.ts';

// Also leaves half of Node's thread pool to other requests.
const limitConcurrency = pLimit(2);

/** Reports a lost connection as the client's error, so that it is not taken for the store's. */
async function* readChunks(request: Request): AsyncGenerator<Uint8Array> {
  try {
    yield* request.body ?? [];
  } catch {
    throw new ApiError('invalid_request', 'the request body is incomplete');
  }
}

async function readFromStart(file: FileHandle): Promise<Buffer> {
  const { size } = await file.stat();
  const { buffer } = await file.read({ buffer: Buffer.alloc(size), position: 0 });
  return buffer;
}

function listPhotoFiles(body: Buffer, contentType: string): Buffer[] {
  try {
    const boundary = getMultipartBoundary(contentType) ?? '';
    // `limitBodySize` has already limited the size.
    return [...parseMultipart(body, { boundary, maxFileSize: Infinity })]
      .filter((part) => part.name === 'photo' && part.isFile)
      .map((part) => Buffer.from(part.arrayBuffer));
  } catch {
    throw new ApiError('invalid_request', 'the request body is not valid multipart/form-data');
  }
}

function extractPhoto(body: Buffer, contentType: string): Buffer {
  const [photo, ...otherPhotos] = listPhotoFiles(body, contentType);
  if (!photo || otherPhotos.length > 0) {
    throw new ApiError('invalid_request', 'form.photo: expected exactly one file');
  }
  return photo;
}

/**
 * Passes the form's `photo` file to `processPhoto`. Decoding a photo takes many times its size in
 * memory, so uploads are queued. Each body is written to disk before it joins the queue, so that a
 * slow client delays nobody and a long queue holds no memory.
 */
export async function receivePhoto<Result>(
  request: Request,
  photoStore: PhotoStore,
  processPhoto: (photo: Buffer) => Promise<Result>,
): Promise<Result> {
  if (!isMultipartRequest(request)) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
  }
  const contentType = request.headers.get('Content-Type') ?? '';
  const bodyFile = await photoStore.writeTemporaryFile(readChunks(request));
  try {
    return await limitConcurrency(async () =>
      processPhoto(extractPhoto(await readFromStart(bodyFile), contentType)),
    );
  } finally {
    await bodyFile.close();
  }
}
