import { and, sql } from 'drizzle-orm';

import { isLogAccessible, isVeiledForViewer, viewerIdParameter } from '../access/conditions.ts';
import type { Viewer } from '../auth/viewer.ts';
import { aliasExpressions } from '../db/columns.ts';
import { type Database, prepareStatement } from '../db/database.ts';
import { logs, notifications } from '../db/schema.ts';
import { deliveryColumns, type NotificationDelivery } from '../notifications/columns.ts';
import { isRequestedLog, packedLog } from './columns.ts';
import type { Log } from './schemas.ts';

const observeAndNotify = prepareStatement('observeAndNotify', (db) => {
  const observed = db.$with('observed').as(
    db
      .update(logs)
      .set({
        observedAt: sql`now()`,
        firstObserverId: viewerIdParameter,
        firstObserverCode: sql`${sql.placeholder('viewerCode')}`,
      })
      .where(and(isRequestedLog, isVeiledForViewer, isLogAccessible))
      .returning({ id: logs.id, authorId: logs.authorId, log: packedLog.as('log') }),
  );
  const newNotification = db
    .select({
      id: sql`gen_random_uuid()`.as('id'),
      kind: sql`'first_observation'`.as('kind'),
      recipientId: observed.authorId,
      actorId: viewerIdParameter.as('actor_id'),
      logId: observed.id,
      commentId: sql`null`.as('comment_id'),
      isRead: sql`false`.as('is_read'),
      createdAt: sql`now()`.as('created_at'),
    })
    .from(observed);
  const delivery = db
    .$with('delivery')
    .as(
      db.insert(notifications).select(newNotification).returning(aliasExpressions(deliveryColumns)),
    );
  return db.with(observed, delivery).select().from(observed).crossJoin(delivery);
});

/**
 * Records the viewer as first observer and stores the author's notification, in one conditional
 * statement. Returns undefined unless the log was veiled for the viewer.
 */
export async function recordFirstObservation(
  db: Database,
  viewer: Pick<Viewer, 'id' | 'code'>,
  logId: string,
): Promise<{ log: Log; delivery: NotificationDelivery } | undefined> {
  const [row] = await observeAndNotify(db, { viewerId: viewer.id, viewerCode: viewer.code, logId });
  return row && { log: row.observed.log, delivery: row.delivery };
}
