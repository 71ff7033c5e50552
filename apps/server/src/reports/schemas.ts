import { z } from '@hono/zod-openapi';
import { REPORT_REASONS } from '@moonline/domain';

import { IdSchema } from '../http/schemas.ts';

export const ReportTargetSchema = z.object({
  targetType: z.enum(['log', 'comment']).openapi('ReportTargetType'),
  targetId: IdSchema,
});
export type ReportTarget = z.infer<typeof ReportTargetSchema>;

export const CreateReportRequestSchema = ReportTargetSchema.extend({
  reason: z.enum(REPORT_REASONS).openapi('ReportReason'),
}).openapi('CreateReportRequest');
export type CreateReportRequest = z.infer<typeof CreateReportRequestSchema>;
