import { type Column, is, SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

const TIME_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

type AliasedColumns<Columns> = {
  [Key in keyof Columns]: Columns[Key] extends SQL<infer Value> ? SQL.Aliased<Value> : Columns[Key];
};

/**
 * Turns `expression` into a selectable column. Without the nesting, Drizzle would drop table names
 * from it in a single-table query, which changes the meaning of a correlated subquery.
 */
export function nestExpression<Value>(expression: SQL<Value>): SQL<Value> {
  return sql`(${expression})`;
}

/**
 * Names each expression after its key, as a CTE requires. Other statements omit the aliases,
 * because Drizzle takes several times as long to read an aliased value from a row.
 */
export function aliasExpressions<Columns extends object>(
  columns: Columns,
): AliasedColumns<Columns> {
  return Object.fromEntries(
    Object.entries(columns).map(([key, column]) => [
      key,
      is(column, SQL) ? column.as(key) : column,
    ]),
  ) as AliasedColumns<Columns>;
}

/** Selects a time in the API's format, which spares Node parsing it and formatting it again. */
export function formatTime<TimeColumn extends Column>(
  column: TimeColumn,
): SQL<TimeColumn['_']['notNull'] extends true ? string : string | null> {
  return nestExpression(sql`to_char(${column} at time zone 'UTC', ${TIME_FORMAT})`);
}

/**
 * Selects `columns` as one JSON object, which takes Node less time to decode. JSON has no dates,
 * so a time must come from `formatTime`.
 */
export function packAsJson<Columns extends Record<string, SQLWrapper>>(
  columns: Columns,
): SQL<SelectResultFields<Columns>> {
  const fields = Object.entries(columns).map(
    ([key, column]) => sql`${column} as ${sql.identifier(key)}`,
  );
  return nestExpression(
    sql`select to_json(fields) from (select ${sql.join(fields, sql`, `)}) as fields`,
  );
}
