import { Hono, type MiddlewareHandler } from 'hono';

import type { Dependencies } from './dependencies.ts';
import { ApiError } from './http/apiError.ts';
import { limitBodySize } from './http/bodyLimit.ts';
import { sendError } from './http/errorHandler.ts';
import { traceRequest } from './http/requestTracing.ts';
import type { AppEnv } from './http/router.ts';
import { apiRoutes, openApiDocument } from './routes.ts';

/** `middleware` runs before everything else. */
export function createApp(
  dependencies: Dependencies,
  middleware: MiddlewareHandler[] = [],
): Hono<AppEnv> {
  const initializeContext: MiddlewareHandler<AppEnv> = (context, next) => {
    context.set('dependencies', dependencies);
    // A default that a handler can override. `context.header` would build a slow Headers object.
    context.env.outgoing.setHeader('Cache-Control', 'no-store');
    return next();
  };

  const app = new Hono<AppEnv>();
  app.use(...middleware, initializeContext);
  if (dependencies.logger.isLevelEnabled('debug')) {
    app.use(traceRequest);
  }
  app.use(limitBodySize);
  app.get('/openapi.json', (context) => context.json(openApiDocument));
  app.route('/', apiRoutes);
  app.notFound((context) =>
    sendError(new ApiError('not_found', 'no route matches the method and path'), context),
  );
  app.onError(sendError);
  return app;
}
