import { getMoonPhase, type Language } from '@moonline/domain';
import { act } from '@testing-library/react-native';

import { createUuid } from '../../dev/fakes/createUuid';
import { FakePhotoService } from '../../dev/fakes/fakePhotoService';
import type {
  Comment,
  CreateLogRequest,
  Friendship,
  Log,
  LogPage,
  NewAccountSession,
  ReportTargetType,
  UploadedPhoto,
} from '../api/generatedApi';
import { createAuthorizationHeaders } from '../api/httpClient';
import { serverClient } from './network';

/** Runs inside `act`, because a rendered app keeps receiving events while the test waits. */
async function sendRequest<Data>(token: string | null, route: string, data?: unknown) {
  const [method, url] = route.split(' ');
  const headers = createAuthorizationHeaders(token);
  const response = await act(() => serverClient.request<Data>({ method, url, data, headers }));
  return response.data;
}

/** An account that a test drives through the API, as if from another phone. */
export class TestTraveler {
  constructor(
    readonly code: string,
    readonly token: string,
    readonly recoveryCode: string,
  ) {}

  sendRequest<Data>(route: string, data?: unknown) {
    return sendRequest<Data>(this.token, route, data);
  }

  createLog(fields: Partial<CreateLogRequest> = {}) {
    return this.sendRequest<Log>('POST /logs', {
      id: createUuid(),
      text: 'Rain again',
      visibility: 'public',
      region: 'Lisbon, Portugal',
      writtenAt: new Date().toISOString(),
      utcOffsetMinutes: -new Date().getTimezoneOffset(),
      moonPhase: getMoonPhase(new Date()),
      ...fields,
    });
  }

  /** Creates the logs "Line 1" to "Line `count`", in that order. */
  async createLogs(count: number, fields: Partial<CreateLogRequest> = {}) {
    for (let number = 1; number <= count; number += 1) {
      await this.createLog({ text: `Line ${number}`, ...fields });
    }
  }

  /** Resolves to the `photoUrl` of a new upload. */
  async uploadPhoto() {
    const photos = new FakePhotoService();
    photos.storedFilenames.add('photo.png');
    const form = await photos.createUploadForm('photo.png');
    return (await this.sendRequest<UploadedPhoto>('POST /media', form)).photoUrl;
  }

  /** Latest written first. */
  async listOwnLogs(cursor?: string): Promise<Log[]> {
    const { items, nextCursor } = await this.sendRequest<LogPage>(
      cursor ? `GET /records/mine?cursor=${cursor}` : 'GET /records/mine',
    );
    return nextCursor ? [...items, ...(await this.listOwnLogs(nextCursor))] : items;
  }

  getLog(logId: string) {
    return this.sendRequest<Log>(`GET /logs/${logId}`);
  }

  observeLog(logId: string) {
    return this.sendRequest<Log>(`POST /logs/${logId}/observe`);
  }

  deleteLog(logId: string) {
    return this.sendRequest(`DELETE /logs/${logId}`);
  }

  createComment(logId: string, text = 'Same here') {
    return this.sendRequest<Comment>(`POST /logs/${logId}/comments`, { id: createUuid(), text });
  }

  requestFriendship({ code }: TestTraveler) {
    return this.sendRequest<Friendship>('POST /friendships', { code });
  }

  /** Replaces the recovery code from a second session, which revokes this one. */
  async revokeSession() {
    const { token } = await sendRequest<NewAccountSession>(null, 'POST /auth/recover', {
      recoveryCode: this.recoveryCode,
    });
    return sendRequest<{ recoveryCode: string }>(token, 'POST /account/recovery-code');
  }
}

export async function createTraveler(language: Language = 'en') {
  const session = await sendRequest<NewAccountSession>(null, 'POST /auth/begin', { language });
  return new TestTraveler(session.account.code, session.token, session.recoveryCode);
}

export async function createTravelers(count: number) {
  const travelers: TestTraveler[] = [];
  while (travelers.length < count) {
    travelers.push(await createTraveler());
  }
  return travelers;
}

export async function createFriend(traveler: TestTraveler) {
  const friend = await createTraveler();
  await traveler.requestFriendship(friend);
  await friend.requestFriendship(traveler);
  return friend;
}

/** Creates a public log by `author` that a new traveler has observed. */
export async function createObservedLog(author: TestTraveler, fields?: Partial<CreateLogRequest>) {
  const { id } = await author.createLog(fields);
  return (await createTraveler()).observeLog(id);
}

export async function hideByReports(targetType: ReportTargetType, targetId: string) {
  for (const reporter of await createTravelers(3)) {
    await reporter.sendRequest('POST /reports', { targetType, targetId, reason: 'spam' });
  }
}
