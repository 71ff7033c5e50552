import { describeBinary, describeResponses } from '../http/openApi.ts';
import { createRouter } from '../http/router.ts';
import { exportAccount } from './service.ts';

export const exportRoutes = createRouter();

exportRoutes.openapi(
  {
    operationId: 'exportAccount',
    method: 'get',
    path: '/account/export',
    responses: describeResponses({
      200: describeBinary('application/zip', "A stream of the viewer's logs and photos."),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    return context.body(await exportAccount(dependencies, viewer.id), 200, {
      'Content-Type': 'application/zip',
      'Content-Disposition': `attachment; filename="moonline-${viewer.code}.zip"`,
    });
  },
);
