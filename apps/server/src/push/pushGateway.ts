import type { NotificationKind } from '@moonline/domain';

import type { Viewer } from '../auth/viewer.ts';
import type { Database } from '../db/database.ts';
import { deletePushDevice, enqueuePushMessages, upsertPushDevice } from './repository.ts';
import type { PushMessage } from './schemas.ts';

/** `id` is the notification's. A payload never contains the text of a log or a comment. */
export type PushPayload = Omit<PushMessage, 'kind'>;

export interface PushGateway {
  /** Registers the device of the viewer's current session. */
  register(token: string, viewer: Viewer): Promise<void>;
  unregister(viewer: Viewer): Promise<void>;
  /** Sends to each registered device of the traveler. Without one, nothing is sent. */
  send(travelerId: string, kind: NotificationKind, payload: PushPayload): Promise<void>;
}

/** Queues messages in PostgreSQL, from where each device fetches its own. */
export function createQueuePushGateway(db: Database): PushGateway {
  return {
    register: (token, viewer) => upsertPushDevice(db, viewer.sessionId, token),
    unregister: (viewer) => deletePushDevice(db, viewer.sessionId),
    send: (_travelerId, _kind, payload) => enqueuePushMessages(db, payload.id),
  };
}
