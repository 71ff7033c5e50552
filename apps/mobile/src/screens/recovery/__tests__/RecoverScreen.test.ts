import { screen } from '@testing-library/react-native';

import { advanceClock } from '../../../test-utils/clock';
import { createDevice, createSignedInDevice } from '../../../test-utils/devices';
import {
  enterText,
  findButton,
  getButton,
  openTab,
  pressButton,
  pressButtons,
  queryButton,
  submitRecoveryCode,
} from '../../../test-utils/interactions';
import { proxy } from '../../../test-utils/network';
import { launchApp, restartApp } from '../../../test-utils/renderApp';
import { createTraveler, type TestTraveler } from '../../../test-utils/testTraveler';
import { colors } from '../../../theme/colors';

const WRONG_CODE = 'AAAA-BBBB-CCCC-DDDD';
const LOCKED_BUTTON = /^Try again in \d+ s$/;

async function renderRecoverScreen(device = createDevice()) {
  await launchApp(device);
  await pressButton('I have a recovery code');
  return device;
}

async function renderLockedRecoverScreen() {
  const device = await renderRecoverScreen();
  for (let attempt = 1; attempt <= 5; attempt += 1) {
    await submitRecoveryCode(WRONG_CODE);
    await screen.findByText('Code not recognised');
  }
  return device;
}

/** On iOS, secure storage survives a reinstall. */
async function createReinstalledDevice(traveler: TestTraveler) {
  const device = await createSignedInDevice(traveler);
  device.storage.items.clear();
  device.location.permission.status = 'denied';
  return device;
}

test("restores the account's logs", async () => {
  const traveler = await createTraveler();
  await traveler.createLog({ text: 'From the old phone', visibility: 'private' });
  await renderRecoverScreen();

  await submitRecoveryCode(traveler.recoveryCode);

  await pressButtons('Continue', 'Records');
  expect(await screen.findByText('From the old phone')).toBeOnTheScreen();
});

test('accepts a code in lower case with spaces and other dashes', async () => {
  const { recoveryCode } = await createTraveler();
  await renderRecoverScreen();

  await submitRecoveryCode(` ${recoveryCode.toLowerCase().replace('-', ' ').replace('-', '–')}\n`);

  expect(await screen.findByText('Somewhere on Earth')).toBeOnTheScreen();
});

test("restores the account's language", async () => {
  const traveler = await createTraveler('ko');
  const device = await renderRecoverScreen();
  device.location.permission.status = 'denied';

  await submitRecoveryCode(traveler.recoveryCode);

  expect(await findButton('하늘')).toBeOnTheScreen();
});

test.each([
  ['AAAA-BBBB', 'A recovery code is 16 letters and digits, in four groups.'],
  ['AAAA-BBBB-CCCC-DD0O', 'Codes never use 0, O, 1 or I.'],
])('refuses %s without using an attempt', async (typedCode, expectedMessage) => {
  await renderRecoverScreen();

  await submitRecoveryCode(typedCode);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(proxy.requests).toEqual([]);
});

test('clears "Code not recognised" when the code is edited', async () => {
  await renderRecoverScreen();
  await submitRecoveryCode(WRONG_CODE);
  await screen.findByText('Code not recognised');

  await enterText('Recovery code', 'AAAA');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('marks a wrong code as invalid', async () => {
  await renderRecoverScreen();

  await submitRecoveryCode(WRONG_CODE);

  await screen.findByText('Code not recognised');
  expect(screen.getByLabelText('Recovery code')).toHaveStyle({ borderColor: colors.danger });
});

test('keeps the typed code, unmarked, when the server is unreachable', async () => {
  await renderRecoverScreen();
  proxy.failRequests('*');

  await submitRecoveryCode(WRONG_CODE);

  expect(await screen.findByText(/Moonline can't be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue(WRONG_CODE);
  expect(screen.getByLabelText('Recovery code')).not.toHaveStyle({ borderColor: colors.danger });
});

describe('the lock', () => {
  test('starts at the fifth wrong code', async () => {
    await renderLockedRecoverScreen();

    expect(getButton(LOCKED_BUTTON)).toBeDisabled();
    expect(screen.getByLabelText('Recovery code')).toBeDisabled();
  });

  test('survives a restart', async () => {
    const device = await renderLockedRecoverScreen();

    await restartApp(device);

    await pressButton('I have a recovery code');
    expect(getButton(LOCKED_BUTTON)).toBeDisabled();
  });

  test('ends after 60 seconds', async () => {
    await renderLockedRecoverScreen();

    advanceClock(60_000);

    expect(await findButton('Recover')).toBeEnabled();
  });
});

describe('after a reinstall', () => {
  test('offers the code that secure storage kept', async () => {
    const traveler = await createTraveler();
    await renderRecoverScreen(await createReinstalledDevice(traveler));

    await pressButton('Use the code on this phone');

    await screen.findByTestId('feed-list');
    await openTab('Traveler');
    expect(screen.getByTestId('traveler-code')).toHaveTextContent(traveler.code);
  });

  test('still offers that code to someone who tapped Begin by mistake', async () => {
    const traveler = await createTraveler();
    await launchApp(await createReinstalledDevice(traveler));
    await pressButtons('Begin', "I've saved it");
    await pressButtons('Traveler', 'Recover another account', "I've saved it");

    await pressButton('Use the code on this phone');

    await screen.findByTestId('feed-list');
    await openTab('Traveler');
    expect(screen.getByTestId('traveler-code')).toHaveTextContent(traveler.code);
  });

  test('offers nothing when secure storage is empty', async () => {
    await renderRecoverScreen();

    expect(queryButton('Use the code on this phone')).not.toBeOnTheScreen();
  });
});
