import { ApiClient } from './apiClient.ts';
import { buildCommentRequest, buildLogRequest, buildPhotoForm, createImage } from './fixtures.ts';

interface Credentials {
  token: string;
  recoveryCode: string;
  account: { code: string };
}

/** A signed-in traveler. Its named actions throw unless they succeed. */
export class TestTraveler extends ApiClient {
  readonly code: string;
  readonly token: string;
  readonly recoveryCode: string;

  constructor(baseUrl: string, { token, recoveryCode, account }: Credentials) {
    super(baseUrl, { Authorization: `Bearer ${token}` });
    this.code = account.code;
    this.token = token;
    this.recoveryCode = recoveryCode;
  }

  static async beginAccount(baseUrl: string) {
    return new TestTraveler(
      baseUrl,
      await new ApiClient(baseUrl).callApi('POST', '/auth/begin', { language: 'en' }),
    );
  }

  /** Signs in to the same account from another device. */
  async createSession() {
    const { recoveryCode } = this;
    const session = await this.callApi('POST', '/auth/recover', { recoveryCode });
    return new TestTraveler(this.baseUrl, { ...session, recoveryCode });
  }

  /** Returns a client of this session for another API process. */
  switchServer(baseUrl: string) {
    return new TestTraveler(baseUrl, { ...this, account: { code: this.code } });
  }

  deleteAccount() {
    return this.callApi('DELETE', '/account');
  }

  createLog(overrides?: Record<string, unknown>) {
    return this.callApi('POST', '/logs', buildLogRequest(overrides));
  }

  getLog(logId: string) {
    return this.callApi('GET', `/logs/${logId}`);
  }

  updateLog(logId: string, changes: Record<string, unknown>) {
    return this.callApi('PATCH', `/logs/${logId}`, changes);
  }

  deleteLog(logId: string) {
    return this.callApi('DELETE', `/logs/${logId}`);
  }

  observeLog(logId: string) {
    return this.callApi('POST', `/logs/${logId}/observe`);
  }

  likeLog(logId: string) {
    return this.callApi('PUT', `/logs/${logId}/like`);
  }

  saveLog(logId: string) {
    return this.callApi('PUT', `/logs/${logId}/save`);
  }

  createComment(logId: string, text?: string) {
    return this.callApi('POST', `/logs/${logId}/comments`, buildCommentRequest(text));
  }

  listComments(logId: string) {
    return this.listItems(`/logs/${logId}/comments`);
  }

  async uploadPhoto(bytes?: Buffer): Promise<string> {
    const form = buildPhotoForm(bytes ?? (await createImage().jpeg().toBuffer()));
    return (await this.callApi('POST', '/media', form)).photoUrl;
  }

  requestFriendship(other: TestTraveler) {
    return this.callApi('POST', '/friendships', { code: other.code });
  }

  async addFriend(other: TestTraveler) {
    const friendship = await this.requestFriendship(other);
    await other.callApi('POST', `/friendships/${friendship.id}/accept`);
    return friendship;
  }

  createBlock(target: { code: string } | { logId: string } | { commentId: string }) {
    return this.callApi('POST', '/blocks', target);
  }

  createReport(targetType: 'log' | 'comment', targetId: string, reason = 'abuse') {
    return this.callApi('POST', '/reports', { targetType, targetId, reason });
  }

  registerPushToken(pushToken = 'device-token') {
    return this.callApi('PUT', '/account/push-token', { pushToken });
  }

  async dequeuePushMessages() {
    return (await this.callApi('POST', '/push-messages/dequeue')).items;
  }
}
