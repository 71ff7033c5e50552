const { spawn } = require('node:child_process');
const { dirname } = require('node:path');
const { createInterface } = require('node:readline');
const { pathToFileURL } = require('node:url');

const SERVER_DIRECTORY = dirname(require.resolve('../server/package.json'));
const CLOCK_MODULE_URL = pathToFileURL(require.resolve('./src/test-utils/clock.ts')).href;

function spawnTestServer() {
  return spawn(
    process.execPath,
    ['--import', 'tsx', '--import', CLOCK_MODULE_URL, 'dev/testServer.ts'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, PORT: '0' },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
}

async function readServerUrl(serverProcess) {
  for await (const line of createInterface(serverProcess.stdout)) {
    return line;
  }
  throw new Error('dev/testServer.ts exited before it printed its URL; its error is above');
}

/** Starts one API process on a temporary database for each Jest worker. */
module.exports = async function startTestServers({ maxWorkers }) {
  // A zone far from UTC, so that code which confuses the two fails on every machine.
  process.env.TZ = 'America/Los_Angeles';
  globalThis.testServerProcesses = Array.from({ length: maxWorkers }, spawnTestServer);
  const urls = await Promise.all(globalThis.testServerProcesses.map(readServerUrl));
  process.env.TEST_SERVER_URLS = urls.join();
};
