import { pingDatabase } from '../db/database.ts';
import { describeNoContent } from '../http/openApi.ts';
import { createRouter } from '../http/router.ts';

export const healthRoutes = createRouter();

healthRoutes.openapi(
  {
    operationId: 'checkHealth',
    method: 'get',
    path: '/health',
    security: [],
    responses: describeNoContent('The server can reach its database. HEAD works too.'),
  },
  async (context) => {
    await pingDatabase(context.var.dependencies.db);
    return context.body(null, 204);
  },
);
