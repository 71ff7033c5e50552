import { eq, sql } from 'drizzle-orm';

import type { Database } from '../db/database.ts';
import { comments, likes, logs, photos, sessions, travelers } from '../db/schema.ts';

interface DeletedTraveler {
  sessionIds: string[];
  photoIds: string[];
}

/**
 * Locks logs before the traveler, in the order that a like, comment or observation does, to avoid
 * deadlocks. The traveler's lock stops new rows from referencing the traveler.
 */
async function lockAffectedRows(transaction: Database, travelerId: string): Promise<void> {
  await transaction.execute(sql`
    select from ${logs}
    where id = any(array(
      select id from ${logs} where author_id = ${travelerId} or first_observer_id = ${travelerId}
      union select log_id from ${likes} where traveler_id = ${travelerId}
      union select log_id from ${comments} where author_id = ${travelerId}
    ))
    order by id
    for no key update
  `);
  await transaction.execute(sql`select from ${travelers} where id = ${travelerId} for update`);
}

async function deleteLikesAndComments(transaction: Database, travelerId: string): Promise<void> {
  await transaction.execute(sql`
    with deleted as (delete from ${likes} where traveler_id = ${travelerId} returning log_id)
    update ${logs} set like_count = like_count - 1 from deleted where id = deleted.log_id
  `);
  await transaction.execute(sql`
    with deleted as (
      delete from ${comments} where author_id = ${travelerId} and deleted_at is null
      returning log_id
    )
    update ${logs} set comment_count = comment_count - totals.row_count
    from (select log_id, count(*) as row_count from deleted group by log_id) as totals
    where id = totals.log_id
  `);
}

/** Deletes the traveler and, through foreign keys, their data. The caller removes the files. */
export async function deleteTraveler(
  transaction: Database,
  travelerId: string,
): Promise<DeletedTraveler> {
  await lockAffectedRows(transaction, travelerId);
  await deleteLikesAndComments(transaction, travelerId);
  const [deletedTraveler] = await transaction
    .delete(travelers)
    .where(eq(travelers.id, travelerId))
    .returning({
      sessionIds: sql<
        string[]
      >`array(select id from ${sessions} where traveler_id = ${travelerId})`,
      photoIds: sql<string[]>`array(select id from ${photos} where owner_id = ${travelerId})`,
    });
  return deletedTraveler ?? { sessionIds: [], photoIds: [] };
}
