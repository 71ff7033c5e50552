import { createPage } from '../db/pagination.ts';
import { logs } from '../db/schema.ts';
import type { Page, PageQuery } from '../http/schemas.ts';
import { packedLog } from './columns.ts';
import type { AccessibleLog } from './veil.ts';

/** With a `sortTime`, the columns of a row for `createLogPage`. */
export const logPageColumns = { id: logs.id, log: packedLog };

export function createLogPage(
  rows: { id: string; log: AccessibleLog; sortTime: Date | null }[],
  query: PageQuery,
): Page<AccessibleLog> {
  const { items, nextCursor } = createPage(rows, query);
  return { items: items.map((row) => row.log), nextCursor };
}
