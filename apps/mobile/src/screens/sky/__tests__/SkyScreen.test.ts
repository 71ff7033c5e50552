import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { advanceClock } from '../../../test-utils/clock';
import { createSignedInDevice, suspendAndResumeApp } from '../../../test-utils/devices';
import {
  findButton,
  getButton,
  openTab,
  pressButton,
  pullToRefresh,
  scrollToRow,
} from '../../../test-utils/interactions';
import { proxy, waitForNetworkIdle, waitForRealtimeConnection } from '../../../test-utils/network';
import { launchApp, renderFromTab, renderTab } from '../../../test-utils/renderApp';
import {
  createFriend,
  createObservedLog,
  createTraveler,
  createTravelers,
} from '../../../test-utils/testTraveler';

const DAY_MS = 86_400_000;
const EMPTY_SKY = 'The sky is quiet tonight.';
const VEILED_CARD = 'unobserved, Full moon, Lisbon, Portugal';

/** "Line 1" is the only log on the second page. */
async function renderTwoPages() {
  const traveler = await createTraveler();
  await (await createFriend(traveler)).createLogs(21, { visibility: 'friends' });
  return renderTab('Sky', { traveler });
}

describe('states', () => {
  test("is quiet under today's phase when there are no logs", async () => {
    await renderTab('Sky');

    expect(await screen.findByText(EMPTY_SKY)).toBeOnTheScreen();
    expect(screen.getByText('Full moon')).toBeOnTheScreen();
  });

  test('leads from the empty state to Write', async () => {
    await renderFromTab('Sky', 'Write a line');

    expect(screen.getByLabelText('Your line')).toBeOnTheScreen();
  });

  test('shows a skeleton during the first load', async () => {
    proxy.holdRequests('GET /feed');

    await launchApp(await createSignedInDevice(await createTraveler()));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_SKY)).not.toBeOnTheScreen();
  });

  test('retries a failed first load', async () => {
    proxy.failRequests('GET /feed');
    await renderTab('Sky');
    await screen.findByText("This didn't load");
    proxy.clearFaults();

    await pressButton('Try again');

    expect(await screen.findByText(EMPTY_SKY)).toBeOnTheScreen();
  });

  test('follows a change of phase', async () => {
    const { device } = await renderTab('Sky');

    advanceClock(3 * DAY_MS);
    await suspendAndResumeApp(device);

    expect(await screen.findByText('Waning gibbous')).toBeOnTheScreen();
  });
});

describe('cards', () => {
  test('a veiled card shows only its phase, its region and "unobserved"', async () => {
    await (await createTraveler()).createLog({ text: 'Rain again' });

    await renderTab('Sky');

    expect(await findButton(VEILED_CARD)).toBeOnTheScreen();
    expect(screen.queryByText('Rain again', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('an observed card shows its text and counts', async () => {
    const [author, reader] = await createTravelers(2);
    const log = await createObservedLog(author);
    await reader.sendRequest(`PUT /logs/${log.id}/like`);

    await renderTab('Sky');

    expect(
      await findButton('Rain again, Full moon, Lisbon, Portugal, 1 like, 0 comments'),
    ).toBeOnTheScreen();
  });

  test("a friends card shows its author's code", async () => {
    const traveler = await createTraveler();
    const friend = await createFriend(traveler);
    await friend.createLog({ visibility: 'friends' });

    await renderTab('Sky', { traveler });

    expect(await screen.findByText(`${friend.code} · Friends`)).toBeOnTheScreen();
  });

  test('a card marks its photo and its music', async () => {
    const author = await createTraveler();
    const photoUrl = await author.uploadPhoto();
    await createObservedLog(author, { photoUrl, musicUrl: 'https://youtu.be/abcdefghijk' });

    await renderTab('Sky');

    expect(await findButton(/with a photo, with music/)).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  test.each([
    ['a pull', () => pullToRefresh('feed-list')],
    ['a press on the active tab', () => openTab('Sky')],
    ['a return to the foreground', suspendAndResumeApp],
  ])('%s loads new logs', async (_name, refresh) => {
    const { device } = await renderTab('Sky');
    await (await createTraveler()).createLog();

    await refresh(device);

    expect(await findButton(VEILED_CARD)).toBeOnTheScreen();
  });

  test('a return from another tab does not reload', async () => {
    await renderTab('Voyage');
    const requestCount = proxy.listRequests('GET /feed').length;

    await openTab('Sky');
    await waitForNetworkIdle();

    expect(proxy.listRequests('GET /feed')).toHaveLength(requestCount);
  });

  test('a pull shows the indicator until the response arrives', async () => {
    const isRefreshing = () =>
      screen.getByTestId('feed-list').props.refreshControl.props.refreshing;
    await renderTab('Sky');
    const releaseRequests = proxy.holdRequests('GET /feed');

    await pullToRefresh('feed-list');
    expect(isRefreshing()).toBe(true);

    releaseRequests();
    await waitFor(() => expect(isRefreshing()).toBe(false));
  });

  test('a failed refresh keeps the cards', async () => {
    await (await createTraveler()).createLog();
    await renderTab('Sky');
    proxy.failRequests('GET /feed');

    await pullToRefresh('feed-list');

    expect(await screen.findByText("This couldn't be refreshed.")).toBeOnTheScreen();
    expect(getButton(VEILED_CARD)).toBeOnTheScreen();
  });
});

describe('paging', () => {
  test('loads the next page near the end of the list', async () => {
    await renderTwoPages();

    await scrollToRow('feed-list', 13);

    expect(await screen.findByText('Line 1')).toBeOnTheScreen();
  });

  test('shows progress while the next page loads', async () => {
    await renderTwoPages();
    proxy.holdRequests('GET /feed');

    await scrollToRow('feed-list', 13);

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('retries a failed page', async () => {
    await renderTwoPages();
    proxy.failRequests('GET /feed');
    await scrollToRow('feed-list', 13);
    await screen.findByText("The rest didn't load.");
    proxy.clearFaults();

    await userEvent.press(screen.getAllByRole('button', { name: 'Try again' }).at(-1));

    expect(await screen.findByText('Line 1')).toBeOnTheScreen();
  });

  test('keeps the loaded pages after a return to the foreground', async () => {
    const { device } = await renderTwoPages();
    await scrollToRow('feed-list', 13);
    const lastCard = await screen.findByText('Line 1');

    await suspendAndResumeApp(device);
    await waitForRealtimeConnection();

    expect(lastCard).toBeOnTheScreen();
  });
});

test('refetches when the traveler returns from another tab a minute later', async () => {
  await renderTab('Voyage');
  await (await createTraveler()).createLog();
  advanceClock(60_000);

  await openTab('Sky');

  expect(await findButton(VEILED_CARD)).toBeOnTheScreen();
});
