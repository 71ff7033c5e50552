import { describeNoContent } from '../http/openApi.ts';
import { createRouter } from '../http/router.ts';
import { IdParamsSchema } from '../http/schemas.ts';
import { deleteLike } from './repository.ts';
import { likeLog } from './service.ts';

export const likeRoutes = createRouter();

likeRoutes.openapi(
  {
    operationId: 'likeLog',
    method: 'put',
    path: '/logs/{id}/like',
    request: { params: IdParamsSchema },
    responses: describeNoContent('The log is liked.'),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await likeLog(dependencies.db, viewer.id, context.req.valid('param').id);
    return context.body(null, 204);
  },
);

likeRoutes.openapi(
  {
    operationId: 'unlikeLog',
    method: 'delete',
    path: '/logs/{id}/like',
    request: { params: IdParamsSchema },
    responses: describeNoContent('The log is not liked. This needs no access to the log.'),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await deleteLike(dependencies.db, viewer.id, context.req.valid('param').id);
    return context.body(null, 204);
  },
);
