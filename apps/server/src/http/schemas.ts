import { z } from '@hono/zod-openapi';

import { ERROR_STATUSES, type ErrorCode } from './apiError.ts';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 50;
const MIN_INPUT_YEAR = 1900;

const ErrorCodeSchema = z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).openapi('ErrorCode');

export const ErrorResponseSchema = z
  .object({ error: z.object({ code: ErrorCodeSchema, message: z.string() }) })
  .openapi('ErrorResponse');

export const IdSchema = z.guid().openapi({ format: 'uuid' });
export const IdParamsSchema = z.object({ id: IdSchema });

/** A time in a response or a cursor: ISO 8601 in UTC, with milliseconds. */
export const TimeSchema = z.iso.datetime({ precision: 3 });

/** Refuses years that ISO 8601 allows but no device clock produces, such as 0000. */
export const inputYearCheck = z.refine<string>(
  (value) => new Date(value).getUTCFullYear() >= MIN_INPUT_YEAR,
  `the UTC year must be ${MIN_INPUT_YEAR} or later`,
);
export const InputTimeSchema = z.iso.datetime({ offset: true }).check(inputYearCheck);

export const PageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof PageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  name: string,
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).openapi(name);
}
