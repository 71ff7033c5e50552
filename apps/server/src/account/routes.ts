import {
  describeJson,
  describeJsonBody,
  describeNoContent,
  describeResponses,
} from '../http/openApi.ts';
import { createRouter, sendJson } from '../http/router.ts';
import { AccountSchema, RecoveryCodeSchema, UpdateAccountRequestSchema } from './schemas.ts';
import { deleteAccount, getAccount, replaceRecoveryCode, updateAccount } from './service.ts';

export const accountRoutes = createRouter();

accountRoutes.openapi(
  {
    operationId: 'getAccount',
    method: 'get',
    path: '/account',
    responses: describeResponses({ 200: describeJson(AccountSchema, "The viewer's account.") }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    return sendJson(context, AccountSchema, await getAccount(dependencies.db, viewer.id));
  },
);

accountRoutes.openapi(
  {
    operationId: 'updateAccount',
    method: 'patch',
    path: '/account',
    request: { body: describeJsonBody(UpdateAccountRequestSchema) },
    responses: describeResponses({ 200: describeJson(AccountSchema, 'The updated account.') }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const account = await updateAccount(dependencies.db, viewer.id, context.req.valid('json'));
    return sendJson(context, AccountSchema, account);
  },
);

accountRoutes.openapi(
  {
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/account',
    responses: describeNoContent('The account and everything that it wrote are erased.'),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    await deleteAccount(dependencies, viewer.id);
    return context.body(null, 204);
  },
);

accountRoutes.openapi(
  {
    operationId: 'replaceRecoveryCode',
    method: 'post',
    path: '/account/recovery-code',
    responses: describeResponses({
      200: describeJson(RecoveryCodeSchema, 'The new code. Every other session is revoked.'),
    }),
  },
  async (context) => {
    const { dependencies, viewer } = context.var;
    const recoveryCode = await replaceRecoveryCode(dependencies, viewer);
    return sendJson(context, RecoveryCodeSchema, { recoveryCode });
  },
);
