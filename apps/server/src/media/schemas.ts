import { z } from '@hono/zod-openapi';

export const UploadedPhotoSchema = z.object({ photoUrl: z.string() }).openapi('UploadedPhoto');
