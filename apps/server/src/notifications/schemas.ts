import { z } from '@hono/zod-openapi';
import { NOTIFICATION_KINDS } from '@moonline/domain';

import { createPageSchema, IdSchema, TimeSchema } from '../http/schemas.ts';

export const NotificationSchema = z
  .object({
    id: IdSchema,
    kind: z.enum(NOTIFICATION_KINDS).openapi('NotificationKind'),
    actorCode: z.string(),
    logId: IdSchema.nullable(),
    logExcerpt: z.string().nullable(),
    isRead: z.boolean(),
    createdAt: TimeSchema,
  })
  .openapi('Notification');
export type Notification = z.infer<typeof NotificationSchema>;

export const NotificationPageSchema = createPageSchema('NotificationPage', NotificationSchema);
