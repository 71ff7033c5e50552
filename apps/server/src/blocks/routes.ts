import {
  describeJson,
  describeJsonBody,
  describeNoContent,
  describeResponses,
} from '../http/openApi.ts';
import { createRouter, sendJson } from '../http/router.ts';
import { PageQuerySchema } from '../http/schemas.ts';
import { listBlocks } from './repository.ts';
import { BlockPageSchema, BlockParamsSchema, CreateBlockRequestSchema } from './schemas.ts';
import { createBlock, deleteBlock } from './service.ts';

export const blockRoutes = createRouter();

blockRoutes.openapi(
  {
    operationId: 'listBlocks',
    method: 'get',
    path: '/blocks',
    request: { query: PageQuerySchema },
    responses: describeResponses({ 200: describeJson(BlockPageSchema, 'Newest first.') }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const page = await listBlocks(dependencies.db, viewer.id, context.req.valid('query'));
    return sendJson(context, BlockPageSchema, page);
  },
);

blockRoutes.openapi(
  {
    operationId: 'createBlock',
    method: 'post',
    path: '/blocks',
    request: { body: describeJsonBody(CreateBlockRequestSchema) },
    responses: describeNoContent('The traveler is blocked, and any friendship has ended.'),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await createBlock(dependencies, viewer, context.req.valid('json'));
    return context.body(null, 204);
  },
);

blockRoutes.openapi(
  {
    operationId: 'deleteBlock',
    method: 'delete',
    path: '/blocks/{code}',
    request: { params: BlockParamsSchema },
    responses: describeNoContent('The viewer does not block this code.'),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await deleteBlock(dependencies.db, viewer.id, context.req.valid('param').code);
    return context.body(null, 204);
  },
);
