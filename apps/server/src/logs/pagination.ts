import { createPage } from '../db/pagination.ts';
import type { Page, PageQuery } from '../http/schemas.ts';

export function createLogPage<Item>(
  rows: { id: string; log: Item; sortTime: string | null }[],
  query: PageQuery,
): Page<Item> {
  const { items, nextCursor } = createPage(rows, query);
  return { items: items.map((row) => row.log), nextCursor };
}
