import { bigint, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

import { TIME } from './columnTypes.ts';

/** `points` counts a key's requests in the window that ends at `expire`, in Unix milliseconds. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const recoveryFailures = pgTable('recovery_failures', {
  clientAddress: text().primaryKey(),
  failureCount: integer().notNull(),
  expiresAt: timestamp(TIME).notNull(),
});
