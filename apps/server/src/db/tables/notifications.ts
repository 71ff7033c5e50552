import { NOTIFICATION_KINDS } from '@moonline/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { sessions, travelers } from './accounts.ts';
import { CASCADE, TIME } from './columnTypes.ts';
import { comments, logs } from './logs.ts';

export const notificationKindEnum = pgEnum('notification_kind', NOTIFICATION_KINDS);

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: notificationKindEnum().notNull(),
    recipientId: uuid()
      .notNull()
      .references(() => travelers.id, CASCADE),
    actorId: uuid()
      .notNull()
      .references(() => travelers.id, CASCADE),
    logId: uuid().references(() => logs.id, CASCADE),
    commentId: uuid().references(() => comments.id, CASCADE),
    isRead: boolean().notNull().default(false),
    createdAt: timestamp(TIME).notNull().defaultNow(),
  },
  (table) => [
    index('notifications_recipient_index').on(table.recipientId, table.createdAt, table.id),
    index('notifications_actor_index').on(table.actorId, table.recipientId),
    index('notifications_log_index').on(table.logId),
    index('notifications_comment_index')
      .on(table.commentId)
      .where(sql`comment_id is not null`),
  ],
);

export const pushDevices = pgTable('push_devices', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, CASCADE),
  pushToken: text().notNull(),
});

export const pushMessages = pgTable(
  'push_messages',
  {
    sessionId: uuid()
      .notNull()
      .references(() => pushDevices.sessionId, CASCADE),
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, CASCADE),
    createdAt: timestamp(TIME).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.notificationId] }),
    index('push_messages_notification_index').on(table.notificationId),
  ],
);
