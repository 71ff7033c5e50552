import { describeJson, describeResponses } from '../http/openApi.ts';
import { createRouter, sendJson } from '../http/router.ts';
import { PageQuerySchema } from '../http/schemas.ts';
import { FeedPageSchema, OldestVeiledLogSchema } from './schemas.ts';
import { getOldestVeiledLog, listFeedLogs } from './service.ts';

export const feedRoutes = createRouter();

feedRoutes.openapi(
  {
    operationId: 'listFeedLogs',
    method: 'get',
    path: '/feed',
    request: { query: PageQuerySchema },
    responses: describeResponses({
      200: describeJson(FeedPageSchema, "Public logs of this moon phase, and friends' logs."),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const page = await listFeedLogs(dependencies.db, viewer.id, context.req.valid('query'));
    return sendJson(context, FeedPageSchema, page);
  },
);

feedRoutes.openapi(
  {
    operationId: 'getOldestVeiledLog',
    method: 'get',
    path: '/feed/oldest-veiled',
    responses: describeResponses({
      200: describeJson(OldestVeiledLogSchema, "This phase's earliest published veiled log."),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const log = await getOldestVeiledLog(dependencies.db, viewer.id);
    return sendJson(context, OldestVeiledLogSchema, { log });
  },
);
