import { CACHE_KEY } from '../../apps/mobile/src/store/storageKeys.ts';
import type { App } from '../support/App.ts';
import { test } from './fixtures.ts';

/** Opens each screen that loads from the server, starting at Sky, and yields its name. */
async function* visitScreens(app: App) {
  const { t } = app;
  yield 'sky' as const;
  await app
    .getButton(t('activity.title'))
    .or(app.getButton(t('sky.unreadActivity')))
    .click();
  yield 'activity' as const;
  await app.navigateBack();
  await app.openTab('voyage');
  yield 'voyage' as const;
  await app.openTab('records');
  yield 'records' as const;
  await app.pressButton(t('calendar.title'));
  yield 'calendar' as const;
  await app.navigateBack();
  await app.openTravelerItem(t('friends.title'));
  yield 'friends' as const;
  await app.navigateBack();
  await app.pressButton(t('blocked.title'));
  yield 'blocked' as const;
  await app.navigateBack();
}

async function restartWithoutCache({ page, device }: App): Promise<void> {
  await page.addInitScript((key) => localStorage.removeItem(key), `storage.${CACHE_KEY}`);
  await device.restartApp();
}

test('lists loading', async ({ startCapture, traveler }) => {
  const { app, screenshots, t, device, page } = await startCapture(traveler);
  // The requests would otherwise time out before the last screen is captured.
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { value: 0, writable: true }),
  );
  await device.suspendRequests();
  await restartWithoutCache(app);
  for await (const screen of visitScreens(app)) {
    await screenshots.captureState(
      `${screen}-loading`,
      page.getByRole('progressbar', { name: t('common.loading') }).locator('div'),
    );
  }
});

test('lists failed', async ({ startCapture, traveler }) => {
  const { app, screenshots, t, device } = await startCapture(traveler);
  await device.failRequests();
  await restartWithoutCache(app);
  for await (const screen of visitScreens(app)) {
    await screenshots.captureState(`${screen}-error`, app.getButton(t('common.retry')));
  }
});

test('lists empty', async ({ startCapture, traveler }) => {
  const { app, screenshots, t } = await startCapture(traveler);
  const messages = {
    sky: t('sky.empty'),
    activity: t('activity.empty'),
    voyage: '0/10',
    records: t('records.empty'),
    calendar: t('calendar.emptyDay'),
    friends: t('friends.empty'),
    blocked: t('blocked.empty'),
  };
  for await (const screen of visitScreens(app)) {
    await screenshots.captureState(`${screen}-empty`, app.getText(messages[screen]));
  }
  await app.openTab('records');
  for (const segment of ['saved', 'observed'] as const) {
    await app.getTab(t(`records.segments.${segment}`)).click();
    await screenshots.captureState(
      `records-${segment}-empty`,
      app.getText(t(`records.emptyHints.${segment}`)),
    );
  }
});

test('lists offline', async ({ startCapture, demoTraveler, content }) => {
  await demoTraveler.blockTraveler(content.demo.requesterCode);
  const { app, screenshots, t, device } = await startCapture(demoTraveler);
  for (const text of [content.demo.friendLine, content.demo.ownVeiledLine, 'listBlockPages']) {
    await device.waitUntilStored(text);
  }
  await device.failRequests('/feed*');
  await app.openTab('sky');
  await screenshots.captureState('sky-refresh-failed', app.getText(t('common.refreshFailed')));

  await device.disconnectNetwork();
  const notice = app.getText(t('common.offline')).or(app.getText(t('common.loadsWhenOnline')));
  for await (const screen of visitScreens(app)) {
    await screenshots.captureState(`${screen}-offline`, notice);
  }
});
