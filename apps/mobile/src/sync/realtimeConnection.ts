import { io } from 'socket.io-client';

import { api } from '../api/api';
import type { Notification } from '../api/generatedApi';
import { runInBackground } from '../logger';
import type { Unsubscribe } from '../services/types';
import { watchState } from '../store/subscriptions';
import { selectIsOnlineInForeground } from './deviceMonitor';
import { presentQueuedPushMessages } from './pushMessages';
import { createRetryTimer } from './retryTimer';
import { connectionResumed, type Runtime } from './runtime';

/** Keeps a Socket.IO connection open while the app is online and in the foreground. */
export function startRealtimeConnection(runtime: Runtime): Unsubscribe {
  const { store } = runtime;
  const { apiUrl, token } = store.getConnection();
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
  const retryTimer = createRetryTimer(updateConnection);
  let wasInterrupted = false;

  function updateConnection(): void {
    if (selectIsOnlineInForeground(store.getState())) {
      socket.connect();
    } else {
      socket.disconnect();
    }
  }

  function handleConnect(): void {
    retryTimer.resetBackoff();
    // The first connection can miss only what happened since the lists loaded, a moment ago.
    store.dispatch(
      wasInterrupted
        ? connectionResumed()
        : api.util.invalidateTags(['Notifications', 'Friendships', 'OwnLogs']),
    );
    wasInterrupted = false;
  }

  function handleInterruption(reason: string | Error): void {
    if (reason === 'io client disconnect') {
      return;
    }
    wasInterrupted = true;
    // Socket.IO stops reconnecting after the server refuses or closes the connection. If the token
    // is the cause, this refetch answers 401 and signs the traveler out.
    if (!socket.active) {
      store.dispatch(api.util.invalidateTags(['Account']));
      retryTimer.scheduleRetry();
    }
  }

  function handleNotification({ logId }: Notification): void {
    store.dispatch(
      api.util.invalidateTags(
        logId
          ? ['Notifications', 'OwnLogs', { type: 'Log', id: logId }]
          : ['Notifications', 'Friendships'],
      ),
    );
    runInBackground('presentQueuedPushMessages', presentQueuedPushMessages(runtime));
  }

  socket.on('connect', handleConnect);
  socket.on('connect_error', handleInterruption);
  socket.on('disconnect', handleInterruption);
  socket.on('notification', handleNotification);
  updateConnection();
  const stopWatching = watchState(store, selectIsOnlineInForeground, updateConnection);

  return () => {
    stopWatching();
    retryTimer.resetBackoff();
    socket.disconnect();
  };
}
