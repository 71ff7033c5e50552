import { describeNoContent } from '../http/openApi.ts';
import { createRouter } from '../http/router.ts';
import { IdParamsSchema } from '../http/schemas.ts';
import { deleteSave } from './repository.ts';
import { saveLog } from './service.ts';

export const saveRoutes = createRouter();

saveRoutes.openapi(
  {
    operationId: 'saveLog',
    method: 'put',
    path: '/logs/{id}/save',
    request: { params: IdParamsSchema },
    responses: describeNoContent('The log is saved.'),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await saveLog(dependencies.db, viewer.id, context.req.valid('param').id);
    return context.body(null, 204);
  },
);

saveRoutes.openapi(
  {
    operationId: 'unsaveLog',
    method: 'delete',
    path: '/logs/{id}/save',
    request: { params: IdParamsSchema },
    responses: describeNoContent('The log is not saved. This needs no access to the log.'),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await deleteSave(dependencies.db, viewer.id, context.req.valid('param').id);
    return context.body(null, 204);
  },
);
