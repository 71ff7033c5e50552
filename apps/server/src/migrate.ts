import { parseConfig, StorageConfigSchema } from './config.ts';
import { migrateDatabase } from './migrations.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  await migrateDatabase(parseConfig(StorageConfigSchema, process.env).DATABASE_URL);
  console.log('The database schema is up to date.');
});
