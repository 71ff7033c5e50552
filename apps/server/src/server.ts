import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import closeWithGrace from 'close-with-grace';
import type { MiddlewareHandler } from 'hono';

import { createApp } from './app.ts';
import { startCleanupJob } from './cleanup/service.ts';
import type { Config } from './config.ts';
import { createDatabasePool } from './db/database.ts';
import type { Dependencies } from './dependencies.ts';
import { createRateLimiter } from './http/rateLimiter.ts';
import { createLogger } from './logger.ts';
import { openPhotoStore } from './media/photoStore.ts';
import { migrateDatabase } from './migrations.ts';
import { createTextModerator } from './moderation/textModerator.ts';
import { createQueuePushGateway } from './push/pushGateway.ts';
import { createSocketServer } from './realtime/socketServer.ts';

// Longer than the usual 60-second idle timeout of a proxy, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 20;
const SHUTDOWN_TIMEOUT_MS = 15_000;

export interface ServerOptions extends Partial<
  Pick<Dependencies, 'logger' | 'textModerator' | 'pushGateway'>
> {
  middleware?: MiddlewareHandler[];
}

export interface RunningServer {
  address: string;
  port: number;
  dependencies: Dependencies;
  /** Stops listening, completes the requests in progress and closes every connection. */
  close(): Promise<void>;
}

async function createDependencies(config: Config, options: ServerOptions): Promise<Dependencies> {
  const logger = options.logger ?? createLogger(config.LOG_LEVEL);
  const db = createDatabasePool(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
  return {
    config,
    logger,
    db,
    rateLimiter: createRateLimiter(db, config.RATE_LIMIT_MULTIPLIER),
    photoStore: await openPhotoStore(config.MEDIA_DIRECTORY),
    textModerator: options.textModerator ?? createTextModerator(),
    pushGateway: options.pushGateway ?? createQueuePushGateway(db),
    socketServer: createSocketServer(db, config.DATABASE_URL, logger),
  };
}

/** Applies pending migrations, then serves HTTP and Socket.IO on one port. */
export async function startServer(
  config: Config,
  options: ServerOptions = {},
): Promise<RunningServer> {
  await migrateDatabase(config.DATABASE_URL);
  const dependencies = await createDependencies(config, options);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(createApp(dependencies, options.middleware).fetch),
  );
  dependencies.socketServer.attach(httpServer);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const stopCleanupJob = startCleanupJob(dependencies);

  const { address, port } = httpServer.address() as AddressInfo;
  return {
    address,
    port,
    dependencies,
    async close() {
      // Node closes idle connections only once; one that is busy then would stay open afterwards.
      const idleTimer = setInterval(
        () => httpServer.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      await dependencies.socketServer.close();
      clearInterval(idleTimer);
      await stopCleanupJob();
      await dependencies.db.$client.end();
    },
  };
}

/** Closes `server` and exits on a termination signal or an uncaught error. */
export function registerShutdownHandler(server: RunningServer): void {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
    if (error) {
      server.dependencies.logger.fatal({ error }, 'Uncaught error');
    }
    await server.close();
  });
}
