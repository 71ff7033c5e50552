import type { MiddlewareHandler } from 'hono';

import type { Config } from '../src/config.ts';
import { runWithConnection } from '../src/db/connection.ts';
import { deleteAllRows } from './databases.ts';
import { seedDatabase } from './seed/seedDatabase.ts';

/**
 * Serves `POST /test/reset` and `POST /test/seed`. Each waits for the requests in progress and
 * delays later ones.
 */
export function createTestRoutes(config: Config): MiddlewareHandler {
  const actions: Record<string, () => Promise<unknown>> = {
    'POST /test/reset': () => runWithConnection(config.DATABASE_URL, deleteAllRows),
    'POST /test/seed': () => seedDatabase(config),
  };
  const pendingRequests = new Set<Promise<void>>();
  let lastAction: Promise<unknown> = Promise.resolve();

  return async (context, next) => {
    const runAction = actions[`${context.req.method} ${context.req.path}`];
    if (runAction) {
      lastAction = Promise.allSettled([lastAction, ...pendingRequests]).then(runAction);
      await lastAction;
      return context.body(null, 204);
    }
    const request = Promise.allSettled([lastAction]).then(() => next());
    pendingRequests.add(request);
    return request.finally(() => pendingRequests.delete(request));
  };
}
