import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { renderSeedPhoto } from '../../apps/server/dev/seed/photos.ts';
import { test } from '../support/fixtures.ts';
import { readZipEntries } from '../support/readZipEntries.ts';

const LINE = 'One suitcase and one key.';

test('the export is a ZIP with the logs as JSON and Markdown, and their photos', async ({
  openApp,
  traveler,
}) => {
  const app = await openApp(traveler);
  await app.writeDraft(LINE, 'private');
  await app.attachPhoto(await renderSeedPhoto('sea'));
  await app.postDraft();
  await expect(app.getButton(LINE)).toContainText('Private');

  const pendingDownload = app.page.waitForEvent('download');
  await app.openTravelerItem('Export my logs');

  const entries = readZipEntries(await readFile(await (await pendingDownload).path()));
  const { logs } = JSON.parse(String(entries['logs.json']));
  expect(logs).toMatchObject([{ text: LINE }]);
  expect(String(entries['logs.md'])).toContain('One suitcase and one key');
  expect(entries[logs[0].photoPath].toString('hex', 0, 3), 'JPEG signature').toBe('ffd8ff');
});

for (const [occasion, deviceMethod] of [
  ['launch', 'restartApp'],
  ['return', 'resumeApp'],
] as const) {
  test(`app lock covers the diary on ${occasion} until the owner unlocks it`, async ({
    openApp,
    traveler,
  }) => {
    const app = await openApp(traveler);
    await app.openTravelerItem('App lock');
    await app.pressButton('Turn on');
    await expect(app.getButton('App lock, On')).toBeVisible();
    await app.device.setPreviewSetting('authenticationResult', 'failed');

    await app.device[deviceMethod]();
    await expect(app.getHeading('Your diary is locked.')).toBeVisible();
    await expect(app.getTab('Records')).toBeHidden();

    await app.device.setPreviewSetting('authenticationResult', 'success');
    await app.pressButton('Unlock');
    await expect(app.getTab('Records')).toBeVisible();
  });
}

test('the app contacts only its own server', async ({ openApp, server, traveler, baseURL }) => {
  const app = await openApp(traveler);
  const requestUrls: string[] = [];
  app.page.on('request', (request) => requestUrls.push(request.url()));
  app.page.on('websocket', (socket) => requestUrls.push(socket.url()));
  await app.device.restartApp();

  await app.openTab('voyage');
  await app.openTab('traveler');
  await app.writeDraft(LINE, 'public');
  await app.attachMusic('https://youtu.be/CvFH_6DNRCY');
  await app.attachPhoto(await renderSeedPhoto('sea'));
  await app.postDraft();
  await expect(app.getButton(LINE)).toContainText('Veiled');
  await app.pressButton(LINE);
  await expect(app.getButton('Listen on YouTube')).toBeVisible();
  await expect(app.getButton('Photo').locator('img')).toBeVisible();

  // `blob:` and `data:` URLs have no host. The preview's host stands for the installed app.
  const hosts = new Set(requestUrls.map((url) => new URL(url).host).filter(Boolean));
  expect(hosts).toEqual(new Set([new URL(String(baseURL)).host, new URL(server.url).host]));
});
