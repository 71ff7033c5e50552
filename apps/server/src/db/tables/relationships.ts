import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { travelers } from './accounts.ts';
import { CASCADE, TIME } from './columnTypes.ts';

export const friendshipStatusEnum = pgEnum('friendship_status', [
  'pending',
  'accepted',
  'declined',
]);

/** At most one row for each pair of travelers, in either direction. */
export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterId: uuid()
      .notNull()
      .references(() => travelers.id, CASCADE),
    addresseeId: uuid()
      .notNull()
      .references(() => travelers.id, CASCADE),
    status: friendshipStatusEnum().notNull().default('pending'),
    acceptedAt: timestamp(TIME),
    createdAt: timestamp(TIME).notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('friendships_pair_index').on(
      sql`least(requester_id, addressee_id)`,
      sql`greatest(requester_id, addressee_id)`,
    ),
    index('friendships_requester_index').on(table.requesterId, table.status, table.addresseeId),
    index('friendships_addressee_index').on(table.addresseeId, table.status, table.requesterId),
    check('friendships_distinct_check', sql`requester_id <> addressee_id`),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    /** Breaks ties in cursors, which must not contain a traveler id. */
    id: uuid().notNull().defaultRandom(),
    blockerId: uuid()
      .notNull()
      .references(() => travelers.id, CASCADE),
    blockedId: uuid()
      .notNull()
      .references(() => travelers.id, CASCADE),
    createdAt: timestamp(TIME).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked_index').on(table.blockedId, table.blockerId),
    index('blocks_list_index').on(table.blockerId, table.createdAt, table.id),
    check('blocks_distinct_check', sql`blocker_id <> blocked_id`),
  ],
);
