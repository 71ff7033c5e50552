import { z } from '@hono/zod-openapi';

import { createPageSchema } from '../http/schemas.ts';
import { LogOrVeiledLogSchema, VeiledLogSchema } from '../logs/schemas.ts';

export const FeedPageSchema = createPageSchema('FeedPage', LogOrVeiledLogSchema);

export const OldestVeiledLogSchema = z
  .object({ log: z.union([VeiledLogSchema, z.null()]) })
  .openapi('OldestVeiledLog');
