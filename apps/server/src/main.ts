import { ConfigSchema, parseConfig } from './config.ts';
import { runCommand } from './runCommand.ts';
import { registerShutdownHandler, startServer } from './server.ts';

await runCommand(async () => {
  const server = await startServer(parseConfig(ConfigSchema, process.env));
  registerShutdownHandler(server);
  const { address, port, dependencies } = server;
  dependencies.logger.info({ address, port }, 'Server is listening');
});
