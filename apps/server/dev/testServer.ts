// The real API on temporary storage, for the app's tests. It prints its base URL as the only line
// on stdout, and removes its storage and exits on SIGTERM or when stdin closes.
import closeWithGrace from 'close-with-grace';
import type { Client } from 'pg';

import { runWithConnection } from '../src/db/connection.ts';
import { createLogger } from '../src/logger.ts';
import { runCommand } from '../src/runCommand.ts';
import { type RunningServer, startServer } from '../src/server.ts';
import { createDevConfig } from './config.ts';
import { allowBrowserPreview } from './cors.ts';
import { createTemporaryStorage, type TemporaryStorage } from './databases.ts';
import { createTestRoutes } from './testRoutes.ts';

const logger = createLogger('error', process.stderr);

/** Shadows PostgreSQL's clock functions. Column defaults bind to them, so migrate afterwards. */
async function shiftDatabaseClock(client: Client, offsetMs: number): Promise<void> {
  await client.query(`alter database ${client.database} set search_path = public, pg_catalog`);
  for (const functionName of ['now', 'statement_timestamp']) {
    await client.query(`
      create function public.${functionName}() returns timestamptz language sql stable
      as $$ select pg_catalog.${functionName}() + make_interval(secs => ${offsetMs / 1000}) $$`);
  }
}

async function startTestServer({ environment }: TemporaryStorage): Promise<RunningServer> {
  const offsetMs = Number(process.env.DATABASE_CLOCK_OFFSET_MS ?? 0);
  if (offsetMs !== 0) {
    await runWithConnection(environment.DATABASE_URL, (client) =>
      shiftDatabaseClock(client, offsetMs),
    );
  }
  const config = createDevConfig({
    ...environment,
    HOST: '127.0.0.1',
    PORT: process.env.PORT || '0',
    RATE_LIMIT_MULTIPLIER: '1000',
  });
  return startServer(config, {
    logger,
    middleware: [allowBrowserPreview, createTestRoutes(config)],
  });
}

await runCommand(async () => {
  const storage = await createTemporaryStorage();
  const pendingServer = startTestServer(storage);

  const { close } = closeWithGrace({ delay: 30_000 }, async ({ err: error }) => {
    if (error) {
      logger.fatal({ error }, 'Uncaught error');
    }
    // Dropping the database ends the server's connections, which is not worth reporting.
    logger.level = 'silent';
    await pendingServer;
    await storage.remove();
  });
  process.stdin.on('end', close).resume();

  try {
    console.log(`http://127.0.0.1:${(await pendingServer).port}`);
  } catch (error) {
    await storage.remove();
    throw error;
  }
});
