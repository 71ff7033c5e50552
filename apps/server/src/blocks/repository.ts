import { and, eq, sql } from 'drizzle-orm';

import { viewerIdParameter } from '../access/conditions.ts';
import { formatTime } from '../db/columns.ts';
import { type Database, prepareStatement } from '../db/database.ts';
import { createPage, defineKeyset, rowLimit } from '../db/pagination.ts';
import { blocks, travelers } from '../db/schema.ts';
import type { Page, PageQuery } from '../http/schemas.ts';
import type { Block } from './schemas.ts';

const keyset = defineKeyset(blocks.createdAt, blocks.id, 'descending');
const isRequestedBlock = and(
  eq(blocks.blockerId, sql.placeholder('blockerId')),
  eq(blocks.blockedId, sql.placeholder('blockedId')),
);

const selectBlocks = prepareStatement('selectBlocks', (db) =>
  db
    .select({
      id: blocks.id,
      code: travelers.code,
      createdAt: formatTime(blocks.createdAt),
      sortTime: keyset.sortTime,
    })
    .from(blocks)
    .innerJoin(travelers, eq(travelers.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, viewerIdParameter), keyset.isAfterCursor()))
    .orderBy(...keyset.order)
    .limit(rowLimit),
);

export async function listBlocks(
  db: Database,
  viewerId: string,
  query: PageQuery,
): Promise<Page<Block>> {
  return createPage(await selectBlocks(db, { viewerId, ...keyset.getValues(query) }), query);
}

const selectBlock = prepareStatement('selectBlock', (db) =>
  db.select({ id: blocks.id }).from(blocks).where(isRequestedBlock),
);

export async function hasBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  return (await selectBlock(db, { blockerId, blockedId })).length > 0;
}

export async function insertBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
}

export async function deleteBlockRow(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db.delete(blocks).where(isRequestedBlock).execute({ blockerId, blockedId });
}
