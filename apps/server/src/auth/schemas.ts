import { z } from '@hono/zod-openapi';

import { AccountSchema, LanguageSchema } from '../account/schemas.ts';

export const BeginAccountRequestSchema = z
  .object({ language: LanguageSchema })
  .openapi('BeginAccountRequest');

export const RecoverAccountRequestSchema = z
  .object({ recoveryCode: z.string() })
  .openapi('RecoverAccountRequest');

export const SessionSchema = z
  .object({ token: z.string(), account: AccountSchema })
  .openapi('Session');
export type Session = z.infer<typeof SessionSchema>;

export const NewAccountSessionSchema = z
  .object({ ...SessionSchema.shape, recoveryCode: z.string() })
  .openapi('NewAccountSession');
export type NewAccountSession = z.infer<typeof NewAccountSessionSchema>;
