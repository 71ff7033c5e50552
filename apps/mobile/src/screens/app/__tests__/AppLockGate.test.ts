import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceClock } from '../../../test-utils/clock';
import { createDeferred } from '../../../test-utils/createDeferred';
import { setLifecycleState, suspendAndResumeApp } from '../../../test-utils/devices';
import {
  findButton,
  getButton,
  pressButton,
  pressButtons,
  queryButton,
} from '../../../test-utils/interactions';
import { renderFromTab, renderTab, restartApp } from '../../../test-utils/renderApp';

const LOCKED = 'Your diary is locked.';

/** Every later authentication fails, unless the test sets another result. */
async function renderWithAppLock() {
  const { device } = await renderFromTab('Traveler', 'App lock, Off');
  await pressButton('Turn on');
  await findButton('App lock, On');
  device.deviceLock.authenticationResult = 'failed';
  return device;
}

test('is off by default', async () => {
  const { device } = await renderTab('Sky');

  await suspendAndResumeApp(device);

  expect(device.deviceLock.promptMessages).toEqual([]);
});

test.each([
  ['failed', "That couldn't be confirmed. Please try again."],
  ['unavailable', 'Set a passcode on this phone first.'],
] as const)('stays off when the authentication result is %s', async (result, expectedMessage) => {
  const { device } = await renderFromTab('Traveler', 'App lock, Off');
  device.deviceLock.authenticationResult = result;

  await pressButton('Turn on');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getButton('App lock, Off')).toBeOnTheScreen();
});

test.each([
  ['launch', restartApp],
  ['return', suspendAndResumeApp],
])('covers the content on %s and prompts once', async (_name, reopenApp) => {
  const device = await renderWithAppLock();
  device.deviceLock.promptMessages.length = 0;

  await reopenApp(device);

  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  expect(queryButton('Records')).not.toBeOnTheScreen();
  expect(device.deviceLock.promptMessages).toEqual(['Unlock Moonline']);
});

test('Unlock returns to the same screen', async () => {
  const device = await renderWithAppLock();
  await suspendAndResumeApp(device);
  device.deviceLock.authenticationResult = 'success';

  await pressButton('Unlock');

  expect(await findButton('App lock, On')).toBeOnTheScreen();
});

test('does not lock the owner out after the passcode is removed', async () => {
  const device = await renderWithAppLock();
  device.deviceLock.authenticationResult = 'unavailable';

  await restartApp(device);

  expect(await findButton('Records')).toBeOnTheScreen();
});

test('ignores the inactive state, which Face ID itself causes', async () => {
  const device = await renderWithAppLock();

  await setLifecycleState(device, 'inactive');
  await setLifecycleState(device, 'active');

  expect(screen.queryByText(LOCKED)).not.toBeOnTheScreen();
});

test('covers the app and an open sheet in the app switcher', async () => {
  const device = await renderWithAppLock();
  await pressButtons('Show recovery code', 'Show');

  await setLifecycleState(device, 'inactive');

  expect(device.deviceLock.isAppSwitcherProtected).toBe(true);
  expect(screen.queryByTestId('recovery-code')).not.toBeOnTheScreen();
});

describe('a move to the background while the photo picker is open', () => {
  const defaultPlatform = Platform.OS;
  afterEach(() => {
    Platform.OS = defaultPlatform;
  });

  test.each([
    { platform: 'android', minutes: 0, isLocked: false },
    { platform: 'android', minutes: 6, isLocked: true },
    { platform: 'ios', minutes: 0, isLocked: true },
  ])(
    'on $platform for $minutes minutes locks: $isLocked',
    async ({ platform, minutes, isLocked }) => {
      const device = await renderWithAppLock();
      const picker = createDeferred<null>();
      device.photos.pickedPhotoUri = picker.promise;
      await pressButtons('Write', 'Photo');
      Platform.OS = platform;

      advanceClock(minutes * 60_000);
      await suspendAndResumeApp(device);
      await act(async () => picker.resolve(null));

      expect(screen.queryByText(LOCKED) !== null).toBe(isLocked);
    },
  );
});

test('stops locking once it is turned off', async () => {
  const device = await renderWithAppLock();
  device.deviceLock.authenticationResult = 'success';
  await pressButtons('App lock, On', 'Turn off');
  device.deviceLock.authenticationResult = 'failed';

  await restartApp(device);

  expect(screen.queryByText(LOCKED)).not.toBeOnTheScreen();
  expect(device.deviceLock.isAppSwitcherProtected).toBe(false);
});
