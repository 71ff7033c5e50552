import { SYNODIC_MONTH_DAYS } from '@moonline/domain';
import { expect } from '@playwright/test';

import { getTimestamp } from '../support/clock.ts';
import { test } from '../support/fixtures.ts';

const LINE = 'Bought the good olive oil.';

for (const [searchText, expectedLine] of [
  ['MOON', 'Walked home by moonlight.'],
  ['달', '한강 위로 달빛이 누워 있었다.'],
  ['%', 'About 80% sure of this.'],
]) {
  test(`searching for ${searchText} lists only the matching line`, async ({
    openApp,
    traveler,
  }) => {
    await traveler.createLog(expectedLine, { visibility: 'private' });
    await traveler.createLog(LINE);
    const app = await openApp(traveler);
    await app.openTab('records');
    await expect(app.getButton(LINE)).toBeVisible();

    await app.searchRecords(searchText);

    await expect(app.getButton('Log actions')).toHaveCount(1);
    await expect(app.getButton(expectedLine)).toBeVisible();
  });
}

test('the calendar lists a log under its date at the place of writing', async ({
  openApp,
  traveler,
}) => {
  // The phone is in Seoul, where this instant is on 11 January.
  await traveler.createLog(LINE, {
    writtenAt: '2027-01-10T22:00:00-08:00',
    utcOffsetMinutes: -480,
  });
  const app = await openApp(traveler);
  await app.openTab('records');
  await app.pressButton('Calendar');

  await app.pressButton('Sunday 10 January');

  await expect(app.getButton('Sunday 10 January')).toHaveAccessibleName(/, 1 log$/);
  await expect(app.getHeading('Sunday 10 January')).toBeVisible();
  await expect(app.getButton(LINE)).toBeVisible();
});

test('"Under this moon before" lists only earlier lines of the same phase', async ({
  openApp,
  traveler,
}) => {
  const otherPhaseLine = 'Unpacked the last box.';
  await traveler.createLog(LINE, { writtenAt: getTimestamp({ daysAgo: 2 * SYNODIC_MONTH_DAYS }) });
  await traveler.createLog(otherPhaseLine, { writtenAt: getTimestamp({ daysAgo: 45 }) });
  const app = await openApp(traveler);
  await app.openTab('records');

  await app.pressButton('Calendar');

  await expect(app.getHeading('Under this moon before')).toBeVisible();
  await expect(app.getButton(LINE)).toContainText('2 moons ago');
  await expect(app.getButton(otherPhaseLine)).toBeHidden();
});

test('a swipe reveals the action that changes visibility', async ({ openApp, traveler }) => {
  await traveler.createLog(LINE);
  const app = await openApp(traveler);
  await app.openTab('records');

  await app.swipeCardLeft(LINE);
  await app.page.getByText('Visibility', { exact: true }).click();
  await app.selectOption('Private');
  await app.pressButton('Change visibility');

  await expect(app.getButton(LINE)).toContainText('Private');
});

test('a swipe reveals the action that deletes', async ({ openApp, traveler }) => {
  await traveler.createLog(LINE, { visibility: 'private' });
  const app = await openApp(traveler);
  await app.openTab('records');

  await app.swipeCardLeft(LINE);
  await app.page.getByText('Delete', { exact: true }).click();
  await app.pressButton('Delete');

  await expect(app.getHeading('No logs yet')).toBeVisible();
  expect(await traveler.listOwnLogs()).toEqual([]);
});

for (const [locale, expectedInitials] of [
  ['en-GB', 'MTWTFSS'],
  ['en-US', 'SMTWTFS'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`the calendar's week is ${expectedInitials}`, async ({ openApp, traveler }) => {
      const app = await openApp(traveler);
      await app.openTab('records');

      await app.pressButton('Calendar');

      await expect(app.page.getByTestId('calendar-list')).toContainText(expectedInitials);
    });
  });
}
