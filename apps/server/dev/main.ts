import { runCommand } from '../src/runCommand.ts';
import { registerShutdownHandler, startServer } from '../src/server.ts';
import { createDevConfig } from './config.ts';
import { allowBrowserPreview } from './cors.ts';
import { createDevDatabaseIfMissing } from './databases.ts';

await runCommand(async () => {
  const config = createDevConfig({ LOG_LEVEL: 'warn', ...process.env });
  await createDevDatabaseIfMissing();
  const server = await startServer(config, { middleware: [allowBrowserPreview] });
  registerShutdownHandler(server);
  console.log(`Moonline API: http://localhost:${server.port}`);
});
