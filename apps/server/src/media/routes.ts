import { describeBinary, describeJson, describeResponses } from '../http/openApi.ts';
import { createRouter, sendJson } from '../http/router.ts';
import { IdParamsSchema } from '../http/schemas.ts';
import { UploadedPhotoSchema, UploadPhotoRequestSchema } from './schemas.ts';
import { getPhoto, uploadPhoto } from './service.ts';
import { queueUpload } from './uploadQueue.ts';

export const mediaRoutes = createRouter();

mediaRoutes.openapi(
  {
    operationId: 'uploadPhoto',
    method: 'post',
    path: '/media',
    middleware: queueUpload,
    request: {
      body: {
        required: true,
        content: { 'multipart/form-data': { schema: UploadPhotoRequestSchema } },
      },
    },
    responses: describeResponses({
      201: describeJson(UploadedPhotoSchema, 'An upload that one log can attach within a day.'),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const bytes = Buffer.from(await context.req.valid('form').photo.arrayBuffer());
    const photoUrl = await uploadPhoto(dependencies, viewer.id, bytes);
    return sendJson(context, UploadedPhotoSchema, { photoUrl }, 201);
  },
);

mediaRoutes.openapi(
  {
    operationId: 'getPhoto',
    method: 'get',
    path: '/media/{id}',
    request: { params: IdParamsSchema },
    responses: describeResponses({
      200: describeBinary('image/jpeg', "The photo, under its log's access rule."),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const bytes = await getPhoto(dependencies, viewer.id, context.req.valid('param').id);
    return context.body(bytes, 200, { 'Content-Type': 'image/jpeg', 'Cache-Control': 'private' });
  },
);
