import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { pollPushMessages } from '../../application/startup';
import type { PermissionStatus } from '../../services/types';
import {
  createDevice,
  createSignedInDevice,
  suspendAndResumeApp,
  tapNotification,
} from '../../test-utils/devices';
import {
  enterText,
  findButton,
  postLog,
  pressButton,
  pressButtons,
  selectRadio,
} from '../../test-utils/interactions';
import {
  proxy,
  waitForNetworkIdle,
  waitForRealtimeConnection,
  waitForRequest,
} from '../../test-utils/network';
import {
  closeApp,
  launchApp,
  renderFromTab,
  renderTab,
  restartApp,
} from '../../test-utils/renderApp';
import { createTraveler, createTravelers } from '../../test-utils/testTraveler';

const REGISTER_ROUTE = 'PUT /account/push-token';

async function renderWithPermission(status: PermissionStatus, deviceToken: string | null = null) {
  const [traveler, actor] = await createTravelers(2);
  const log = await traveler.createLog();
  const device = await createSignedInDevice(traveler);
  device.notifications.permission.status = status;
  device.notifications.deviceToken = deviceToken;
  return { actor, log, ...(await renderTab('Sky', { traveler, device })) };
}

function listRegisteredTokens() {
  return proxy.listRequests(REGISTER_ROUTE).map(({ body }) => JSON.parse(body).pushToken);
}

function listPresentedBodies({ notifications }: FakeServices) {
  return notifications.presentedNotifications.map(({ body }) => body);
}

describe('the permission prompt', () => {
  test.each([
    { name: 'a private log', visibility: undefined, expectedCount: 0 },
    { name: 'a public log', visibility: 'Public', expectedCount: 1 },
  ] as const)('appears $expectedCount times after $name', async ({ visibility, expectedCount }) => {
    const { device } = await renderTab('Write');

    await postLog('Rain again', visibility);

    await screen.findByTestId('record-list');
    expect(device.notifications.promptCount).toBe(expectedCount);
  });

  test('appears after the first friend request only', async () => {
    const { device } = await renderFromTab('Traveler', 'Friends');
    device.notifications.permission.promptAnswer = 'undetermined';

    for (const { code } of await createTravelers(2)) {
      await enterText("Friend's code", code);
      await pressButton('Send request');
      await findButton(`Cancel, ${code}`);
    }

    expect(device.notifications.promptCount).toBe(1);
  });
});

describe('registration', () => {
  test('sends the device token and enables background polling', async () => {
    const { device } = await renderWithPermission('granted', 'device-token');

    expect(listRegisteredTokens()).toEqual(['device-token']);
    expect(device.backgroundPolling.isEnabled).toBe(true);
  });

  test('sends one stable installation id when the platform has no token', async () => {
    const { device } = await renderWithPermission('granted');

    await restartApp(device);

    await waitForRealtimeConnection();
    const [installationId] = listRegisteredTokens();
    expect(listRegisteredTokens()).toEqual([expect.any(String), installationId]);
  });

  test('ends when the permission is revoked in Settings', async () => {
    const { device } = await renderWithPermission('granted');
    device.notifications.permission.status = 'denied';

    await suspendAndResumeApp(device);

    await waitForRequest('DELETE /account/push-token');
    expect(device.backgroundPolling.isEnabled).toBe(false);
  });
});

test('a realtime event presents a notification that names the log but not its text', async () => {
  const { actor, log, device } = await renderWithPermission('granted');

  await actor.observeLog(log.id);

  await waitFor(() =>
    expect(device.notifications.presentedNotifications).toEqual([
      {
        id: expect.any(String),
        title: 'Moonline',
        body: `${actor.code} first observed your log`,
        target: { logId: log.id },
      },
    ]),
  );
});

test('the realtime event, the background task and a restart present a message once', async () => {
  const { actor, traveler, device } = await renderWithPermission('granted');

  await actor.requestFriendship(traveler);
  await act(() => pollPushMessages(device));
  await findButton('Activity, unread');
  await waitForNetworkIdle();
  await restartApp(device);
  await waitForRealtimeConnection();

  expect(listPresentedBodies(device)).toEqual([`${actor.code} wants to be friends`]);
});

test('after a denial, nothing is registered or presented and Activity still updates', async () => {
  const { actor, log, device } = await renderWithPermission('denied');

  await actor.observeLog(log.id);

  await findButton('Activity, unread');
  await waitForNetworkIdle();
  expect(listRegisteredTokens()).toEqual([]);
  expect(listPresentedBodies(device)).toEqual([]);
});

test('opening Activity dismisses the presented notifications', async () => {
  const { actor, log, device } = await renderWithPermission('granted');
  await actor.observeLog(log.id);
  await waitFor(() => expect(listPresentedBodies(device)).toHaveLength(1));

  await pressButton('Activity, unread');

  await waitFor(() => expect(listPresentedBodies(device)).toEqual([]));
});

describe('the background task', () => {
  test('presents what happened while the app was closed, in order', async () => {
    const { actor, log, device } = await renderWithPermission('granted');
    await closeApp();
    await actor.observeLog(log.id);
    await actor.createComment(log.id);

    // The server queues a message after it has answered the request that caused it.
    await waitFor(async () => {
      await pollPushMessages(device);
      expect(listPresentedBodies(device)).toEqual([
        `${actor.code} first observed your log`,
        `${actor.code} commented`,
      ]);
    });
  });

  test("uses the traveler's language", async () => {
    const { actor, log, device } = await renderWithPermission('granted');
    await pressButtons('Traveler', 'Language, English');
    await selectRadio('한국어');
    await closeApp();
    await actor.observeLog(log.id);

    await waitFor(async () => {
      await pollPushMessages(device);
      expect(listPresentedBodies(device)).toEqual([expect.stringContaining('관측')]);
    });
  });

  test('sends no request while signed out', async () => {
    const device = createDevice();
    device.notifications.permission.status = 'granted';

    await pollPushMessages(device);

    expect(proxy.requests).toEqual([]);
  });
});

describe('a tap', () => {
  test('opens Friends for a friend request', async () => {
    const { device } = await renderWithPermission('granted');

    await tapNotification(device, null);

    expect(await screen.findByText('Add someone you know')).toBeOnTheScreen();
  });

  test('opens the log from a cold start, with Sky behind it', async () => {
    const traveler = await createTraveler();
    const log = await traveler.createLog();
    const device = await createSignedInDevice(traveler);
    await tapNotification(device, log.id);

    await launchApp(device);

    expect(await screen.findByText(log.text)).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByTestId('feed-list')).toBeOnTheScreen();
  });
});
