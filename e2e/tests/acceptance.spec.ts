import { expect } from '@playwright/test';

import { test } from '../support/fixtures.ts';

const LINE = 'The bakery gave me the last warm one.';
const OTHER_LINE = 'First snow stayed on the bicycle seat.';
const EMPTY_SKY_MESSAGE = 'The sky is quiet tonight.';

test('acceptance 1: Begin shows both codes and leads to an empty Sky', async ({ openApp }) => {
  const app = await openApp();

  await app.pressButton('Begin');

  await expect(app.page.getByTestId('traveler-code')).toHaveText(/^[A-HJ-NP-Z2-9]{4}$/);
  await expect(app.page.getByTestId('recovery-code')).toHaveText(
    /^([A-HJ-NP-Z2-9]{4}-){3}[A-HJ-NP-Z2-9]{4}$/,
  );
  await app.pressButton("I've saved it");
  await app.pressButton('Continue');
  await expect(app.getHeading(EMPTY_SKY_MESSAGE)).toBeVisible();
});

test('acceptance 2: 141 characters disable Post until the log is private', async ({
  openApp,
  traveler,
}) => {
  const app = await openApp(traveler);

  await app.writeDraft('a'.repeat(141), 'public');
  await expect(app.getButton('Post')).toBeDisabled();
  await expect(app.getText('141/140')).toHaveCSS('color', 'rgb(255, 138, 138)');

  await app.selectOption('Private');
  await expect(app.getButton('Post')).toBeEnabled();
});

test('acceptance 3: a public log is in Mine as veiled, with its phase and region', async ({
  openApp,
  traveler,
}) => {
  const app = await openApp(traveler);

  await app.postLog(LINE, 'public');

  await expect(app.getTab('Mine')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getButton(LINE)).toHaveAccessibleName(
    `${LINE}, Waxing gibbous, 18 Jan · Seoul, South Korea, Veiled`,
  );
});

test('acceptance 4: everyone sees the first traveler to open a log as its observer', async ({
  openApp,
  server,
}) => {
  const [author, observer, laterReader] = await server.createTravelers(3);
  await author.createLog(LINE);
  const observerNotice = `First observed by ${observer.code}`;

  const observerApp = await openApp(observer);
  await observerApp.getVeiledCards().click();
  await expect(observerApp.getHeading('Open and become its first observer?')).toBeVisible();
  await observerApp.pressButton('Open');
  await expect(observerApp.getText(observerNotice)).toBeVisible();

  const authorApp = await openApp(author);
  await authorApp.openOwnLog(LINE);
  await expect(authorApp.getText(observerNotice)).toBeVisible();

  const laterReaderApp = await openApp(laterReader);
  await laterReaderApp.pressButton(LINE);
  await expect(laterReaderApp.getText(observerNotice)).toBeVisible();
  await expect(laterReaderApp.page.getByRole('dialog')).toBeHidden();
});

test('acceptance 5: the comment box appears only after observation', async ({
  openApp,
  server,
}) => {
  const [author, observer] = await server.createTravelers(2);
  await author.createLog(LINE);
  const comment = 'The long way home is usually the good one. '.repeat(4).slice(0, 139) + '.';

  const authorApp = await openApp(author);
  await authorApp.openOwnLog(LINE);
  await expect(authorApp.getText('Stays veiled until another traveler opens it.')).toBeVisible();
  await expect(authorApp.getField('Leave a comment')).toBeHidden();

  const observerApp = await openApp(observer);
  await observerApp.observeFirstLog();
  await observerApp.postComment(comment);
  await expect(observerApp.page.getByTestId('comment-list').getByText(comment)).toBeVisible();
});

test('acceptance 6: a private log reaches neither a stranger nor a friend', async ({
  openApp,
  server,
}) => {
  const [author, friend, stranger] = await server.createTravelers(3);
  await author.addFriend(friend);
  const authorApp = await openApp(author);

  await authorApp.postLog(LINE, 'private');
  await expect.poll(() => author.listOwnLogs()).toHaveLength(1);

  for (const viewer of [friend, stranger]) {
    const viewerApp = await openApp(viewer);
    await expect(viewerApp.getHeading(EMPTY_SKY_MESSAGE)).toBeVisible();
  }
});

test('acceptance 7: a link that is not YouTube blocks posting', async ({ openApp, traveler }) => {
  const app = await openApp(traveler);
  await app.writeDraft(LINE, 'private');

  await app.attachMusic('https://example.com/watch?v=CvFH_6DNRCY');

  await expect(app.getText('Only YouTube links')).toBeVisible();
  await expect(app.getButton('Post')).toBeDisabled();
});

