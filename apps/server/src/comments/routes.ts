import {
  describeJson,
  describeJsonBody,
  describeNoContent,
  describeResponses,
} from '../http/openApi.ts';
import { createRouter, sendJson } from '../http/router.ts';
import { IdParamsSchema, PageQuerySchema } from '../http/schemas.ts';
import { CommentPageSchema, CommentSchema, CreateCommentRequestSchema } from './schemas.ts';
import { createComment, deleteComment, listComments } from './service.ts';

export const commentRoutes = createRouter();

commentRoutes.openapi(
  {
    operationId: 'listComments',
    method: 'get',
    path: '/logs/{id}/comments',
    request: { params: IdParamsSchema, query: PageQuerySchema },
    responses: describeResponses({ 200: describeJson(CommentPageSchema, 'Oldest first.') }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    const page = await listComments(dependencies.db, viewer.id, id, context.req.valid('query'));
    return sendJson(context, CommentPageSchema, page);
  },
);

commentRoutes.openapi(
  {
    operationId: 'createComment',
    method: 'post',
    path: '/logs/{id}/comments',
    request: { params: IdParamsSchema, body: describeJsonBody(CreateCommentRequestSchema) },
    responses: describeResponses({
      200: describeJson(CommentSchema, 'The comment that an earlier request with this id created.'),
      201: describeJson(CommentSchema, 'The new comment.'),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    const { comment, isCreated } = await createComment(dependencies, viewer, id, request);
    return sendJson(context, CommentSchema, comment, isCreated ? 201 : 200);
  },
);

commentRoutes.openapi(
  {
    operationId: 'deleteComment',
    method: 'delete',
    path: '/comments/{id}',
    request: { params: IdParamsSchema },
    responses: describeNoContent("The comment's text is erased."),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await deleteComment(dependencies.db, viewer.id, context.req.valid('param').id);
    return context.body(null, 204);
  },
);
