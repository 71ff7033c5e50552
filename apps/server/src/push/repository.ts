import { and, eq, inArray, not, sql } from 'drizzle-orm';

import type { Viewer } from '../auth/viewer.ts';
import { type Database, prepareStatement } from '../db/database.ts';
import { notifications, pushDevices, pushMessages, sessions } from '../db/schema.ts';
import { isNotificationVisible, notificationColumns } from '../notifications/columns.ts';
import type { PushMessage } from './schemas.ts';

export async function upsertPushDevice(
  db: Database,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  await db
    .insert(pushDevices)
    .values({ sessionId, pushToken })
    .onConflictDoUpdate({ target: pushDevices.sessionId, set: { pushToken } });
}

/** Also deletes the device's queued messages. */
export async function deletePushDevice(db: Database, sessionId: string): Promise<void> {
  await db.delete(pushDevices).where(eq(pushDevices.sessionId, sessionId));
}

const insertPushMessages = prepareStatement('insertPushMessages', (db) =>
  db.insert(pushMessages).select(
    db
      .select({
        sessionId: pushDevices.sessionId,
        notificationId: sql`${sql.placeholder('notificationId')}::uuid`.as('notification_id'),
        createdAt: sql`now()`.as('created_at'),
      })
      .from(pushDevices)
      .where(
        inArray(
          pushDevices.sessionId,
          db
            .select({ id: sessions.id })
            .from(sessions)
            .where(eq(sessions.travelerId, sql.placeholder('travelerId'))),
        ),
      )
      // Skips a device that is being unregistered, which would fail the insert for all devices.
      .for('key share'),
  ),
);

export async function enqueuePushMessages(
  db: Database,
  travelerId: string,
  notificationId: string,
): Promise<void> {
  await insertPushMessages(db, { travelerId, notificationId });
}

const deleteAndSelectPushMessages = prepareStatement('deleteAndSelectPushMessages', (db) => {
  const dequeued = db.$with('dequeued').as(
    db
      .delete(pushMessages)
      .where(eq(pushMessages.sessionId, sql.placeholder('sessionId')))
      .returning({ notificationId: pushMessages.notificationId }),
  );
  const { id, kind, actorCode, logId } = notificationColumns;
  return db
    .with(dequeued)
    .select({ id, kind, actorCode, logId })
    .from(dequeued)
    .innerJoin(notifications, eq(notifications.id, dequeued.notificationId))
    .where(and(not(notifications.isRead), isNotificationVisible))
    .orderBy(notifications.createdAt, notifications.id);
});

export function dequeuePushMessages(db: Database, viewer: Viewer): Promise<PushMessage[]> {
  return deleteAndSelectPushMessages(db, { viewerId: viewer.id, sessionId: viewer.sessionId });
}
