import { resolve } from 'node:path';

import { z } from 'zod';

const IntegerSchema = z
  .string()
  .regex(/^\d+$/, 'expected a non-negative integer')
  .transform(Number);

/** The variables that the command-line tools need. */
export const StorageConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  MEDIA_DIRECTORY: z
    .string()
    .default('.data/media')
    .transform((path) => resolve(path)),
});

export const ConfigSchema = StorageConfigSchema.extend({
  RECOVERY_CODE_SECRET: z.string().min(32),
  TRUSTED_PROXY_COUNT: IntegerSchema,
  HOST: z.string().optional(),
  PORT: IntegerSchema.pipe(z.number().max(65_535)).default(3000),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  DATABASE_POOL_SIZE: IntegerSchema.pipe(z.number().min(1)).default(10),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
export type Config = z.infer<typeof ConfigSchema>;

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
export function parseConfig<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'required' : undefined),
  });
  if (!result.success) {
    const messages = result.error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${messages.join('; ')}`);
  }
  return result.data;
}
