import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createTemporaryStorage, type TemporaryStorage } from '../../../dev/databases.ts';
import { runWithConnection } from '../../db/connection.ts';
import { createDatabasePool, type DatabasePool } from '../../db/database.ts';
import { createLogger } from '../../logger.ts';
import { migrateDatabase } from '../../migrations.ts';
import { runConcurrently } from '../../test-utils/fixtures.ts';
import { CODE_COUNT, encodeCode } from '../codeRepository.ts';
import { allocateTravelerCode, isOffensiveCode } from '../travelerCode.ts';

test.each(['FUCK', 'CUNT', '5LUT', 'R4PE', 'KKK7', 'HH88', 'TLQK'])('%s is offensive', (code) => {
  expect(isOffensiveCode(code)).toBe(true);
});

test.each(['K7QM', 'H3WN', 'STAR', '2345'])('%s is not offensive', (code) => {
  expect(isOffensiveCode(code)).toBe(false);
});

describe('with every code reserved', () => {
  let storage: TemporaryStorage;
  let db: DatabasePool;

  function releaseCodes(codes: string[]) {
    return db.$client.query('delete from reserved_codes where code = any($1)', [codes]);
  }

  beforeAll(async () => {
    storage = await createTemporaryStorage();
    const databaseUrl = storage.environment.DATABASE_URL;
    db = createDatabasePool(databaseUrl, createLogger('silent'));
    await migrateDatabase(databaseUrl);
    await runWithConnection(databaseUrl, (client) =>
      drizzle(client).execute(sql`
        insert into reserved_codes
        select ${encodeCode(sql`code_index`)}
        from generate_series(0, ${CODE_COUNT - 1}) as code_index order by 1
      `),
    );
  }, 120_000);

  afterAll(async () => {
    await db.$client.end();
    await storage.remove();
  });

  test('fails with codes_exhausted', async () => {
    await expect(allocateTravelerCode(db)).rejects.toMatchObject({ code: 'codes_exhausted' });
  });

  test('gives the last two codes to two simultaneous callers', async () => {
    await releaseCodes(['2222', 'ZZZZ']);

    const codes = await runConcurrently(2, () => allocateTravelerCode(db));

    expect(codes.sort()).toEqual(['2222', 'ZZZZ']);
  });

  test('does not issue an offensive code even if it is the last', async () => {
    await releaseCodes(['FUCK']);

    await expect(allocateTravelerCode(db)).rejects.toMatchObject({ code: 'codes_exhausted' });
  });
});
