import { type Config, ConfigSchema, parseConfig } from '../src/config.ts';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/moonline';

/** Supplies the variables that production requires, unless `environment` sets them. */
export function createDevConfig(environment: NodeJS.ProcessEnv): Config {
  return parseConfig(ConfigSchema, {
    DATABASE_URL: DEV_DATABASE_URL,
    RECOVERY_CODE_SECRET: 'development-only-recovery-code-secret',
    TRUSTED_PROXY_COUNT: '0',
    ...environment,
  });
}
