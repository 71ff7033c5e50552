import { getClientAddress } from '../http/clientAddress.ts';
import { describeJson, describeJsonBody, describeResponses } from '../http/openApi.ts';
import { createRouter, sendJson } from '../http/router.ts';
import {
  BeginAccountRequestSchema,
  NewAccountSessionSchema,
  RecoverAccountRequestSchema,
  SessionSchema,
} from './schemas.ts';
import { beginAccount, recoverAccount } from './service.ts';

export const authRoutes = createRouter();

authRoutes.openapi(
  {
    operationId: 'beginAccount',
    method: 'post',
    path: '/auth/begin',
    security: [],
    request: { body: describeJsonBody(BeginAccountRequestSchema) },
    responses: describeResponses({
      201: describeJson(NewAccountSessionSchema, 'A new account. Its recovery code is sent once.'),
    }),
  },
  async (context) => {
    const { dependencies } = context.var;
    const { language } = context.req.valid('json');
    const session = await beginAccount(dependencies, getClientAddress(context), language);
    return sendJson(context, NewAccountSessionSchema, session, 201);
  },
);

authRoutes.openapi(
  {
    operationId: 'recoverAccount',
    method: 'post',
    path: '/auth/recover',
    security: [],
    request: { body: describeJsonBody(RecoverAccountRequestSchema) },
    responses: describeResponses({ 200: describeJson(SessionSchema, 'A new session.') }),
  },
  async (context) => {
    const { dependencies } = context.var;
    const { recoveryCode } = context.req.valid('json');
    const session = await recoverAccount(dependencies, getClientAddress(context), recoveryCode);
    return sendJson(context, SessionSchema, session);
  },
);
