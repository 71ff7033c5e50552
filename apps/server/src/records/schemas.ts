import { z } from '@hono/zod-openapi';

import {
  createPageSchema,
  InputTimeSchema,
  inputYearCheck,
  PageQuerySchema,
} from '../http/schemas.ts';
import { LogSchema, MoonPhaseSchema } from '../logs/schemas.ts';

export const LogPageSchema = createPageSchema('LogPage', LogSchema);

export const OwnLogQuerySchema = PageQuerySchema.extend({
  searchText: z.string().optional().describe('A substring of the text, in any letter case.'),
  writtenDate: z.iso.date().check(inputYearCheck).optional().describe('The local date of writing.'),
  writtenBefore: InputTimeSchema.optional(),
  moonPhase: MoonPhaseSchema.optional(),
});
export type OwnLogQuery = z.infer<typeof OwnLogQuerySchema>;

export const CalendarQuerySchema = z.object({
  month: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
    .check(inputYearCheck)
    .describe('`YYYY-MM`'),
});

const CalendarDaySchema = z
  .object({ date: z.iso.date(), logCount: z.int() })
  .openapi('CalendarDay');
export type CalendarDay = z.infer<typeof CalendarDaySchema>;

export const CalendarSchema = z.object({ days: z.array(CalendarDaySchema) }).openapi('Calendar');
