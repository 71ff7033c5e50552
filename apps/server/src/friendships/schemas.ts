import { z } from '@hono/zod-openapi';

import { createPageSchema, IdSchema, PageQuerySchema, TimeSchema } from '../http/schemas.ts';

const FriendshipStatusSchema = z.enum(['pending', 'accepted']).openapi('FriendshipStatus');

export const FriendshipSchema = z
  .object({
    id: IdSchema,
    code: z.string().describe("The other traveler's code."),
    status: FriendshipStatusSchema,
    direction: z.enum(['incoming', 'outgoing']).openapi('FriendshipDirection'),
    createdAt: TimeSchema,
    acceptedAt: TimeSchema.nullable(),
  })
  .openapi('Friendship');
export type Friendship = z.infer<typeof FriendshipSchema>;

export const FriendshipPageSchema = createPageSchema('FriendshipPage', FriendshipSchema);

export const FriendshipQuerySchema = PageQuerySchema.extend({
  status: FriendshipStatusSchema.optional(),
});
export type FriendshipQuery = z.infer<typeof FriendshipQuerySchema>;

export const CreateFriendshipRequestSchema = z
  .object({ code: z.string() })
  .openapi('CreateFriendshipRequest');
