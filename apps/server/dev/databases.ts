import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getTableName, is, Table } from 'drizzle-orm';
import { type Client, escapeIdentifier, type Pool, type QueryResult } from 'pg';

import { runWithConnection } from '../src/db/connection.ts';
import * as schema from '../src/db/schema.ts';
import { DEV_DATABASE_URL } from './config.ts';

export interface TemporaryStorage {
  environment: { DATABASE_URL: string; MEDIA_DIRECTORY: string };
  remove(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function runMaintenanceQuery(text: string, values?: string[]): Promise<QueryResult> {
  return runWithConnection(getDatabaseUrl('postgres'), (client) => client.query(text, values));
}

async function createDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
  );
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const databaseName = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await createDatabase(databaseName);
  }
}

/** Creates an empty database on the server of DATABASE_URL, and an empty media directory. */
export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const databaseName = `moonline_test_${randomBytes(8).toString('hex')}`;
  await createDatabase(databaseName);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'moonline-media-'));
  return {
    environment: { DATABASE_URL: getDatabaseUrl(databaseName), MEDIA_DIRECTORY: mediaDirectory },
    async remove() {
      await runMaintenanceQuery(`drop database ${escapeIdentifier(databaseName)} with (force)`);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

/** On the small tables of a test, DELETE is much faster than TRUNCATE. */
export async function deleteAllRows(client: Client | Pool): Promise<void> {
  // Deleting the travelers first removes every row that a foreign key would protect.
  const tables = [schema.travelers, ...Object.values(schema).filter((item) => is(item, Table))];
  const script = tables.map((table) => `delete from ${getTableName(table)};`).join('\n');
  await client.query(script);
}
