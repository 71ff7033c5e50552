import { describeBinary, describeJson, describeResponses } from '../http/openApi.ts';
import { createRouter, sendJson } from '../http/router.ts';
import { IdParamsSchema } from '../http/schemas.ts';
import { receivePhoto } from './receivePhoto.ts';
import { UploadedPhotoSchema } from './schemas.ts';
import { getPhoto, uploadPhoto } from './service.ts';

export const mediaRoutes = createRouter();

// With a zod schema, the router would read the whole form into memory. `receivePhoto` validates it.
const uploadPhotoRequest = mediaRoutes.openAPIRegistry.registerComponent(
  'schemas',
  'UploadPhotoRequest',
  {
    type: 'object',
    properties: { photo: { type: 'string', format: 'binary' } },
    required: ['photo'],
  },
);

mediaRoutes.openapi(
  {
    operationId: 'uploadPhoto',
    method: 'post',
    path: '/media',
    request: {
      body: {
        required: true,
        content: { 'multipart/form-data': { schema: uploadPhotoRequest.ref } },
      },
    },
    responses: describeResponses({
      201: describeJson(UploadedPhotoSchema, 'An upload that one log can attach within a day.'),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const photoUrl = await receivePhoto(context.env.incoming, dependencies.photoStore, (photo) =>
      uploadPhoto(dependencies, viewer.id, photo),
    );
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
