import { LANGUAGES, PLANETS } from '@moonline/domain';
import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { CASCADE, TIME } from './columnTypes.ts';

export const languageEnum = pgEnum('language', LANGUAGES);
export const planetEnum = pgEnum('planet', PLANETS);

/** Every code that was ever drawn. Rows outlive accounts, so that no code is issued twice. */
export const reservedCodes = pgTable('reserved_codes', { code: text().primaryKey() });

export const travelers = pgTable(
  'travelers',
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text()
      .notNull()
      .unique()
      .references(() => reservedCodes.code),
    recoveryHash: text().notNull().unique('travelers_recovery_hash_unique'),
    nickname: text(),
    language: languageEnum().notNull(),
    planet: planetEnum().notNull().default('earth'),
    logCountAtPlanet: integer().notNull().default(0),
    totalLogCount: integer().notNull().default(0),
    bannedAt: timestamp(TIME),
    createdAt: timestamp(TIME).notNull().defaultNow(),
  },
  (table) => [
    index('travelers_banned_index')
      .on(table.id)
      .where(sql`banned_at is not null`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    travelerId: uuid()
      .notNull()
      .references(() => travelers.id, CASCADE),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: timestamp(TIME).notNull().defaultNow(),
  },
  (table) => [index('sessions_traveler_index').on(table.travelerId)],
);
