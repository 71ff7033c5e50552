import { eq, getTableColumns, sql } from 'drizzle-orm';

import { formatTime } from '../db/columns.ts';
import { type Database, getOnlyRow, prepareStatement } from '../db/database.ts';
import { travelers } from '../db/schema.ts';

export interface Traveler extends Omit<typeof travelers.$inferSelect, 'createdAt'> {
  createdAt: string;
}

const travelerColumns = {
  ...getTableColumns(travelers),
  createdAt: formatTime(travelers.createdAt),
};

const selectTraveler = prepareStatement('selectTraveler', (db) =>
  db
    .select(travelerColumns)
    .from(travelers)
    .where(eq(travelers.id, sql.placeholder('travelerId'))),
);

export async function findTraveler(
  db: Database,
  travelerId: string,
): Promise<Traveler | undefined> {
  const [traveler] = await selectTraveler(db, { travelerId });
  return traveler;
}

const selectTravelerId = prepareStatement('selectTravelerId', (db) =>
  db
    .select({ id: travelers.id })
    .from(travelers)
    .where(eq(travelers.code, sql.placeholder('code'))),
);

export async function findTravelerId(db: Database, code: string): Promise<string | undefined> {
  const [traveler] = await selectTravelerId(db, { code });
  return traveler?.id;
}

/** The lock makes a simultaneous replacement of the recovery code wait, then revoke the session. */
export async function lockTravelerByRecoveryHash(
  transaction: Database,
  recoveryHash: string,
): Promise<Traveler | undefined> {
  const [traveler] = await transaction
    .select(travelerColumns)
    .from(travelers)
    .where(eq(travelers.recoveryHash, recoveryHash))
    .for('share');
  return traveler;
}

export async function insertTraveler(
  db: Database,
  values: typeof travelers.$inferInsert,
): Promise<Traveler> {
  return getOnlyRow(await db.insert(travelers).values(values).returning(travelerColumns));
}

export async function updateTraveler(
  db: Database,
  travelerId: string,
  changes: Partial<Pick<Traveler, 'nickname' | 'language' | 'recoveryHash' | 'bannedAt'>>,
): Promise<Traveler | undefined> {
  const [traveler] = await db
    .update(travelers)
    .set(changes)
    .where(eq(travelers.id, travelerId))
    .returning(travelerColumns);
  return traveler;
}
