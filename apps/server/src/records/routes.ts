import { describeJson, describeResponses } from '../http/openApi.ts';
import { createRouter, sendJson } from '../http/router.ts';
import { PageQuerySchema } from '../http/schemas.ts';
import { listCalendarDays, listObservedLogs, listOwnLogs, listSavedLogs } from './repository.ts';
import {
  CalendarQuerySchema,
  CalendarSchema,
  LogPageSchema,
  OwnLogQuerySchema,
} from './schemas.ts';

export const recordRoutes = createRouter();

recordRoutes.openapi(
  {
    operationId: 'listOwnLogs',
    method: 'get',
    path: '/records/mine',
    request: { query: OwnLogQuerySchema },
    responses: describeResponses({ 200: describeJson(LogPageSchema, 'Latest written first.') }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const page = await listOwnLogs(dependencies.db, viewer.id, context.req.valid('query'));
    return sendJson(context, LogPageSchema, page);
  },
);

recordRoutes.openapi(
  {
    operationId: 'listSavedLogs',
    method: 'get',
    path: '/records/saved',
    request: { query: PageQuerySchema },
    responses: describeResponses({ 200: describeJson(LogPageSchema, 'Latest saved first.') }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const page = await listSavedLogs(dependencies.db, viewer.id, context.req.valid('query'));
    return sendJson(context, LogPageSchema, page);
  },
);

recordRoutes.openapi(
  {
    operationId: 'listObservedLogs',
    method: 'get',
    path: '/records/observed',
    request: { query: PageQuerySchema },
    responses: describeResponses({ 200: describeJson(LogPageSchema, 'Latest observed first.') }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const page = await listObservedLogs(dependencies.db, viewer.id, context.req.valid('query'));
    return sendJson(context, LogPageSchema, page);
  },
);

recordRoutes.openapi(
  {
    operationId: 'getCalendar',
    method: 'get',
    path: '/records/calendar',
    request: { query: CalendarQuerySchema },
    responses: describeResponses({
      200: describeJson(CalendarSchema, 'The local dates on which the viewer wrote, in order.'),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const { month } = context.req.valid('query');
    const days = await listCalendarDays(dependencies.db, viewer.id, month);
    return sendJson(context, CalendarSchema, { days });
  },
);
