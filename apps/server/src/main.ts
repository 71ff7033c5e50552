import { ConfigSchema, parseConfig } from './config.ts';
import { runCommand } from './runCommand.ts';
import { registerShutdownHandler, startServer } from './server.ts';

await runCommand(async () => {
  registerShutdownHandler(await startServer(parseConfig(ConfigSchema, process.env)));
});
