import { migrateDatabase } from '../src/migrations.ts';
import { runCommand } from '../src/runCommand.ts';
import { createDevConfig } from './config.ts';
import { createDevDatabaseIfMissing } from './databases.ts';
import { seedDatabase } from './seed/seedDatabase.ts';
import { TEST_LOGINS } from './seed/travelers.ts';

await runCommand(async () => {
  const config = createDevConfig(process.env);
  await createDevDatabaseIfMissing();
  await migrateDatabase(config.DATABASE_URL);
  const isInserted = await seedDatabase(config);

  console.log(isInserted ? 'Added the demo data.' : 'The demo data is already present.');
  console.log('Choose "I have a recovery code" in the app and enter one of these:\n');
  for (const { recoveryCode, code, description } of TEST_LOGINS) {
    console.log(`  ${recoveryCode}  ${code}  ${description}`);
  }
});
