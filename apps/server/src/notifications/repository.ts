import { and, eq, gt, inArray, not, type SQL, sql } from 'drizzle-orm';

import { type Database, getOnlyRow, prepareStatement } from '../db/database.ts';
import { createPage, defineKeyset, rowLimit } from '../db/pagination.ts';
import { notifications } from '../db/schema.ts';
import type { Page, PageQuery } from '../http/schemas.ts';
import {
  deliveryColumns,
  isNotificationVisible,
  notificationColumns,
  type NotificationDelivery,
} from './columns.ts';
import type { Notification } from './schemas.ts';

type NewNotification = Omit<typeof notifications.$inferSelect, 'id' | 'isRead' | 'createdAt'>;

const keyset = defineKeyset(notifications.createdAt, notifications.id, 'descending');

const selectNotifications = prepareStatement('selectNotifications', (db) =>
  db
    .select({ ...notificationColumns, sortTime: keyset.sortTime })
    .from(notifications)
    .where(and(isNotificationVisible, keyset.isAfterCursor()))
    .orderBy(...keyset.order)
    .limit(rowLimit),
);

export async function listNotifications(
  db: Database,
  viewerId: string,
  query: PageQuery,
): Promise<Page<Notification>> {
  return createPage(await selectNotifications(db, { viewerId, ...keyset.getValues(query) }), query);
}

const insertNotificationRow = prepareStatement('insertNotificationRow', (db) =>
  db
    .insert(notifications)
    .values({
      kind: sql.placeholder('kind'),
      recipientId: sql.placeholder('recipientId'),
      actorId: sql.placeholder('actorId'),
      logId: sql.placeholder('logId'),
      commentId: sql.placeholder('commentId'),
    })
    .returning(deliveryColumns),
);

export async function insertNotification(
  transaction: Database,
  notification: NewNotification,
): Promise<NotificationDelivery> {
  return getOnlyRow(await insertNotificationRow(transaction, notification));
}

function isFriendRequestBetween(travelerIds: [string, string]): SQL | undefined {
  return and(
    eq(notifications.kind, 'friend_request'),
    inArray(notifications.actorId, travelerIds),
    inArray(notifications.recipientId, travelerIds),
  );
}

export async function deleteFriendRequestNotifications(
  db: Database,
  travelerIds: [string, string],
): Promise<void> {
  await db.delete(notifications).where(isFriendRequestBetween(travelerIds));
}

/** Returns whether either traveler was notified of the other's request within the last day. */
export async function hasRecentFriendRequestNotification(
  db: Database,
  travelerIds: [string, string],
): Promise<boolean> {
  const notificationCount = await db.$count(
    notifications,
    and(
      isFriendRequestBetween(travelerIds),
      gt(notifications.createdAt, sql`now() - interval '1 day'`),
    ),
  );
  return notificationCount > 0;
}

export async function markNotificationsRead(db: Database, viewerId: string): Promise<void> {
  await db
    .update(notifications)
    .set({ isRead: true })
    .where(and(eq(notifications.recipientId, viewerId), not(notifications.isRead)));
}
