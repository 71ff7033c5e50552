import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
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
  };
}
