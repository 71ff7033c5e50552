import { CODE_ALPHABET, TRAVELER_CODE_LENGTH } from '@moonline/domain';
import { type SQL, sql } from 'drizzle-orm';

import { type Database, prepareStatement } from '../db/database.ts';
import { reservedCodes } from '../db/schema.ts';

export const CODE_COUNT = CODE_ALPHABET.length ** TRAVELER_CODE_LENGTH;

// At 99.9% occupancy a draw takes 1,000 probes on average, and 2 in 10^9 exceed this limit.
const MAX_PROBE_COUNT = 20_000;

/** Converts an integer in [0, CODE_COUNT) to its code. */
export function encodeCode(codeIndex: SQL): SQL<string> {
  const radix = CODE_ALPHABET.length;
  const characters = Array.from(
    { length: TRAVELER_CODE_LENGTH },
    (_, position) =>
      sql`substr(${CODE_ALPHABET}, ${codeIndex} / ${radix ** position} % ${radix} + 1, 1)`,
  );
  return sql<string>`(${sql.join(characters, sql` || `)})`.inlineParams();
}

const candidate = encodeCode(sql`code_index`);
const reservation = sql`select true from ${reservedCodes} where ${reservedCodes.code} = ${candidate}`;

// The scalar subquery makes PostgreSQL probe candidates in turn and stop at the first free one.
const probeFreeCode = prepareStatement('probeFreeCode', (db) =>
  db
    .select({ code: candidate })
    .from(
      sql`(
        select floor(random() * ${CODE_COUNT})::int as code_index
        from (select generate_series(1, ${MAX_PROBE_COUNT})) as probes
      ) as candidates`.inlineParams(),
    )
    .where(sql`(${reservation}) is null`)
    .limit(1),
);

const scanFreeCodes = prepareStatement('scanFreeCodes', (db) =>
  db
    .select({ code: candidate })
    .from(sql`generate_series(0, ${CODE_COUNT - 1}) as code_index`.inlineParams())
    .where(
      sql`(select count(*) from ${reservedCodes}) < ${CODE_COUNT} and not exists (${reservation})`,
    )
    .orderBy(sql`random()`)
    .limit(1),
);

/** Returns a uniformly random code that is not reserved, or undefined if there is none. */
export async function findFreeCode(db: Database): Promise<string | undefined> {
  const row = (await probeFreeCode(db))[0] ?? (await scanFreeCodes(db))[0];
  return row?.code;
}

const insertReservedCode = prepareStatement('insertReservedCode', (db) =>
  db
    .insert(reservedCodes)
    .values({ code: sql.placeholder('code') })
    .onConflictDoNothing(),
);

/** Returns false if `code` was already reserved. */
export async function reserveCode(db: Database, code: string): Promise<boolean> {
  const { rowCount } = await insertReservedCode(db, { code });
  return rowCount === 1;
}
