import { z } from '@hono/zod-openapi';

export const UploadPhotoRequestSchema = z
  .object({ photo: z.file().openapi({ type: 'string', format: 'binary' }) })
  .openapi('UploadPhotoRequest');

export const UploadedPhotoSchema = z.object({ photoUrl: z.string() }).openapi('UploadedPhoto');
