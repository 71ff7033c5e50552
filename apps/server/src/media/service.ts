import type { Database } from '../db/database.ts';
import type { Dependencies, StorageDependencies } from '../dependencies.ts';
import { ApiError, requireFound } from '../http/apiError.ts';
import { encodePhoto } from './encodePhoto.ts';
import { parsePhotoId, PHOTO_URL_PREFIX } from './photoUrl.ts';
import { deletePhoto, findReadablePhoto, insertPhoto, updateLogPhoto } from './repository.ts';

/** Removes each file, then its row. After a failure the row remains, for the clean-up job. */
export async function removePhotos(
  { db, photoStore, logger }: StorageDependencies,
  photoIds: string[],
): Promise<void> {
  for (const photoId of photoIds) {
    try {
      await photoStore.removePhoto(photoId);
      await deletePhoto(db, photoId);
    } catch (error) {
      logger.error({ error, photoId }, 'Photo removal failed and will be retried');
    }
  }
}

/** Stores `input` as an unattached photo and returns its URL. */
export async function storePhoto(
  dependencies: StorageDependencies,
  ownerId: string,
  input: Uint8Array,
): Promise<string> {
  const { bytes, aspectRatio } = await encodePhoto(input);
  // The row comes first, so that a crash cannot leave a file that the clean-up job does not know.
  const photoId = await insertPhoto(dependencies.db, ownerId, aspectRatio);
  try {
    await dependencies.photoStore.writePhoto(photoId, bytes);
  } catch (error) {
    await removePhotos(dependencies, [photoId]);
    throw error;
  }
  return PHOTO_URL_PREFIX + photoId;
}

export async function uploadPhoto(
  dependencies: Dependencies,
  viewerId: string,
  input: Uint8Array,
): Promise<string> {
  await dependencies.rateLimiter.consume('uploadPhoto', viewerId);
  return storePhoto(dependencies, viewerId, input);
}

export async function attachPhoto(
  db: Database,
  viewerId: string,
  logId: string,
  photoUrl: string,
): Promise<void> {
  const photoId = parsePhotoId(photoUrl);
  if (!photoId || !(await updateLogPhoto(db, viewerId, logId, photoId))) {
    throw new ApiError('photo_not_found', 'photoUrl is not an unattached upload of the viewer');
  }
}

export async function getPhoto(
  { db, photoStore }: Dependencies,
  viewerId: string,
  photoId: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const photo = requireFound(await findReadablePhoto(db, viewerId, photoId), 'photo');
  return requireFound(await photoStore.readPhoto(photo.id), 'photo');
}
