import { MOON_PHASES, VISIBILITIES } from '@moonline/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { travelers } from './accounts.ts';
import { CASCADE, SET_NULL, TIME } from './columnTypes.ts';

export const visibilityEnum = pgEnum('visibility', VISIBILITIES);
export const moonPhaseEnum = pgEnum('moon_phase', MOON_PHASES);

/** A row exists for as long as its file may exist. A row without an owner awaits removal. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid().references(() => travelers.id, SET_NULL),
    aspectRatio: doublePrecision().notNull(),
    isAttached: boolean().notNull().default(false),
    createdAt: timestamp(TIME).notNull().defaultNow(),
  },
  (table) => [
    index('photos_owner_index').on(table.ownerId),
    index('photos_unattached_index')
      .on(table.createdAt)
      .where(sql`not is_attached`),
  ],
);

const isNeitherDeletedNorHidden = sql`deleted_at is null and hidden_at is null`;

export const logs = pgTable(
  'logs',
  {
    id: uuid().primaryKey(),
    authorId: uuid()
      .notNull()
      .references(() => travelers.id, CASCADE),
    text: text().notNull(),
    /** `foldSearchText(text)`, so that search does not depend on the database's locale. */
    searchText: text().notNull(),
    visibility: visibilityEnum().notNull(),
    hasBeenFriendsOnly: boolean().notNull().default(false),
    moonPhase: moonPhaseEnum().notNull(),
    moonAge: doublePrecision().notNull(),
    region: text().notNull(),
    photoId: uuid().references(() => photos.id),
    photoDescription: text(),
    photoAspectRatio: doublePrecision(),
    musicUrl: text(),
    writtenAt: timestamp(TIME).notNull(),
    utcOffsetMinutes: smallint().notNull(),
    /** The calendar date at the location of writing. */
    writtenDate: date().notNull(),
    /** When the log first became visible to others. It never changes afterwards. */
    publishedAt: timestamp(TIME),
    observedAt: timestamp(TIME),
    firstObserverId: uuid().references(() => travelers.id, SET_NULL),
    /** A copy that outlives the observer's account. */
    firstObserverCode: text(),
    likeCount: integer().notNull().default(0),
    /** The number of comments that are not deleted. */
    commentCount: integer().notNull().default(0),
    hiddenAt: timestamp(TIME),
    restoredAt: timestamp(TIME),
    deletedAt: timestamp(TIME),
    createdAt: timestamp(TIME).notNull().defaultNow(),
  },
  (table) => [
    index('logs_author_index').on(table.authorId, table.writtenAt, table.id),
    index('logs_public_feed_index')
      .on(table.moonPhase, table.publishedAt, table.id)
      .where(sql`visibility = 'public' and ${isNeitherDeletedNorHidden}`),
    index('logs_friends_feed_index')
      .on(table.authorId, table.publishedAt, table.id)
      .where(sql`visibility = 'friends' and ${isNeitherDeletedNorHidden}`),
    index('logs_friends_time_index')
      .on(table.publishedAt, table.id)
      .where(sql`visibility = 'friends' and ${isNeitherDeletedNorHidden}`),
    index('logs_veiled_index')
      .on(table.moonPhase, table.publishedAt, table.id)
      .where(sql`visibility = 'public' and observed_at is null and ${isNeitherDeletedNorHidden}`),
    index('logs_observer_index')
      .on(table.firstObserverId, table.observedAt, table.id)
      .where(sql`first_observer_id is not null`),
    uniqueIndex('logs_photo_index')
      .on(table.photoId)
      .where(sql`photo_id is not null`),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    logId: uuid()
      .notNull()
      .references(() => logs.id, CASCADE),
    authorId: uuid()
      .notNull()
      .references(() => travelers.id, CASCADE),
    text: text().notNull(),
    /** Whether the log was friends-only when the comment was written. */
    isFriendsOnly: boolean().notNull().default(false),
    hiddenAt: timestamp(TIME),
    restoredAt: timestamp(TIME),
    deletedAt: timestamp(TIME),
    createdAt: timestamp(TIME).notNull().defaultNow(),
  },
  (table) => [
    index('comments_log_index').on(table.logId, table.createdAt, table.id),
    index('comments_author_index').on(table.authorId),
  ],
);

const reactionColumns = {
  logId: uuid()
    .notNull()
    .references(() => logs.id, CASCADE),
  travelerId: uuid()
    .notNull()
    .references(() => travelers.id, CASCADE),
  createdAt: timestamp(TIME).notNull().defaultNow(),
};

export const likes = pgTable('likes', reactionColumns, (table) => [
  primaryKey({ columns: [table.logId, table.travelerId] }),
  index('likes_traveler_index').on(table.travelerId, table.logId),
]);

export const saves = pgTable('saves', reactionColumns, (table) => [
  primaryKey({ columns: [table.logId, table.travelerId] }),
  index('saves_traveler_index').on(table.travelerId, table.createdAt, table.logId),
]);
