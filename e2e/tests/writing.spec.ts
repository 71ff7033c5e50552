import { expect } from '@playwright/test';

import { renderSeedPhoto } from '../../apps/server/dev/seed/photos.ts';
import { test } from '../support/fixtures.ts';

const LINE = 'The view from the new kitchen.';
const REFUSED_LINE = 'Write to me at owl@example.com';
const CRISIS_LINE = 'Some nights I want to die.';

test("a picked photo reaches another traveler's screen", async ({ openApp, server }) => {
  const [author, observer] = await server.createTravelers(2);
  const authorApp = await openApp(author);
  await authorApp.writeDraft(LINE, 'public');
  await authorApp.attachPhoto(await renderSeedPhoto('city'));
  await authorApp.getField('Photo description for screen readers').fill('Rooftops at dusk');
  await authorApp.postDraft();
  await expect.poll(() => author.listOwnLogs()).toHaveLength(1);

  const observerApp = await openApp(observer);
  await observerApp.observeFirstLog();

  const photo = observerApp.getButton('Rooftops at dusk').locator('img');
  await expect(photo).toBeVisible();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('a draft keeps its text, visibility, photo and link across a restart', async ({
  openApp,
  traveler,
}) => {
  const musicUrl = 'https://youtu.be/CvFH_6DNRCY';
  const app = await openApp(traveler);
  await app.writeDraft(LINE, 'friends');
  await app.attachPhoto(await renderSeedPhoto('city'));
  await expect(app.getButton('Remove photo')).toBeVisible();
  await app.attachMusic(musicUrl);
  await app.device.waitUntilStored(musicUrl);

  await app.device.restartApp();
  await app.openTab('write');

  await expect(app.getField('Your line')).toHaveValue(LINE);
  await expect(app.page.getByRole('radio', { name: 'Friends' })).toBeChecked();
  await expect(app.page.getByTestId('photo-thumbnail').locator('img')).toBeVisible();
  await expect(app.getField('YouTube link')).toHaveValue(musicUrl);
});

test('a line that moderation refuses stays in Write', async ({ openApp, traveler }) => {
  const app = await openApp(traveler);
  await app.writeDraft(REFUSED_LINE, 'public');

  await app.pressButton('Post');

  await expect(app.getText("This line can't be posted")).toBeVisible();
  await expect(app.getField('Your line')).toHaveValue(REFUSED_LINE);
  expect(await traveler.listOwnLogs()).toEqual([]);
});

test('a refused line can be kept as private', async ({ openApp, traveler }) => {
  const app = await openApp(traveler);
  await app.writeDraft(REFUSED_LINE, 'friends');
  await app.pressButton('Post');

  await app.pressButton('Keep as private');

  await expect(app.getButton(REFUSED_LINE)).toContainText('Private');
});

test('a line that suggests self-harm offers help and leaves Post enabled', async ({
  openApp,
  traveler,
}) => {
  const app = await openApp(traveler);

  await app.writeDraft(CRISIS_LINE, 'public');

  await expect(app.page.getByRole('button', { name: 'Samaritans' })).toBeVisible();
  await expect(app.getButton('Post')).toBeEnabled();
});

test('the author fixes a typo before anyone has read the line', async ({ openApp, traveler }) => {
  await traveler.createLog('The veiw from the new kitchen.');
  const app = await openApp(traveler);
  await app.openTab('records');
  await app.pressButton('Log actions');
  await app.pressButton('Edit line');

  await app.getField('Your line').fill(LINE);
  await app.pressButton('Save');

  await expect(app.getButton(LINE)).toBeVisible();
  expect(await traveler.listOwnLogs()).toMatchObject([{ text: LINE }]);
});
