import { setTimeout } from 'node:timers/promises';

import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';

import { createPool } from '../db/connection.ts';

// One connection listens and the others publish.
const ADAPTER_POOL_SIZE = 3;
const CLOSE_TIMEOUT_MS = 1000;

/**
 * Creates the pool of the Socket.IO adapter. The adapter replaces a lost LISTEN connection without
 * releasing it, so each database outage would otherwise use up one slot of the pool.
 */
export function createAdapterPool(databaseUrl: string, logger: Logger): Pool {
  const pool = createPool(databaseUrl, logger, ADAPTER_POOL_SIZE);
  const acquiredClients = new WeakSet<PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    });
  });
  return pool;
}

/** Has a timeout, because an adapter that is closed while it connects keeps its connection. */
export async function closeAdapterPool(pool: Pool): Promise<void> {
  await Promise.race([pool.end(), setTimeout(CLOSE_TIMEOUT_MS, undefined, { ref: false })]);
}
