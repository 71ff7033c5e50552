import { sql } from 'drizzle-orm';

import { isLogAccessible, isVeiledForViewer } from '../access/conditions.ts';
import type { Viewer } from '../auth/viewer.ts';
import { prepareBatchStatement } from '../db/batching.ts';
import { packAsJson } from '../db/columns.ts';
import type { Database } from '../db/database.ts';
import { logs, notifications } from '../db/schema.ts';
import { deliveryColumns, type NotificationDelivery } from '../notifications/columns.ts';
import { packLog } from './columns.ts';
import type { Log } from './schemas.ts';

interface ObservationAttempt {
  viewerId: string;
  viewerCode: string;
  logId: string;
}

interface FirstObservation {
  log: Log;
  delivery: NotificationDelivery;
}

const observeAndNotify = prepareBatchStatement<ObservationAttempt, FirstObservation>(
  'observeAndNotify',
  { viewerId: 'uuid', viewerCode: 'text', logId: 'uuid' },
  (db, batch) => {
    const { viewerId, viewerCode, logId } = batch.columns;
    // Of several rows for one log, one updates it. Sorted batches reach their logs in one order,
    // which avoids deadlocks at less cost than an explicit lock. A deadlock would be retried.
    const observed = db.$with('observed', {}).as(sql`
      update ${logs}
      set observed_at = now(), first_observer_id = ${viewerId}, first_observer_code = ${viewerCode}
      from (select * from ${batch.table} order by log_id, ordinality) as batch
      where id = ${logId} and ${isVeiledForViewer(viewerId)} and ${isLogAccessible(viewerId)}
      returning ordinality, id, author_id, first_observer_id, ${packLog(viewerId)} as log
    `);
    const notified = db.$with('notified', {}).as(sql`
      insert into ${notifications} (kind, recipient_id, actor_id, log_id)
      select 'first_observation', author_id, first_observer_id, id from observed
      returning log_id, ${packAsJson(deliveryColumns)} as delivery
    `);
    return db
      .with(observed, notified)
      .select({
        ordinality: batch.ordinality,
        result: { log: sql<Log>`log`, delivery: sql<NotificationDelivery>`delivery` },
      })
      .from(sql`observed join notified on log_id = id`);
  },
);

/**
 * Records the viewer as first observer and stores the author's notification, in one conditional
 * statement. Returns undefined unless the log was veiled for the viewer.
 */
export function recordFirstObservation(
  db: Database,
  viewer: Pick<Viewer, 'id' | 'code'>,
  logId: string,
): Promise<FirstObservation | undefined> {
  return observeAndNotify(db, { viewerId: viewer.id, viewerCode: viewer.code, logId });
}
