import { userInfo } from 'node:os';
import { parseArgs } from 'node:util';

import { parseConfig, StorageConfigSchema } from './config.ts';
import { checkConnection } from './db/connection.ts';
import { createDatabasePool } from './db/database.ts';
import { createLogger } from './logger.ts';
import { openPhotoStore } from './media/photoStore.ts';
import { runReviewCommand, USAGE } from './review/command.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, operator: { type: 'string' } },
    allowPositionals: true,
  });
  if (values.help) {
    return console.log(USAGE);
  }

  const config = parseConfig(StorageConfigSchema, process.env);
  await checkConnection(config.DATABASE_URL);
  const logger = createLogger('warn', process.stderr);
  const db = createDatabasePool(config.DATABASE_URL, logger);
  const photoStore = await openPhotoStore(config.MEDIA_DIRECTORY);
  const operator = values.operator ?? userInfo().username;
  console.log(await runReviewCommand({ db, photoStore }, operator, positionals));
  await db.$client.end();
});
