import type { Server as HttpServer } from 'node:http';

import { createAdapter } from '@socket.io/postgres-adapter';
import DataLoader from 'dataloader';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

import { authenticateToken } from '../auth/service.ts';
import type { Database } from '../db/database.ts';
import type { Notification } from '../notifications/schemas.ts';
import { closeAdapterPool, createAdapterPool } from './adapterPool.ts';

// A client sends nothing but its token.
const MAX_CLIENT_MESSAGE_BYTES = 4096;

const PUBLICATION_DELAY_MS = 10;
// This many usually fit in the 8,000 bytes of one NOTIFY.
const MAX_PUBLICATION_SIZE = 16;

type NoEvents = Record<string, never>;

interface ServerEvents {
  notification(notification: Notification): void;
}

interface AddressedNotification {
  sessionIds: string[];
  notification: Notification;
}

interface InterServerEvents {
  notifications(batch: readonly AddressedNotification[]): void;
}

/**
 * Reaches sockets on every API process. Events are addressed to current sessions, so a revoked
 * session receives nothing even if its process missed the order to disconnect it.
 */
export interface SocketServer {
  attach(httpServer: HttpServer): void;
  emitNotification(sessionIds: string[], notification: Notification): void;
  disconnectSessions(sessionIds: string[]): void;
  /** Also closes the attached HTTP server. */
  close(): Promise<void>;
}

export function createSocketServer(
  db: Database,
  databaseUrl: string,
  logger: Logger,
): SocketServer {
  const adapterPool = createAdapterPool(databaseUrl, logger);
  const io = new Server<NoEvents, ServerEvents, InterServerEvents, { sessionId: string }>({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.error({ error }, 'Socket.IO adapter failed'),
    }),
  });

  io.use(async (socket, next) => {
    try {
      const viewer = await authenticateToken(db, socket.handshake.auth.token);
      if (!viewer) {
        return next(new Error('unauthorized'));
      }
      socket.data.sessionId = viewer.sessionId;
      next();
    } catch (error) {
      logger.error({ error }, 'Socket authentication failed');
      // A client reconnects after a closed transport, but not after a refused handshake.
      socket.conn.close();
    }
  });
  io.on('connection', (socket) => socket.join(socket.data.sessionId));

  function emitToLocalSockets(batch: readonly AddressedNotification[]): void {
    for (const { sessionIds, notification } of batch) {
      io.local.to(sessionIds).emit('notification', notification);
    }
  }
  io.on('notifications', emitToLocalSockets);

  // `io.to().emit()` would send one NOTIFY for each notification; this sends one for each batch.
  const publisher = new DataLoader<AddressedNotification, void>(
    async (batch) => {
      emitToLocalSockets(batch);
      io.serverSideEmit('notifications', batch);
      return batch.map(() => undefined);
    },
    {
      cache: false,
      maxBatchSize: MAX_PUBLICATION_SIZE,
      batchScheduleFn: (publishBatch) => setTimeout(publishBatch, PUBLICATION_DELAY_MS),
    },
  );
  let lastPublication = Promise.resolve();

  // Socket.IO treats an empty list of rooms as every socket, so both calls check the length.
  return {
    attach: (httpServer) => io.attach(httpServer),
    emitNotification(sessionIds, notification) {
      if (sessionIds.length > 0) {
        lastPublication = publisher.load({ sessionIds, notification });
      }
    },
    disconnectSessions(sessionIds) {
      if (sessionIds.length > 0) {
        io.in(sessionIds).disconnectSockets(true);
      }
    },
    async close() {
      await io.close();
      await lastPublication;
      await closeAdapterPool(adapterPool);
    },
  };
}
