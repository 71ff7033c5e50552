import type { Server as HttpServer } from 'node:http';

import { createAdapter } from '@socket.io/postgres-adapter';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

import { authenticateToken } from '../auth/service.ts';
import type { Database } from '../db/database.ts';
import type { Notification } from '../notifications/schemas.ts';
import { createAdapterPool } from './adapterPool.ts';

// A client sends nothing but its token.
const MAX_CLIENT_MESSAGE_BYTES = 4096;

type NoEvents = Record<string, never>;

interface ServerEvents {
  notification(notification: Notification): void;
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
  const io = new Server<NoEvents, ServerEvents, NoEvents, { sessionId: string }>({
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

  // Socket.IO treats an empty list of rooms as every socket, so both calls check the length.
  return {
    attach: (httpServer) => io.attach(httpServer),
    emitNotification(sessionIds, notification) {
      if (sessionIds.length > 0) {
        io.to(sessionIds).emit('notification', notification);
      }
    },
    disconnectSessions(sessionIds) {
      if (sessionIds.length > 0) {
        io.in(sessionIds).disconnectSockets(true);
      }
    },
    async close() {
      await io.close();
      await adapterPool.end();
    },
  };
}
