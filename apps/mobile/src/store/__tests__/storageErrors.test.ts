import { screen } from '@testing-library/react-native';

import {
  createDevice,
  createSignedInDevice,
  dumpStorage,
  suspendAndResumeApp,
} from '../../test-utils/devices';
import {
  enterText,
  findButton,
  getButton,
  pressButton,
  waitForTextRemoval,
} from '../../test-utils/interactions';
import { proxy } from '../../test-utils/network';
import { launchApp, renderTab } from '../../test-utils/renderApp';
import { createTraveler } from '../../test-utils/testTraveler';
import { CACHE_KEY } from '../storageKeys';

const STORAGE_ERROR = "This phone couldn't save that. Free some space and try again.";

// Each of these failures is also reported to the logger.
let consoleWarn: jest.SpyInstance;
beforeEach(() => {
  consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => consoleWarn.mockRestore());

async function renderUnsavedDraft() {
  const context = await renderTab('Write');
  context.device.storage.shouldFailWrites = true;
  await enterText('Your line', 'Half a thought');
  await screen.findByText(STORAGE_ERROR);
  return context;
}

test('a failed write is logged without the text of the draft', async () => {
  await renderUnsavedDraft();

  expect(new Set(consoleWarn.mock.calls.flat())).toEqual(
    new Set(['saveState failed: storage_failed']),
  );
});

test('the warning in Write ends when the draft has been stored', async () => {
  const { device } = await renderUnsavedDraft();
  device.storage.shouldFailWrites = false;

  await suspendAndResumeApp(device);

  await waitForTextRemoval(STORAGE_ERROR);
  expect(dumpStorage(device)).toContain('Half a thought');
});

test('Post keeps the draft and sends nothing when the outbox cannot be stored', async () => {
  await renderUnsavedDraft();

  await pressButton('Post');

  expect(await screen.findByText('Your draft is still here.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your line')).toHaveDisplayValue('Half a thought');
  expect(proxy.listRequests('POST /logs')).toEqual([]);
});

test('Try again posts one log once storage works', async () => {
  const { traveler, device } = await renderUnsavedDraft();
  await pressButton('Post');
  device.storage.shouldFailWrites = false;

  await pressButton('Try again');

  await findButton(/^Half a thought.*Private$/);
  expect(await traveler.listOwnLogs()).toHaveLength(1);
});

test('Begin stays on Onboarding when the secrets cannot be stored', async () => {
  const device = await launchApp(createDevice());
  device.secureStorage.shouldFailWrites = true;

  await pressButton('Begin');

  expect(await screen.findByText(STORAGE_ERROR)).toBeOnTheScreen();
  expect(getButton('Begin')).toBeEnabled();
});

test('a corrupt cache is skipped', async () => {
  const device = await createSignedInDevice(await createTraveler());
  device.storage.items.set(CACHE_KEY, '{"version":1,"da');

  await launchApp(device);

  expect(await screen.findByText('The sky is quiet tonight.')).toBeOnTheScreen();
  expect(consoleWarn.mock.calls).toEqual([['restoreCacheSnapshot failed: storage_failed']]);
});
