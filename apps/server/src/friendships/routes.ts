import {
  describeJson,
  describeJsonBody,
  describeNoContent,
  describeResponses,
} from '../http/openApi.ts';
import { createRouter, sendJson } from '../http/router.ts';
import { IdParamsSchema } from '../http/schemas.ts';
import { listFriendships } from './repository.ts';
import {
  CreateFriendshipRequestSchema,
  FriendshipPageSchema,
  FriendshipQuerySchema,
  FriendshipSchema,
} from './schemas.ts';
import {
  acceptFriendship,
  createFriendship,
  declineFriendship,
  deleteFriendship,
} from './service.ts';

export const friendshipRoutes = createRouter();

friendshipRoutes.openapi(
  {
    operationId: 'listFriendships',
    method: 'get',
    path: '/friendships',
    request: { query: FriendshipQuerySchema },
    responses: describeResponses({
      200: describeJson(FriendshipPageSchema, 'Friends and pending requests, newest first.'),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const page = await listFriendships(dependencies.db, viewer.id, context.req.valid('query'));
    return sendJson(context, FriendshipPageSchema, page);
  },
);

friendshipRoutes.openapi(
  {
    operationId: 'createFriendship',
    method: 'post',
    path: '/friendships',
    request: { body: describeJsonBody(CreateFriendshipRequestSchema) },
    responses: describeResponses({
      200: describeJson(FriendshipSchema, 'The existing one; an incoming request is accepted.'),
      201: describeJson(FriendshipSchema, 'The new request.'),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const { code } = context.req.valid('json');
    const { friendship, isCreated } = await createFriendship(dependencies, viewer, code);
    return sendJson(context, FriendshipSchema, friendship, isCreated ? 201 : 200);
  },
);

friendshipRoutes.openapi(
  {
    operationId: 'acceptFriendship',
    method: 'post',
    path: '/friendships/{id}/accept',
    request: { params: IdParamsSchema },
    responses: describeNoContent('The two travelers are friends.'),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await acceptFriendship(dependencies.db, viewer, context.req.valid('param').id);
    return context.body(null, 204);
  },
);

friendshipRoutes.openapi(
  {
    operationId: 'declineFriendship',
    method: 'post',
    path: '/friendships/{id}/decline',
    request: { params: IdParamsSchema },
    responses: describeNoContent('The request is declined.'),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await declineFriendship(dependencies.db, viewer.id, context.req.valid('param').id);
    return context.body(null, 204);
  },
);

friendshipRoutes.openapi(
  {
    operationId: 'deleteFriendship',
    method: 'delete',
    path: '/friendships/{id}',
    request: { params: IdParamsSchema },
    responses: describeNoContent('The request is cancelled, or the friend is removed.'),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await deleteFriendship(dependencies.db, viewer.id, context.req.valid('param').id);
    return context.body(null, 204);
  },
);
