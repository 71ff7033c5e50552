import { randomUUID } from 'node:crypto';
import { type FileHandle, mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { ApiError } from '../http/apiError.ts';

export interface PhotoStore {
  getPath(photoId: string): string;
  /** Atomic and durable: the photo's path holds the complete file or nothing. */
  writePhoto(photoId: string, bytes: Uint8Array): Promise<void>;
  /** Returns undefined if the file does not exist. */
  readPhoto(photoId: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** Also removes the remains of an interrupted write. A missing file is not an error. */
  removePhoto(photoId: string): Promise<void>;
  /** Returns a file without a name, which is freed when it is closed or the process ends. */
  writeTemporaryFile(chunks: AsyncIterable<Uint8Array>): Promise<FileHandle>;
}

function createUnavailableError(cause: unknown): ApiError {
  return new ApiError('media_unavailable', 'the photo store is unavailable', { cause });
}

/** Makes a rename in `directory` survive a power failure. */
async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot sync a directory.
  if (process.platform !== 'win32') {
    const handle = await open(directory);
    await handle.sync().finally(() => handle.close());
  }
}

async function writeUnlinkedFile(
  path: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<FileHandle> {
  const file = await open(path, 'wx+', 0o600);
  try {
    await rm(path);
    await writeFile(file, chunks);
    return file;
  } catch (error) {
    await file.close();
    throw error;
  }
}

export async function openPhotoStore(directory: string): Promise<PhotoStore> {
  await mkdir(directory, { recursive: true });
  const getPath = (photoId: string): string => join(directory, `${photoId}.jpg`);
  const getTemporaryPath = (photoId: string): string => join(directory, `${photoId}.tmp`);

  return {
    getPath,
    async writePhoto(photoId, bytes) {
      try {
        await writeFile(getTemporaryPath(photoId), bytes, { flush: true, mode: 0o640 });
        await rename(getTemporaryPath(photoId), getPath(photoId));
        await syncDirectory(directory);
      } catch (error) {
        throw createUnavailableError(error);
      }
    },
    readPhoto(photoId) {
      return readFile(getPath(photoId)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') {
          throw createUnavailableError(error);
        }
        return undefined;
      });
    },
    async removePhoto(photoId) {
      await rm(getTemporaryPath(photoId), { force: true });
      await rm(getPath(photoId), { force: true });
    },
    writeTemporaryFile(chunks) {
      return writeUnlinkedFile(getTemporaryPath(randomUUID()), chunks).catch((error: unknown) => {
        throw error instanceof ApiError ? error : createUnavailableError(error);
      });
    },
  };
}
