import { createPage } from '../db/pagination.ts';
import type { Page, PageQuery } from '../http/schemas.ts';

export interface LogPageRow<Item> {
  log: Item;
  sortTime: string | null;
}

export function createLogPage<Item extends { id: string }>(
  rows: LogPageRow<Item>[],
  query: PageQuery,
): Page<Item> {
  const keyedRows = rows.map(({ log, sortTime }) => ({ id: log.id, sortTime, log }));
  const { items, nextCursor } = createPage(keyedRows, query);
  return { items: items.map((row) => row.log), nextCursor };
}
