import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { runWithConnection } from './db/connection.ts';

// This file stays at the top of src/, so that the relative path also holds in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Keeps PostgreSQL's message, which `serializeError` omits and an operator needs here. */
function throwMigrationError(error: Error): never {
  const reason = error.cause instanceof Error ? error.cause.message : error.message;
  throw new Error(`Migration failed: ${reason}`);
}

/** Applies pending migrations. Simultaneous callers run one after another. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (client) => {
    // PostgreSQL releases the lock when the connection closes.
    await client.query(`select pg_advisory_lock(hashtext('moonline_migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY }).catch(
      throwMigrationError,
    );
  });
}
