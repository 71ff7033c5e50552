import type { NotificationKind } from '@moonline/domain';

import type { Viewer } from '../src/auth/viewer.ts';
import type { PushGateway, PushPayload } from '../src/push/pushGateway.ts';

interface SentMessage {
  token: string;
  kind: NotificationKind;
  payload: PushPayload;
}

/** Records what would be sent to each registered token, and delivers nothing. */
export class FakePushGateway implements PushGateway {
  readonly sentMessages: SentMessage[] = [];
  readonly #devicesBySessionId = new Map<string, { travelerId: string; token: string }>();

  async register(token: string, viewer: Viewer): Promise<void> {
    this.#devicesBySessionId.set(viewer.sessionId, { travelerId: viewer.id, token });
  }

  async unregister(viewer: Viewer): Promise<void> {
    this.#devicesBySessionId.delete(viewer.sessionId);
  }

  async send(travelerId: string, kind: NotificationKind, payload: PushPayload): Promise<void> {
    for (const device of this.#devicesBySessionId.values()) {
      if (device.travelerId === travelerId) {
        this.sentMessages.push({ token: device.token, kind, payload });
      }
    }
  }
}
