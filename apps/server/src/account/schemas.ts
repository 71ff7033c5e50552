import { z } from '@hono/zod-openapi';
import { LANGUAGES } from '@moonline/domain';

import { TimeSchema } from '../http/schemas.ts';

export const LanguageSchema = z.enum(LANGUAGES).openapi('Language');

export const AccountSchema = z
  .object({
    code: z.string(),
    nickname: z.string().nullable(),
    language: LanguageSchema,
    createdAt: TimeSchema,
  })
  .openapi('Account');
export type Account = z.infer<typeof AccountSchema>;

export const UpdateAccountRequestSchema = z
  .object({
    nickname: z.string().nullish().describe('Null or blank text removes the nickname.'),
    language: LanguageSchema.optional(),
  })
  .openapi('UpdateAccountRequest');
export type UpdateAccountRequest = z.infer<typeof UpdateAccountRequestSchema>;

export const RecoveryCodeSchema = z.object({ recoveryCode: z.string() }).openapi('RecoveryCode');
