import {
  describeJson,
  describeJsonBody,
  describeNoContent,
  describeResponses,
} from '../http/openApi.ts';
import { createRouter, sendJson } from '../http/router.ts';
import { IdParamsSchema } from '../http/schemas.ts';
import { createLog } from './createLog.ts';
import {
  CreateLogRequestSchema,
  LogOrVeiledLogSchema,
  LogSchema,
  UpdateLogRequestSchema,
} from './schemas.ts';
import { deleteLog, getLog, observeLog } from './service.ts';
import { updateLog } from './updateLog.ts';

export const logRoutes = createRouter();

logRoutes.openapi(
  {
    operationId: 'createLog',
    method: 'post',
    path: '/logs',
    request: { body: describeJsonBody(CreateLogRequestSchema) },
    responses: describeResponses({
      200: describeJson(LogSchema, 'The log that an earlier request with this id created.'),
      201: describeJson(LogSchema, 'The new log.'),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const { log, isCreated } = await createLog(dependencies, viewer, context.req.valid('json'));
    return sendJson(context, LogSchema, log, isCreated ? 201 : 200);
  },
);

logRoutes.openapi(
  {
    operationId: 'getLog',
    method: 'get',
    path: '/logs/{id}',
    request: { params: IdParamsSchema },
    responses: describeResponses({
      200: describeJson(LogOrVeiledLogSchema, 'The log. Reading never observes it.'),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const log = await getLog(dependencies.db, viewer.id, context.req.valid('param').id);
    return sendJson(context, LogOrVeiledLogSchema, log);
  },
);

logRoutes.openapi(
  {
    operationId: 'updateLog',
    method: 'patch',
    path: '/logs/{id}',
    request: { params: IdParamsSchema, body: describeJsonBody(UpdateLogRequestSchema) },
    responses: describeResponses({ 200: describeJson(LogSchema, 'The updated log.') }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    const log = await updateLog(dependencies, viewer, id, context.req.valid('json'));
    return sendJson(context, LogSchema, log);
  },
);

logRoutes.openapi(
  {
    operationId: 'deleteLog',
    method: 'delete',
    path: '/logs/{id}',
    request: { params: IdParamsSchema },
    responses: describeNoContent("The log's text, link, region and photo are erased."),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await deleteLog(dependencies, viewer.id, context.req.valid('param').id);
    return context.body(null, 204);
  },
);

logRoutes.openapi(
  {
    operationId: 'observeLog',
    method: 'post',
    path: '/logs/{id}/observe',
    request: { params: IdParamsSchema },
    responses: describeResponses({
      200: describeJson(LogSchema, 'The opened log, whoever its first observer is.'),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const log = await observeLog(dependencies, viewer, context.req.valid('param').id);
    return sendJson(context, LogSchema, log);
  },
);
