import { screen } from '@testing-library/react-native';

import { createSignedInDevice } from '../../../test-utils/devices';
import { createJsonResponse } from '../../../test-utils/faultProxy';
import {
  enterText,
  pressButton,
  pressButtons,
  pullToRefresh,
} from '../../../test-utils/interactions';
import { proxy } from '../../../test-utils/network';
import { launchApp, renderTab } from '../../../test-utils/renderApp';
import { createTraveler } from '../../../test-utils/testTraveler';

const CRASH_TITLE = 'Something went wrong.';

// React reports each error that a boundary catches to the console.
let consoleError: jest.SpyInstance;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => consoleError.mockRestore());

test.each(['storage', 'secureStorage'] as const)(
  'an unreadable %s stops the launch without signing out',
  async (storageName) => {
    const device = await createSignedInDevice(await createTraveler());
    device[storageName].shouldFailReads = true;
    await launchApp(device);
    await screen.findByText(CRASH_TITLE);
    device[storageName].shouldFailReads = false;

    await pressButton('Restart');

    expect(await screen.findByText('The sky is quiet tonight.')).toBeOnTheScreen();
    expect(consoleError).toHaveBeenCalledTimes(1);
  },
);

test('Restart after a render error keeps the draft', async () => {
  await renderTab('Write');
  await enterText('Your line', 'Half a thought');
  const invalidPage = { items: [{ code: 'AAAA', createdAt: 'not a date' }], nextCursor: null };
  proxy.interceptRequests('GET /blocks', async () => createJsonResponse(200, invalidPage));
  await pressButtons('Traveler', 'Blocked');
  await screen.findByText(CRASH_TITLE);

  await pressButtons('Restart', 'Write');

  expect(screen.getByLabelText('Your line')).toHaveDisplayValue('Half a thought');
  expect(consoleError).toHaveBeenCalledTimes(1);
});

test('Restart does not repeat a render error that cached data caused', async () => {
  await renderTab('Sky');
  const invalidPage = { items: [{ id: 1, state: 'veiled' }, null], nextCursor: null };
  proxy.interceptRequests('GET /feed', async () => createJsonResponse(200, invalidPage));
  await pullToRefresh('feed-list');
  await screen.findByText(CRASH_TITLE);
  proxy.clearFaults();

  await pressButton('Restart');

  expect(await screen.findByText('The sky is quiet tonight.')).toBeOnTheScreen();
  expect(consoleError).toHaveBeenCalledTimes(1);
});
