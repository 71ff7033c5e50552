import { z } from '@hono/zod-openapi';

import { createPageSchema, IdSchema, TimeSchema } from '../http/schemas.ts';

const BlockSchema = z.object({ code: z.string(), createdAt: TimeSchema }).openapi('Block');
export type Block = z.infer<typeof BlockSchema>;

export const BlockPageSchema = createPageSchema('BlockPage', BlockSchema);

export const CreateBlockRequestSchema = z
  .union(
    [
      z.strictObject({ code: z.string() }),
      z.strictObject({ logId: IdSchema }),
      z.strictObject({ commentId: IdSchema }),
    ],
    'expected exactly one of code, logId and commentId',
  )
  .openapi('CreateBlockRequest');
export type CreateBlockRequest = z.infer<typeof CreateBlockRequestSchema>;

export const BlockParamsSchema = z.object({ code: z.string() });
