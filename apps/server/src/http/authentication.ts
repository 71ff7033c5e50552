import type { MiddlewareHandler } from 'hono';

import { authenticateToken } from '../auth/service.ts';
import { ApiError } from './apiError.ts';
import type { AppEnv } from './router.ts';

const BEARER_TOKEN = /^Bearer +(\S+)$/i;

export const authenticateRequest: MiddlewareHandler<AppEnv> = async (context, next) => {
  const token = BEARER_TOKEN.exec(context.env.incoming.headers.authorization ?? '')?.[1];
  const viewer = await authenticateToken(context.get('dependencies').db, token);
  if (!viewer) {
    throw new ApiError('unauthorized', 'the Authorization header has no valid bearer token');
  }
  context.set('viewer', viewer);
  await next();
};
