import { screen } from '@testing-library/react-native';

import { setOnline } from '../../../test-utils/devices';
import {
  dismissSheet,
  findButton,
  listTexts,
  pressButton,
  pressButtons,
  queryButton,
  withinSheet,
} from '../../../test-utils/interactions';
import { proxy } from '../../../test-utils/network';
import { renderFromTab, renderTab } from '../../../test-utils/renderApp';
import { createObservedLog, createTraveler } from '../../../test-utils/testTraveler';

const VEILED_CARD = /^unobserved/;
const PROMPT = 'Open and become its first observer?';
const FIND_OLDEST = 'Find the line that has waited longest';

async function renderObserveSheet() {
  const author = await createTraveler();
  const log = await author.createLog({ text: 'Rain again' });
  return { author, log, ...(await renderFromTab('Sky', VEILED_CARD)) };
}

test("says that the traveler's code will stay on the log", async () => {
  const { traveler } = await renderObserveSheet();

  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  expect(screen.getByText(`Your code ${traveler.code} stays on it forever.`)).toBeOnTheScreen();
});

test('Open shows the log with the traveler as its first observer, with a haptic', async () => {
  const { traveler, device } = await renderObserveSheet();

  await pressButton('Open');

  expect(await screen.findByText(`First observed by ${traveler.code}`)).toBeOnTheScreen();
  expect(screen.getByText('Rain again')).toBeOnTheScreen();
  expect(device.haptics.impactCount).toBe(1);
});

test('the card in Sky shows its text afterwards', async () => {
  await renderObserveSheet();

  await pressButtons('Open', 'Back');

  expect(await findButton(/^Rain again/)).toBeOnTheScreen();
});

test.each([
  ['Not now', () => pressButton('Not now')],
  ['dismissing the sheet', dismissSheet],
])('%s leaves the log veiled', async (_name, cancel) => {
  const { author, log } = await renderObserveSheet();

  await cancel();

  expect(screen.queryByText(PROMPT)).not.toBeOnTheScreen();
  expect((await author.getLog(log.id)).state).toBe('veiled');
});

test("the loser of a race sees the winner's code", async () => {
  const { log } = await renderObserveSheet();
  const winner = await createTraveler();
  await winner.observeLog(log.id);

  await pressButton('Open');

  expect(await screen.findByText('Another traveler observed it first.')).toBeOnTheScreen();
  expect(await screen.findByText(`First observed by ${winner.code}`)).toBeOnTheScreen();
});

test('a log that was deleted meanwhile leaves Sky with a notice', async () => {
  const { author, log } = await renderObserveSheet();
  await author.deleteLog(log.id);

  await pressButton('Open');

  expect(await screen.findByText('That log is no longer in the sky.')).toBeOnTheScreen();
  expect(queryButton(VEILED_CARD)).not.toBeOnTheScreen();
});

test('needs a connection', async () => {
  const { device } = await renderObserveSheet();
  await setOnline(device, false);

  await pressButton('Open');

  expect(await withinSheet().findByText("You're offline")).toBeOnTheScreen();
});

test('a retry after a lost response keeps the traveler as first observer', async () => {
  const { traveler } = await renderObserveSheet();
  proxy.dropResponses('POST /logs/:id/observe');
  await pressButton('Open');
  await screen.findByRole('alert');
  proxy.clearFaults();

  await pressButton('Open');

  expect(await screen.findByText(`First observed by ${traveler.code}`)).toBeOnTheScreen();
});

test('an observed log opens without the prompt', async () => {
  const log = await createObservedLog(await createTraveler(), { text: 'Rain again' });

  await renderFromTab('Sky', /^Rain again/);

  expect(screen.getByText(`First observed by ${log.firstObserverCode}`)).toBeOnTheScreen();
});

describe('the line that has waited longest', () => {
  test('opens through the observe prompt', async () => {
    await (await createTraveler()).createLogs(3);
    await renderFromTab('Sky', FIND_OLDEST);
    await screen.findByText('The line that has waited longest');

    await pressButton('Open');

    await screen.findByText(/^First observed by/);
    expect(listTexts(/^Line/)).toEqual(['Line 1']);
  });

  test('says so when nothing is veiled', async () => {
    await createObservedLog(await createTraveler());
    await renderTab('Sky');

    await pressButton(FIND_OLDEST);

    expect(
      await screen.findByText('Every line under this moon has been observed.'),
    ).toBeOnTheScreen();
  });
});
