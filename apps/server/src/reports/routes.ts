import { describeJsonBody, describeNoContent } from '../http/openApi.ts';
import { createRouter } from '../http/router.ts';
import { CreateReportRequestSchema } from './schemas.ts';
import { createReport } from './service.ts';

export const reportRoutes = createRouter();

reportRoutes.openapi(
  {
    operationId: 'createReport',
    method: 'post',
    path: '/reports',
    request: { body: describeJsonBody(CreateReportRequestSchema) },
    responses: describeNoContent('The report is stored, and the viewer no longer sees its target.'),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await createReport(dependencies, viewer, context.req.valid('json'));
    return context.body(null, 204);
  },
);
