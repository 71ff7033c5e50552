import { and, eq, not, sql } from 'drizzle-orm';

import type { Viewer } from '../auth/viewer.ts';
import { prepareBatchStatement } from '../db/batching.ts';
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

const insertPushMessages = prepareBatchStatement<{ notificationId: string }, null>(
  'insertPushMessages',
  { notificationId: 'uuid' },
  (db, batch) => {
    const messages = db
      .select({
        sessionId: pushDevices.sessionId,
        notificationId: notifications.id,
        createdAt: sql`now()`.as('created_at'),
      })
      .from(batch.table)
      .innerJoin(notifications, eq(notifications.id, batch.columns.notificationId))
      .innerJoin(sessions, eq(sessions.travelerId, notifications.recipientId))
      .innerJoin(pushDevices, eq(pushDevices.sessionId, sessions.id))
      // Skips a device or a notification that is being deleted, which would fail the whole insert.
      .for('key share', { of: [notifications, pushDevices], skipLocked: true });
    const inserted = db.$with('inserted').as(db.insert(pushMessages).select(messages));
    return db
      .with(inserted)
      .select({ ordinality: batch.ordinality, result: sql<null>`null` })
      .from(batch.table);
  },
);

/** Queues a message for each device of the notification's recipient. */
export async function enqueuePushMessages(db: Database, notificationId: string): Promise<void> {
  await insertPushMessages(db, { notificationId });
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
