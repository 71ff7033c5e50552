import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import type { Notification } from '../notifications/schemas.ts';

/** Connects a socket for the rest of the test. Rejects if the server refuses the handshake. */
export async function connectSocket(baseUrl: string, token: unknown) {
  const socket = io(baseUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 200,
  });
  const notifications: Notification[] = [];
  socket.on('notification', (notification) => notifications.push(notification));
  onTestFinished(() => void socket.close());
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return { socket, notifications };
}
