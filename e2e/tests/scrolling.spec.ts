import { expect } from '@playwright/test';

import { test as baseTest } from '../support/fixtures.ts';
import type { Traveler } from '../support/Traveler.ts';

const LINE = 'Soup on the stove and the spare bed made.';

/** `friend` has filled two pages of the traveler's Sky. */
const test = baseTest.extend<{ friend: Traveler }>({
  friend: [
    async ({ server, traveler }, use) => {
      const friend = await server.createTraveler();
      await traveler.addFriend(friend);
      await friend.createNumberedLogs(30, { visibility: 'friends' });
      await use(friend);
    },
    { auto: true },
  ],
});

test('Sky keeps its scroll position after going back', async ({ openApp, traveler }) => {
  const app = await openApp(traveler);
  const card = app.getButton('Evening 6.');
  await app.scrollListTo('feed-list', card);
  const expectedCenter = await app.getCenter(card);

  await card.click();
  await app.navigateBack();

  await expect.poll(() => app.getCenter(card)).toEqual(expectedCenter);
});

test('a refresh at the top shows the new first row', async ({ openApp, traveler, friend }) => {
  const app = await openApp(traveler);
  await expect(app.getButton('Evening 30.')).toBeVisible();
  await friend.createLog(LINE, { visibility: 'friends' });

  await app.openTab('sky');

  await expect(app.getButton(LINE)).toBeInViewport({ ratio: 1 });
  await expect(app.page.getByTestId('feed-list')).toHaveJSProperty('scrollTop', 0);
});

test('a refresh from further down shows the first of many new rows', async ({
  openApp,
  traveler,
  friend,
}) => {
  const app = await openApp(traveler);
  await app.scrollListTo('feed-list', app.getButton('Evening 15.'));
  await friend.createNumberedLogs(8);
  await friend.createLog(LINE, { visibility: 'friends' });

  await app.openTab('sky');

  await expect(app.getButton(LINE)).toBeInViewport({ ratio: 1 });
  await expect(app.page.getByTestId('feed-list')).toHaveJSProperty('scrollTop', 0);
});

test('Records shows a new log at the top after it was scrolled down', async ({
  openApp,
  friend,
}) => {
  const app = await openApp(friend);
  await app.openTab('records');
  await app.scrollListTo('record-list', app.getButton('Evening 15.'));

  await app.postLog(LINE, 'private');

  await expect(app.getButton(LINE)).toBeInViewport({ ratio: 1 });
});

test('Records keeps the scroll position of each segment', async ({ openApp, friend }) => {
  const app = await openApp(friend);
  await app.openTab('records');
  await app.scrollListTo('record-list', app.getButton('Evening 15.'));

  await app.getTab('Saved').click();
  await app.getTab('Mine').click();

  await expect(app.getButton('Evening 16.')).toBeInViewport();
});
