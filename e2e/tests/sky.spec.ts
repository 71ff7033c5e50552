import { expect } from '@playwright/test';

import type { App } from '../support/App.ts';
import { test } from '../support/fixtures.ts';

const LINE = 'Even the gulls gave up and walked.';
const CONNECT_PACKET_PATTERN = /^40/;

/** Compares the inline styles of Sky's cards across several frames, also while Sky is hidden. */
function isFeedAnimating({ page }: App): Promise<boolean> {
  return page.getByTestId('feed-list').evaluate(async (list) => {
    const initialHtml = list.innerHTML;
    for (let frameIndex = 0; frameIndex < 10; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
    return list.innerHTML !== initialHtml;
  });
}

test('a first observation reaches the open app of the author', async ({ openApp, server }) => {
  const [author, observer] = await server.createTravelers(2);
  const log = await author.createLog(LINE);
  const app = await openApp(author);
  // The app refetches when it connects, which must not be how it learns of the observation.
  const receivedFrames: string[] = [];
  app.page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => receivedFrames.push(String(payload))),
  );
  await app.getButton('Activity').waitFor();
  await app.device.setLifecycleState('background');
  receivedFrames.length = 0;
  await app.device.setLifecycleState('active');
  await expect
    .poll(() => receivedFrames)
    .toContainEqual(expect.stringMatching(CONNECT_PACKET_PATTERN));

  await observer.observeLog(log);

  await app.pressButton('Activity, unread');
  await expect(app.getButton('Unread')).toContainText(`${observer.code} first observed your log`);
  await expect
    .poll(() => receivedFrames)
    .toContainEqual(expect.stringContaining('first_observation'));
});

test('Sky offers the veiled log that has waited longest', async ({ openApp, server, traveler }) => {
  const author = await server.createTraveler();
  await author.createLog(LINE);
  await author.createNumberedLogs(25);
  const app = await openApp(traveler);

  await app.pressButton('Find the line that has waited longest');
  await app.pressButton('Open');

  await expect(app.getText(`First observed by ${traveler.code}`)).toBeVisible();
  await expect(app.getText(LINE)).toBeVisible();
});

test.describe('with full motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a posted line is observed through its moving card', async ({ openApp, server }) => {
    const [author, observer] = await server.createTravelers(2);
    const authorApp = await openApp(author);
    await authorApp.postLog(LINE, 'public');
    await expect(authorApp.getButton(LINE)).toContainText('Veiled');
    const observerApp = await openApp(observer);
    const card = observerApp.getVeiledCards();
    const initialCenter = await observerApp.getCenter(card);
    await expect.poll(async () => (await observerApp.getCenter(card)).x).not.toBe(initialCenter.x);

    await observerApp.page.mouse.click(initialCenter.x, initialCenter.y);
    await observerApp.pressButton('Open');

    await expect(observerApp.getText(`First observed by ${observer.code}`)).toBeVisible();
    await expect(authorApp.getButton(LINE)).toContainText(observer.code);
  });

  const SKY_EXITS: Record<string, (app: App) => Promise<void>> = {
    'on another tab': (app) => app.openTab('voyage'),
    'under another screen': (app) => app.pressButton('Activity'),
    'in the background': (app) => app.device.setLifecycleState('background'),
    'under the lock screen': async (app) => {
      await app.openTravelerItem('App lock');
      await app.pressButton('Turn on');
      await app.getText(app.t('appLock.enabled')).waitFor();
      await app.openTab('sky');
      await app.device.setPreviewSetting('authenticationResult', 'failed');
      await app.device.resumeApp();
      await app.getHeading(app.t('appLock.locked')).waitFor();
    },
  };

  for (const [exitName, leaveSky] of Object.entries(SKY_EXITS)) {
    test(`Sky's cards stop moving ${exitName}`, async ({ openApp, server, traveler }) => {
      await (await server.createTraveler()).createLog(LINE);
      const app = await openApp(traveler);
      await app.getVeiledCards().waitFor();
      await expect.poll(() => isFeedAnimating(app)).toBe(true);

      await leaveSky(app);

      await expect.poll(() => isFeedAnimating(app)).toBe(false);
    });
  }
});
