import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryStorage } from '../../dev/databases.ts';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { runWithConnection } from '../db/connection.ts';
import { migrateDatabase } from '../migrations.ts';

const FIRST_RELEASE_MIGRATION_COUNT = 2;

const INSERT_FIRST_RELEASE_ROWS = `
  insert into reserved_codes values ('AB23');
  insert into travelers (code, recovery_hash, language) values ('AB23', 'hash', 'en');
  insert into logs (
    id, author_id, text, search_text, visibility, moon_phase, moon_age, region, written_at,
    utc_offset_minutes, written_date, published_at
  )
  select gen_random_uuid(), id, 'Rain.', 'rain.', visibility, 'full', 14.7, 'Portugal', now(),
    0, current_date, now()
  from travelers, unnest(enum_range(null::visibility)) as visibility`;

async function applyFirstMigrations(client: Client, migrationCount: number) {
  const directory = await mkdtemp(join(tmpdir(), 'moonline-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(new URL('../../migrations', import.meta.url), directory, { recursive: true });
  const entries = journal.entries.slice(0, migrationCount);
  await writeFile(join(directory, 'meta/_journal.json'), JSON.stringify({ ...journal, entries }));
  await migrate(drizzle(client), { migrationsFolder: directory });
}

async function listLogs(client: Client) {
  return (await client.query('select * from logs order by id')).rows;
}

test('keeps the logs of a 1.0.0 database', async () => {
  const storage = await createTemporaryStorage();
  onTestFinished(storage.remove);
  const databaseUrl = storage.environment.DATABASE_URL;
  const storedLogs = await runWithConnection(databaseUrl, async (client) => {
    await applyFirstMigrations(client, FIRST_RELEASE_MIGRATION_COUNT);
    await client.query(INSERT_FIRST_RELEASE_ROWS);
    return listLogs(client);
  });

  await migrateDatabase(databaseUrl);

  expect(storedLogs).toHaveLength(3);
  expect(await runWithConnection(databaseUrl, listLogs)).toMatchObject(storedLogs);
});
