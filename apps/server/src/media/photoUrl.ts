import { IdSchema } from '../http/schemas.ts';

export const PHOTO_URL_PREFIX = '/media/';

/** Returns the id in `/media/<id>`, or undefined for any other value. */
export function parsePhotoId(photoUrl: string): string | undefined {
  return photoUrl.startsWith(PHOTO_URL_PREFIX)
    ? IdSchema.safeParse(photoUrl.slice(PHOTO_URL_PREFIX.length)).data
    : undefined;
}
