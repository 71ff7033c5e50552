import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';

import type { AppEnv } from './router.ts';

/** Records the route's pattern, because the URL can contain search text and traveler codes. */
export const traceRequest: MiddlewareHandler<AppEnv> = async (context, next) => {
  const startTime = performance.now();
  await next();
  context.get('dependencies').logger.debug(
    {
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
    },
    'Request completed',
  );
};
