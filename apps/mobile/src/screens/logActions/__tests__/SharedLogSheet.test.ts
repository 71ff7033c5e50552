import { act, screen } from '@testing-library/react-native';

import {
  getButton,
  pressButton,
  pressButtons,
  pullToRefresh,
  submitReport,
  withinSheet,
} from '../../../test-utils/interactions';
import { proxy, waitForNetworkIdle } from '../../../test-utils/network';
import { renderTab } from '../../../test-utils/renderApp';
import { renderSharedLog } from '../../../test-utils/renderLogDetail';
import { createObservedLog, createTraveler } from '../../../test-utils/testTraveler';

const EMPTY_SKY = 'The sky is quiet tonight.';

describe('a report', () => {
  test('needs a reason', async () => {
    await renderSharedLog();

    await pressButtons('Log actions', 'Report');

    expect(getButton('Send report')).toBeDisabled();
  });

  test('sends the chosen reason', async () => {
    const { log } = await renderSharedLog();
    await pressButton('Log actions');

    await submitReport('Personal information');

    await screen.findByText('Reported. Thank you.');
    expect(proxy.listRequests('POST /reports').map(({ body }) => JSON.parse(body))).toEqual([
      { targetType: 'log', targetId: log.id, reason: 'personal_info' },
    ]);
  });

  test('returns to a Sky without the log', async () => {
    await renderSharedLog();
    await pressButton('Log actions');

    await submitReport('Spam');

    expect(await screen.findByText(EMPTY_SKY)).toBeOnTheScreen();
  });

  test('is not undone by an older Sky that arrives after it', async () => {
    await createObservedLog(await createTraveler());
    await renderTab('Sky');
    const { waitUntilHeld, releaseResponse } = proxy.holdNextResponse('GET /feed');
    await pullToRefresh('feed-list');
    await act(waitUntilHeld);
    await pressButtons(/^Rain again/, 'Log actions');
    await submitReport('Spam');
    await screen.findByText(EMPTY_SKY);

    releaseResponse();

    await waitForNetworkIdle();
    expect(await screen.findByText(EMPTY_SKY)).toBeOnTheScreen();
  });

  test('keeps its sheet and its reason when it fails', async () => {
    await renderSharedLog();
    proxy.respondWithError('POST /reports', 429, 'rate_limited');
    await pressButton('Log actions');

    await submitReport('Spam');

    expect(await withinSheet().findByText(/That's a lot at once/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Spam' })).toBeChecked();
  });
});

describe('a block', () => {
  test("returns to a Sky with only other travelers' logs", async () => {
    await createObservedLog(await createTraveler(), { text: 'By someone else' });
    const { log } = await renderSharedLog();

    await pressButtons('Log actions', 'Block author', 'Block');

    expect(await screen.findByText('By someone else')).toBeOnTheScreen();
    expect(screen.queryByText(log.text)).not.toBeOnTheScreen();
  });

  test("puts the author's code in Blocked", async () => {
    const { author } = await renderSharedLog();

    await pressButtons('Log actions', 'Block author', 'Block');

    await pressButtons('Traveler', 'Blocked');
    expect(await screen.findByText(author.code)).toBeOnTheScreen();
  });

  test('is not sent when it is cancelled', async () => {
    const { log } = await renderSharedLog();

    await pressButtons('Log actions', 'Block author', 'Cancel');

    await waitForNetworkIdle();
    expect(screen.getByText(log.text)).toBeOnTheScreen();
    expect(proxy.listRequests('POST /blocks')).toEqual([]);
  });
});