test('acceptance 8: the tenth log on Earth opens the launch to Mars', async ({
  openApp,
  traveler,
}) => {
  await traveler.createNumberedLogs(9);
  const app = await openApp(traveler);
  await app.openTab('voyage');
  await expect(app.getText('9/10')).toBeVisible();
  await expect(app.getButton('Launch')).toBeHidden();

  await app.postLog(LINE, 'private');
  await app.openTab('voyage');
  await app.pressButton('Launch');

  await expect(app.getHeading('Mars')).toBeVisible();
  await expect(app.getText('0/20')).toBeVisible();
});

test('acceptance 9: three reports remove a log from every Sky', async ({ openApp, server }) => {
  const [author, observer, ...reporters] = await server.createTravelers(5);
  await observer.observeLog(await author.createLog(LINE));

  for (const reporter of reporters) {
    const app = await openApp(reporter);
    await app.pressButton(LINE);
    await app.pressButton('Log actions');
    await app.pressButton('Report');
    await app.selectOption('Spam');
    await app.pressButton('Send report');
    await expect(app.getHeading(EMPTY_SKY_MESSAGE)).toBeVisible();
  }

  const observerApp = await openApp(observer);
  await expect(observerApp.getHeading(EMPTY_SKY_MESSAGE)).toBeVisible();
});

test('acceptance 10: blocking a code removes its logs and the friendship', async ({
  openApp,
  server,
  traveler,
}) => {
  const friend = await server.createTraveler();
  await traveler.addFriend(friend);
  await friend.createLog(LINE, { visibility: 'friends' });
  await friend.createLog(OTHER_LINE);
  const app = await openApp(traveler);
  await expect(app.getButton(LINE)).toBeVisible();

  await app.openTravelerItem('Friends');
  await app.pressButton(`Actions for ${friend.code}`);
  await app.pressButton('Block');
  await expect(app.getHeading(`Block ${friend.code}?`)).toBeVisible();
  await app.pressButton('Block');

  await expect(app.getHeading('No friends yet')).toBeVisible();
  await app.navigateBack();
  await app.openTab('sky');
  await expect(app.getHeading(EMPTY_SKY_MESSAGE)).toBeVisible();
});

test('acceptance 11: the recovery code restores the code, logs, saves and voyage', async ({
  openApp,
  server,
  traveler,
}) => {
  const author = await server.createTraveler();
  await traveler.createNumberedLogs(10);
  await traveler.launchVoyage('earth');
  await traveler.createLog(LINE, { visibility: 'private' });
  await traveler.saveLog(await traveler.observeLog(await author.createLog(OTHER_LINE)));
  const app = await openApp();

  await app.pressButton('I have a recovery code');
  await app.submitRecoveryCode(traveler.recoveryCode);
  await app.pressButton('Continue');

  await app.openTab('traveler');
  await expect(app.page.getByTestId('traveler-code')).toHaveText(traveler.code);
  await app.openTab('records');
  await expect(app.getButton(LINE)).toBeVisible();
  await app.getTab('Saved').click();
  await expect(app.getButton(OTHER_LINE)).toBeVisible();
  await app.openTab('voyage');
  await expect(app.getHeading('Mars')).toBeVisible();
  await expect(app.getText('1/20')).toBeVisible();
});

test('acceptance 11: five wrong codes lock the input for 60 seconds', async ({ openApp }) => {
  const app = await openApp();
  const codeField = app.getField('Recovery code');
  const lockTime = Date.parse('2027-01-18T12:00:00Z');
  await app.page.clock.setFixedTime(lockTime);
  await app.pressButton('I have a recovery code');

  await app.submitUnknownRecoveryCodes(5);

  await expect(app.getText('Code not recognised')).toBeVisible();
  await expect(app.getButton('Try again in 60 s')).toBeDisabled();
  await expect(codeField).not.toBeEditable();
  await app.page.clock.setFixedTime(lockTime + 60_000);
  await expect(codeField).toBeEditable();
});

test('acceptance 12: Korean applies at once and stays after a restart', async ({
  openApp,
  traveler,
}) => {
  const app = await openApp(traveler);
  const tabLabels = ['하늘', '항해', '쓰기', '기록', '여행자'];

  await app.openTravelerItem('Language');
  await app.selectOption('한국어');
  await expect(app.getHeading('여행자')).toBeVisible();
  await expect(app.page.getByRole('tab')).toContainText(tabLabels);
  await expect(app.page.getByRole('button', { name: /[a-z]/ })).toHaveCount(0);

  await app.device.restartApp();
  await expect(app.page.getByRole('tab')).toContainText(tabLabels);
});
