import { z } from '@hono/zod-openapi';

import { NotificationSchema } from '../notifications/schemas.ts';

export const RegisterPushTokenRequestSchema = z
  .object({
    pushToken: z
      .string()
      .regex(/^[ -~]{1,4096}$/)
      .describe("The platform's device token, or an installation id."),
  })
  .openapi('RegisterPushTokenRequest');

const PushMessageSchema = NotificationSchema.pick({
  id: true,
  kind: true,
  actorCode: true,
  logId: true,
}).openapi('PushMessage');
export type PushMessage = z.infer<typeof PushMessageSchema>;

export const PushMessageListSchema = z
  .object({ items: z.array(PushMessageSchema) })
  .openapi('PushMessageList');
