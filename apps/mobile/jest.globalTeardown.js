const { once } = require('node:events');

/** The server drops its database and exits when its stdin closes. */
async function stopTestServer(serverProcess) {
  if (serverProcess.exitCode === null && serverProcess.signalCode === null) {
    serverProcess.stdin.end();
    await once(serverProcess, 'exit');
  }
}

module.exports = async function stopTestServers() {
  await Promise.all(globalThis.testServerProcesses.map(stopTestServer));
};
