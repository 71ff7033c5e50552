import { asc, type Column, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

import { ApiError } from '../http/apiError.ts';
import {
  IdSchema,
  inputYearCheck,
  type Page,
  type PageQuery,
  TimeSchema,
} from '../http/schemas.ts';
import { formatTime } from './columns.ts';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const CursorSchema = z.tuple([TimeSchema.check(inputYearCheck), IdSchema]);

type SortDirection = 'ascending' | 'descending';

export interface KeysetValues {
  cursorTime: string;
  cursorId: string;
  rowLimit: number;
}

interface CursorOperands {
  cursorTime: SQLWrapper;
  cursorId: SQLWrapper;
}

interface Keyset {
  /** Selects the rows that follow the cursor: placeholders by default, or a batch's columns. */
  isAfterCursor(cursor?: CursorOperands): SQL;
  order: SQL[];
  /** The column from which `createPage` builds the next cursor. */
  sortTime: SQL<string | null>;
  /** Returns the values of the placeholders in `isAfterCursor` and `rowLimit`. */
  getValues(query: PageQuery): KeysetValues;
}

/** One more than the page size: the extra row shows that another page exists. */
export const rowLimit = sql.placeholder('rowLimit');

const cursorPlaceholders = {
  cursorTime: sql.placeholder('cursorTime'),
  cursorId: sql.placeholder('cursorId'),
};

function encodeCursor(time: string, id: string): string {
  return Buffer.from(`${time},${id}`).toString('base64url');
}

function decodeCursor(cursor: string): [time: string, id: string] {
  const result = CursorSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(','));
  if (!result.success) {
    throw new ApiError('invalid_cursor', 'cursor must be the nextCursor of an earlier page');
  }
  return result.data;
}

export function defineKeyset(time: Column, id: SQLWrapper, direction: SortDirection): Keyset {
  const { operator, sortColumn, startTime } =
    direction === 'ascending'
      ? { operator: sql`>`, sortColumn: asc, startTime: '-infinity' }
      : { operator: sql`<`, sortColumn: desc, startTime: 'infinity' };
  return {
    isAfterCursor: ({ cursorTime, cursorId } = cursorPlaceholders) =>
      sql`(${time}, ${id}) ${operator} (${cursorTime}, ${cursorId})`,
    order: [sortColumn(time), sortColumn(id)],
    sortTime: formatTime(time),
    getValues({ cursor, limit }) {
      const [cursorTime, cursorId] = cursor ? decodeCursor(cursor) : [startTime, NIL_UUID];
      return { cursorTime, cursorId, rowLimit: limit + 1 };
    },
  };
}

/** `rows` must have been selected with `rowLimit` and the keyset's `sortTime`. */
export function createPage<Row extends { id: string; sortTime: string | null }>(
  rows: Row[],
  { limit }: PageQuery,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow?.sortTime ? encodeCursor(lastRow.sortTime, lastRow.id) : null,
  };
}
