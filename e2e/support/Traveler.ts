import { randomUUID } from 'node:crypto';

import { getMoonPhase } from '@moonline/domain';

import type {
  CreateLogRequest,
  Log,
  LogPage,
  NewAccountSession,
  Planet,
} from '../../apps/mobile/src/api/generatedApi.ts';
import { getTimestamp, UTC_OFFSET_MINUTES } from './clock.ts';
import { sendRequest } from './sendRequest.ts';

/** An account that acts through the API, to arrange what a test then uses in the app. */
export class Traveler {
  readonly code: string;
  readonly recoveryCode: string;
  readonly token: string;

  constructor(
    private readonly apiUrl: string,
    session: NewAccountSession,
  ) {
    this.code = session.account.code;
    this.recoveryCode = session.recoveryCode;
    this.token = session.token;
  }

  /** The log is public unless `fields` says otherwise. */
  createLog(text: string, fields: Partial<CreateLogRequest> = {}): Promise<Log> {
    const writtenAt = fields.writtenAt ?? getTimestamp();
    return this.sendRequest('POST', '/logs', {
      id: randomUUID(),
      text,
      visibility: 'public',
      region: 'Lisbon, Portugal',
      writtenAt,
      utcOffsetMinutes: UTC_OFFSET_MINUTES,
      moonPhase: getMoonPhase(new Date(writtenAt)),
      ...fields,
    });
  }

  /** Creates "Evening 1." to "Evening <count>.", in that order. */
  async createNumberedLogs(count: number, fields?: Partial<CreateLogRequest>): Promise<void> {
    for (let number = 1; number <= count; number++) {
      await this.createLog(`Evening ${number}.`, fields);
    }
  }

  async listOwnLogs(): Promise<Log[]> {
    return (await this.sendRequest<LogPage>('GET', '/records/mine')).items;
  }

  deleteLog(log: Log): Promise<void> {
    return this.sendRequest('DELETE', `/logs/${log.id}`);
  }

  observeLog(log: Log): Promise<Log> {
    return this.sendRequest('POST', `/logs/${log.id}/observe`);
  }

  saveLog(log: Log): Promise<void> {
    return this.sendRequest('PUT', `/logs/${log.id}/save`);
  }

  reportLog(log: Log): Promise<void> {
    return this.sendRequest('POST', '/reports', {
      targetType: 'log',
      targetId: log.id,
      reason: 'spam',
    });
  }

  createComment(log: Log, text: string): Promise<void> {
    return this.sendRequest('POST', `/logs/${log.id}/comments`, { id: randomUUID(), text });
  }

  requestFriendship(code: string): Promise<void> {
    return this.sendRequest('POST', '/friendships', { code });
  }

  async addFriend(friend: Traveler): Promise<void> {
    await this.requestFriendship(friend.code);
    await friend.requestFriendship(this.code);
  }

  blockTraveler(code: string): Promise<void> {
    return this.sendRequest('POST', '/blocks', { code });
  }

  launchVoyage(fromPlanet: Planet): Promise<void> {
    return this.sendRequest('POST', '/voyage/launch', { fromPlanet });
  }

  private sendRequest<Result = void>(method: string, path: string, body?: object): Promise<Result> {
    return sendRequest(method, this.apiUrl + path, { token: this.token, body });
  }
}
