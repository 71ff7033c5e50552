import { screen } from '@testing-library/react-native';

import {
  createSignedInDevice,
  dumpStorage,
  setOnline,
  tapNotification,
} from '../../test-utils/devices';
import {
  getButton,
  pressButton,
  pressButtons,
  scrollToRow,
  submitReport,
} from '../../test-utils/interactions';
import { proxy, waitForNetworkIdle } from '../../test-utils/network';
import {
  closeApp,
  launchApp,
  renderTab,
  restartApp,
  restartAppOffline,
} from '../../test-utils/renderApp';
import { renderOwnLog } from '../../test-utils/renderLogDetail';
import { createFriend, createObservedLog, createTraveler } from '../../test-utils/testTraveler';
import { CACHE_KEY } from '../storageKeys';

async function renderSkyWithLog() {
  const log = await createObservedLog(await createTraveler());
  await (await createTraveler()).createComment(log.id, 'Same here');
  return { log, ...(await renderTab('Sky')) };
}

test('a cold start shows the cached Sky before any response', async () => {
  const { log, device } = await renderSkyWithLog();
  proxy.holdRequests('*');
  proxy.interruptRealtime();

  await restartApp(device);

  expect(screen.getByText(log.text)).toBeOnTheScreen();
});

describe('after an offline launch', () => {
  test('Sky shows its last cards marked "offline"', async () => {
    const { log, device } = await renderSkyWithLog();

    await restartAppOffline(device);

    expect(screen.getByText(log.text)).toBeOnTheScreen();
    expect(screen.getByText('offline')).toBeOnTheScreen();
  });

  test('a second offline launch still shows them', async () => {
    const { log, device } = await renderSkyWithLog();
    await restartAppOffline(device);

    await restartApp(device);

    expect(screen.getByText(log.text)).toBeOnTheScreen();
  });

  test('a log opens with the comments that were last seen', async () => {
    const { device } = await renderSkyWithLog();
    await pressButton(/^Rain again/);
    await screen.findByText('Same here');
    await restartAppOffline(device);

    await pressButton(/^Rain again/);

    expect(await screen.findByText('Same here')).toBeOnTheScreen();
  });

  test.each([
    [['Records'], 'Rain again'],
    [['Records', /^Rain again/], 'Full moon · Mar 14, 2025'],
    [['Voyage'], '1/10'],
    [['Traveler', 'Friends'], /^since/],
  ])('%p opens although it was never visited', async (buttonNames, expectedText) => {
    const traveler = await createTraveler();
    await traveler.createLog();
    await createFriend(traveler);
    const { device } = await renderTab('Sky', { traveler });
    await restartAppOffline(device);

    await pressButtons(...buttonNames);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a Sky with no cache loads on reconnect', async () => {
    const device = await createSignedInDevice(await createTraveler());
    device.connectivity.setOnline(false);
    await launchApp(device);
    await screen.findByText("This will load when you're back online.");

    await setOnline(device, true);

    expect(await screen.findByText('The sky is quiet tonight.')).toBeOnTheScreen();
  });
});

describe('eviction', () => {
  test.each([
    ['a report', () => submitReport('Spam')],
    ['a block', () => pressButtons('Block author', 'Block')],
  ])(
    '%s removes the log and its comments from storage without a refetch',
    async (_name, removeLog) => {
      const { device } = await renderSkyWithLog();
      await pressButton(/^Rain again/);
      await screen.findByText('Same here');
      proxy.failRequests('GET /feed');
      await pressButton('Log actions');

      await removeLog();

      await screen.findByTestId('feed-list');
      await closeApp();
      expect(dumpStorage(device)).not.toMatch(/Rain again|Same here/);
    },
  );

  test('a deletion removes the log from storage without a refetch', async () => {
    const { log, device } = await renderOwnLog();
    proxy.failRequests('GET /records/mine');

    await pressButtons('Log actions', 'Delete', 'Delete');

    await screen.findByText('No logs yet');
    await closeApp();
    expect(dumpStorage(device)).not.toContain(log.text);
  });

  test('a deleted log does not reappear when its notification is tapped offline', async () => {
    const { log, device } = await renderOwnLog();
    await pressButtons('Log actions', 'Delete', 'Delete');
    await screen.findByText('No logs yet');
    await setOnline(device, false);

    await tapNotification(device, log.id);

    await waitForNetworkIdle();
    expect(getButton('Back')).toBeOnTheScreen();
    expect(screen.queryByText(log.text)).not.toBeOnTheScreen();
  });
});

test('stores at most three pages of a list', async () => {
  const traveler = await createTraveler();
  await traveler.createLogs(61, { visibility: 'private' });
  const { device } = await renderTab('Records', { traveler });
  for (const rowIndex of [14, 34, 54]) {
    await scrollToRow('record-list', rowIndex);
    await waitForNetworkIdle();
  }
  await screen.findByText('Line 1');

  await closeApp();

  expect(device.storage.items.get(CACHE_KEY).match(/Line \d+/g)).toHaveLength(60);
});
