import { describeJson, describeNoContent, describeResponses } from '../http/openApi.ts';
import { createRouter, sendJson } from '../http/router.ts';
import { PageQuerySchema } from '../http/schemas.ts';
import { listNotifications, markNotificationsRead } from './repository.ts';
import { NotificationPageSchema } from './schemas.ts';

export const notificationRoutes = createRouter();

notificationRoutes.openapi(
  {
    operationId: 'listNotifications',
    method: 'get',
    path: '/notifications',
    request: { query: PageQuerySchema },
    responses: describeResponses({ 200: describeJson(NotificationPageSchema, 'Newest first.') }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const page = await listNotifications(dependencies.db, viewer.id, context.req.valid('query'));
    return sendJson(context, NotificationPageSchema, page);
  },
);

notificationRoutes.openapi(
  {
    operationId: 'markNotificationsRead',
    method: 'post',
    path: '/notifications/read',
    responses: describeNoContent("All of the viewer's notifications are read."),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await markNotificationsRead(dependencies.db, viewer.id);
    return context.body(null, 204);
  },
);
