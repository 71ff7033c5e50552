import { describe, expect, test } from 'vitest';

import { FakePushGateway } from '../../../dev/fakePushGateway.ts';
import { runConcurrently } from '../../test-utils/fixtures.ts';
import { connectSocket } from '../../test-utils/sockets.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

describe('the queue gateway', () => {
  const api = setUpTestApi();

  async function createQueuedMessage() {
    const [author, observer] = await api.createTravelers(2);
    await author.registerPushToken();
    return { author, observer, log: await observer.observeLog((await author.createLog()).id) };
  }

  test('delivers a message that has no log text', async () => {
    const { author, observer, log } = await createQueuedMessage();
    const [id] = await author.listIds('/notifications');

    expect(await author.dequeuePushMessages()).toEqual([
      { id, kind: 'first_observation', actorCode: observer.code, logId: log.id },
    ]);
  });

  test('delivers a message once to simultaneous requests', async () => {
    const { author } = await createQueuedMessage();

    const batches = await runConcurrently(5, () => author.dequeuePushMessages());

    expect(batches.flat()).toHaveLength(1);
  });

  test('keeps the queue when the device registers again', async () => {
    const { author } = await createQueuedMessage();

    await author.registerPushToken('rotated-token');

    expect(await author.dequeuePushMessages()).toHaveLength(1);
  });

  test('queues for each registered device and for no other', async () => {
    const [requester, phone] = await api.createTravelers(2);
    const devices = [phone, await phone.createSession(), await phone.createSession()];
    await devices[0].registerPushToken('first');
    await devices[1].registerPushToken('second');

    await requester.requestFriendship(phone);

    const batches = await Promise.all(devices.map((device) => device.dequeuePushMessages()));
    expect(batches.map((batch) => batch.length)).toEqual([1, 1, 0]);
  });

  test.each([
    ['DELETE', '/account/push-token'],
    ['POST', '/notifications/read'],
    ['DELETE', '/logs/:id'],
  ])('drops the message after %s %s', async (method, path) => {
    const { author, log } = await createQueuedMessage();

    await author.callApi(method, path.replace(':id', log.id));

    expect(await author.dequeuePushMessages()).toEqual([]);
  });

  test('has queued the message when the socket event arrives', async () => {
    const [requester, addressee] = await api.createTravelers(2);
    await addressee.registerPushToken();
    const { socket } = await connectSocket(api.baseUrl, addressee.token);
    const messages = new Promise((resolve) =>
      socket.once('notification', () => resolve(addressee.dequeuePushMessages())),
    );

    await requester.requestFriendship(addressee);

    expect(await messages).toMatchObject([{ kind: 'friend_request' }]);
  });
});

describe('another gateway', () => {
  const pushGateway = new FakePushGateway();
  const api = setUpTestApi({ pushGateway });

  test('receives the registered token, the kind and a payload without text', async () => {
    const { author, observer, log } = await api.createObservedLog();
    await author.registerPushToken('author-token');

    await observer.createComment(log.id);

    expect(pushGateway.sentMessages).toEqual([
      {
        token: 'author-token',
        kind: 'comment',
        payload: { id: expect.any(String), actorCode: observer.code, logId: log.id },
      },
    ]);
  });
});

describe('a failing gateway', () => {
  class FailingPushGateway extends FakePushGateway {
    override async send() {
      throw new Error('gateway is unreachable');
    }
  }
  const api = setUpTestApi({ pushGateway: new FailingPushGateway() });

  test('does not fail the request that caused the notification', async () => {
    const { log } = await api.createObservedLog();

    expect(log.state).toBe('observed');
  });
});
