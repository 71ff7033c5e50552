import { getLaunchThreshold } from '@moonline/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { insertTraveler } from '../../src/account/repository.ts';
import { reserveCode } from '../../src/auth/codeRepository.ts';
import { generateRecoveryCode, hashRecoveryCode } from '../../src/auth/secrets.ts';
import type { Config } from '../../src/config.ts';
import { createDatabasePool, type Database, runTransaction } from '../../src/db/database.ts';
import { friendships, reservedCodes, travelers } from '../../src/db/schema.ts';
import { storeFriendRequest } from '../../src/friendships/service.ts';
import { createLogger } from '../../src/logger.ts';
import { openPhotoStore, type PhotoStore } from '../../src/media/photoStore.ts';
import { insertSeedLog, type SeedContext } from './insertSeedLog.ts';
import { DAY_MS, scheduleLogs } from './schedule.ts';
import { SEED_FRIENDSHIPS, SEED_TRAVELERS, type SeedTraveler, TEST_LOGINS } from './travelers.ts';

const SEED_CODES = Object.keys(SEED_TRAVELERS);
const ACCOUNT_AGE_MS = 140 * DAY_MS;

async function insertTravelers(
  db: Database,
  secret: string,
  createdAt: Date,
): Promise<Record<string, string>> {
  const travelerIds: Record<string, string> = {};
  for (const [code, { language, nickname, planet }] of Object.entries<SeedTraveler>(
    SEED_TRAVELERS,
  )) {
    const testLogin = TEST_LOGINS.find((login) => login.code === code);
    const recoveryHash = hashRecoveryCode(
      testLogin?.recoveryCode ?? generateRecoveryCode(),
      secret,
    );
    await reserveCode(db, code);
    const traveler = await insertTraveler(db, {
      code,
      recoveryHash,
      language,
      nickname,
      planet,
      createdAt,
    });
    travelerIds[code] = traveler.id;
  }
  return travelerIds;
}

async function insertFriendships({ db, travelerIds }: SeedContext, createdAt: Date): Promise<void> {
  for (const { requester, addressee, isAccepted } of SEED_FRIENDSHIPS) {
    const requesterId = travelerIds[requester];
    const addresseeId = travelerIds[addressee];
    if (isAccepted) {
      await db
        .insert(friendships)
        .values({ requesterId, addresseeId, status: 'accepted', createdAt, acceptedAt: createdAt });
    } else {
      await storeFriendRequest(db, requesterId, addresseeId);
    }
  }
}

async function insertSeedData(
  db: Database,
  photoStore: PhotoStore,
  recoveryCodeSecret: string,
): Promise<boolean> {
  const reservedCount = await db.$count(reservedCodes, inArray(reservedCodes.code, SEED_CODES));
  if (reservedCount === SEED_CODES.length) {
    return false;
  }

  const now = new Date();
  const createdAt = new Date(now.getTime() - ACCOUNT_AGE_MS);
  const context = {
    db,
    photoStore,
    travelerIds: await insertTravelers(db, recoveryCodeSecret, createdAt),
  };
  await insertFriendships(context, createdAt);
  for (const log of scheduleLogs(now)) {
    await insertSeedLog(context, log);
  }
  // A traveler on Mars wrote their first logs on Earth.
  await db
    .update(travelers)
    .set({ logCountAtPlanet: sql`${travelers.totalLogCount} - ${getLaunchThreshold('earth')}` })
    .where(and(inArray(travelers.code, SEED_CODES), eq(travelers.planet, 'mars')));
  return true;
}

/** Adds the demo data. Returns false, and changes nothing, if it has been added before. */
export async function seedDatabase(config: Config): Promise<boolean> {
  const photoStore = await openPhotoStore(config.MEDIA_DIRECTORY);
  const db = createDatabasePool(config.DATABASE_URL, createLogger('warn', process.stderr));
  try {
    return await runTransaction(db, (transaction) =>
      insertSeedData(transaction, photoStore, config.RECOVERY_CODE_SECRET),
    );
  } finally {
    await db.$client.end();
  }
}
