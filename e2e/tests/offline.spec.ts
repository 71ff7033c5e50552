import { expect } from '@playwright/test';

import { getTimestamp } from '../support/clock.ts';
import { test } from '../support/fixtures.ts';

const LINE = 'No signal up here. Just wind.';

test('a log posted offline survives a restart and arrives with its original time', async ({
  openApp,
  traveler,
}) => {
  const app = await openApp(traveler);
  await app.writeDraft(LINE, 'public');
  await app.device.disconnectNetwork();
  await app.postDraft();
  const restartTime = getTimestamp();
  await app.device.restartApp();
  await app.openTab('records');
  await expect(app.getButton(LINE)).toContainText('Waiting to send');

  await app.device.reconnectNetwork();

  await expect(app.getButton(LINE)).toContainText('Veiled');
  const logs = await traveler.listOwnLogs();
  expect(logs).toMatchObject([{ text: LINE }]);
  expect(Date.parse(logs[0].writtenAt)).toBeLessThan(Date.parse(restartTime));
});

test('Sky starts offline with its last cards, marked offline', async ({
  openApp,
  server,
  traveler,
}) => {
  const author = await server.createTraveler();
  await traveler.observeLog(await author.createLog(LINE));
  const app = await openApp(traveler);
  await app.device.waitUntilStored('listFeedPages');

  await app.device.disconnectNetwork();
  await app.device.restartApp();

  await expect(app.getButton(LINE)).toBeVisible();
  await expect(app.getText('offline')).toBeVisible();
});

test('an own log opens after an offline start', async ({ openApp, traveler }) => {
  await traveler.createLog(LINE, { visibility: 'private' });
  const app = await openApp(traveler);
  await app.device.waitUntilStored(LINE);
  await app.device.disconnectNetwork();
  await app.device.restartApp();

  await app.openOwnLog(LINE);

  await expect(app.getText('Waxing gibbous · 18 Jan 2027')).toBeVisible();
  await expect(app.getText(LINE)).toBeVisible();
});

test('observing offline says so and leaves the log veiled', async ({
  openApp,
  server,
  traveler,
}) => {
  const author = await server.createTraveler();
  await author.createLog(LINE);
  const app = await openApp(traveler);
  await expect(app.getVeiledCards()).toBeVisible();
  await app.device.disconnectNetwork();

  await app.observeFirstLog();

  await expect(app.getText("You're offline")).toBeVisible();
  expect(await author.listOwnLogs()).toMatchObject([{ state: 'veiled' }]);
});
