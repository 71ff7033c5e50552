import {
  describeJson,
  describeJsonBody,
  describeNoContent,
  describeResponses,
} from '../http/openApi.ts';
import { createRouter, sendJson } from '../http/router.ts';
import { dequeuePushMessages } from './repository.ts';
import { PushMessageListSchema, RegisterPushTokenRequestSchema } from './schemas.ts';

export const pushRoutes = createRouter();

pushRoutes.openapi(
  {
    operationId: 'registerPushToken',
    method: 'put',
    path: '/account/push-token',
    request: { body: describeJsonBody(RegisterPushTokenRequestSchema) },
    responses: describeNoContent("This session's device receives push messages."),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await dependencies.pushGateway.register(context.req.valid('json').pushToken, viewer);
    return context.body(null, 204);
  },
);

pushRoutes.openapi(
  {
    operationId: 'unregisterPushToken',
    method: 'delete',
    path: '/account/push-token',
    responses: describeNoContent("This session's device receives no push messages."),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await dependencies.pushGateway.unregister(viewer);
    return context.body(null, 204);
  },
);

pushRoutes.openapi(
  {
    operationId: 'dequeuePushMessages',
    method: 'post',
    path: '/push-messages/dequeue',
    responses: describeResponses({
      200: describeJson(PushMessageListSchema, "This session's messages, oldest first, each once."),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const items = await dequeuePushMessages(dependencies.db, viewer);
    return sendJson(context, PushMessageListSchema, { items });
  },
);
