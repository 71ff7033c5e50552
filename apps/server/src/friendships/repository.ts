import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { isFriendshipWith, viewerIdParameter } from '../access/conditions.ts';
import { formatTime, nestExpression } from '../db/columns.ts';
import { acquireTransactionLock, type Database, prepareStatement } from '../db/database.ts';
import { createPage, defineKeyset, rowLimit } from '../db/pagination.ts';
import { friendships, travelers } from '../db/schema.ts';
import type { Page } from '../http/schemas.ts';
import type { Friendship, FriendshipQuery } from './schemas.ts';

const keyset = defineKeyset(friendships.createdAt, friendships.id, 'descending');
const isRequestedPair = isFriendshipWith(sql.placeholder('otherId'));
const isOutgoing = eq(friendships.requesterId, viewerIdParameter);
const isIncoming = eq(friendships.addresseeId, viewerIdParameter);

/** Unlike a join, a subquery runs only for the rows of the page. */
function selectFromOtherTraveler<Value>(column: SQLWrapper): SQL<Value> {
  return sql`(
    select ${column} from ${travelers} where ${travelers.id} = case when ${isOutgoing}
      then ${friendships.addresseeId} else ${friendships.requesterId}
    end
  )`;
}

// Omits declined requests, and pending requests from a banned traveler.
const isVisible = sql`${friendships.status} <> 'declined' and (${isOutgoing} or (
  ${isIncoming}
  and (${friendships.status} = 'accepted' or ${selectFromOtherTraveler(travelers.bannedAt)} is null)
))`;

const friendshipColumns = {
  id: friendships.id,
  code: nestExpression(selectFromOtherTraveler<string>(travelers.code)),
  status: sql<Friendship['status']>`${friendships.status}`,
  direction: sql<Friendship['direction']>`case when ${isOutgoing}
    then 'outgoing' else 'incoming'
  end`,
  createdAt: formatTime(friendships.createdAt),
  acceptedAt: formatTime(friendships.acceptedAt),
};

const selectFriendships = prepareStatement('selectFriendships', (db) =>
  db
    .select({ ...friendshipColumns, sortTime: keyset.sortTime })
    .from(friendships)
    .where(
      and(
        isVisible,
        eq(friendships.status, sql`coalesce(${sql.placeholder('status')}, ${friendships.status})`),
        keyset.isAfterCursor(),
      ),
    )
    .orderBy(...keyset.order)
    .limit(rowLimit),
);

export async function listFriendships(
  db: Database,
  viewerId: string,
  query: FriendshipQuery,
): Promise<Page<Friendship>> {
  const status = query.status ?? null;
  const rows = await selectFriendships(db, { viewerId, status, ...keyset.getValues(query) });
  return createPage(rows, query);
}

const selectFriendshipWith = prepareStatement('selectFriendshipWith', (db) =>
  db.select(friendshipColumns).from(friendships).where(and(isRequestedPair, isVisible)),
);

export async function findFriendshipWith(
  db: Database,
  viewerId: string,
  otherId: string,
): Promise<Friendship | undefined> {
  const [friendship] = await selectFriendshipWith(db, { viewerId, otherId });
  return friendship;
}

const selectFriendship = prepareStatement('selectFriendship', (db) =>
  db
    .select(friendshipColumns)
    .from(friendships)
    .where(and(eq(friendships.id, sql.placeholder('friendshipId')), isVisible)),
);

export async function findFriendship(
  db: Database,
  viewerId: string,
  friendshipId: string,
): Promise<Friendship | undefined> {
  const [friendship] = await selectFriendship(db, { viewerId, friendshipId });
  return friendship;
}

/** Serializes friend requests and blocks between two travelers until the transaction ends. */
export async function lockTravelerPair(
  transaction: Database,
  viewerId: string,
  otherId: string,
): Promise<void> {
  await acquireTransactionLock(transaction, `pair:${[viewerId, otherId].sort().join()}`);
}

/** Replaces any earlier row of the pair, such as a declined request. */
export async function insertFriendRequest(
  transaction: Database,
  requesterId: string,
  addresseeId: string,
): Promise<void> {
  await deleteFriendshipWith(transaction, requesterId, addresseeId);
  await transaction.insert(friendships).values({ requesterId, addresseeId });
}

/** Returns false unless the friendship was pending. */
export async function updatePendingFriendship(
  db: Database,
  friendshipId: string,
  status: 'accepted' | 'declined',
): Promise<boolean> {
  const { rowCount } = await db
    .update(friendships)
    .set({ status, acceptedAt: status === 'accepted' ? sql`now()` : null })
    .where(and(eq(friendships.id, friendshipId), eq(friendships.status, 'pending')));
  return rowCount === 1;
}

export async function deleteFriendshipWith(
  db: Database,
  viewerId: string,
  otherId: string,
): Promise<void> {
  await db.delete(friendships).where(isRequestedPair).execute({ viewerId, otherId });
}

export async function deleteFriendshipById(db: Database, friendshipId: string): Promise<void> {
  await db.delete(friendships).where(eq(friendships.id, friendshipId));
}
