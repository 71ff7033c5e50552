import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

/** Starts a loopback TCP proxy to the test's database, through which the test injects faults. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const upstreamAddress = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const connections: { client: Socket; upstream: Socket }[] = [];
  let isAccepting = true;
  let lostResponseMarker: string | undefined;

  const server = createServer({ noDelay: true }, (client) => {
    if (!isAccepting) {
      return client.destroy();
    }
    const upstream = connect(upstreamAddress);
    connections.push({ client, upstream });
    pipeline(client, upstream, client, () => upstream.destroy());
    client.on('data', (chunk) => {
      if (lostResponseMarker && chunk.includes(lostResponseMarker)) {
        lostResponseMarker = undefined;
        upstream.unpipe(client);
        upstream.once('data', () => client.destroy()).resume();
      }
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  const proxy = {
    databaseUrl: url.href,
    /** Closes every connection, and each new one until `endOutage`. */
    startOutage() {
      isAccepting = false;
      connections.splice(0).forEach(({ client }) => client.destroy());
    },
    endOutage() {
      isAccepting = true;
    },
    /** The open connections stay open and never answer again, as after a network partition. */
    stallConnections() {
      connections.forEach(({ client, upstream }) => upstream.unpipe(client));
    },
    /** Lets the next statement that contains `marker` run, and closes its connection unanswered. */
    dropResponseTo(marker: string) {
      lostResponseMarker = marker;
    },
  };
  onTestFinished(() => {
    proxy.startOutage();
    server.close();
  });
  return proxy;
}
