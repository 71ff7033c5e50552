import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { readSecrets, updateSecrets } from '../../../store/secrets';
import { createSignedInDevice, dumpStorage, setOnline } from '../../../test-utils/devices';
import { pressButton, pressButtons } from '../../../test-utils/interactions';
import { proxy, waitForRequest } from '../../../test-utils/network';
import { launchApp, renderFromTab, restartApp } from '../../../test-utils/renderApp';
import { createTraveler, type TestTraveler } from '../../../test-utils/testTraveler';

const REPLACE_ROUTE = 'POST /account/recovery-code';

async function renderReplaceConfirmation() {
  const context = await renderFromTab('Traveler', 'Show recovery code');
  await pressButtons('Show', 'Replace recovery code');
  return context;
}

async function replaceWithLostResponse() {
  const context = await renderReplaceConfirmation();
  proxy.dropResponses(REPLACE_ROUTE);
  await pressButton('Replace');
  await screen.findByText(/Moonline can't be reached/);
  proxy.clearFaults();
  return context;
}

/** Resolves to the code of the traveler whom the recovery code on screen restores. */
async function recoverWithShownCode(traveler: TestTraveler) {
  const recoveryCode = (await screen.findByTestId('recovery-code')).props.children;
  const { account } = await traveler.sendRequest('POST /auth/recover', { recoveryCode });
  return account.code;
}

test('shows a new code that restores the account', async () => {
  const { traveler } = await renderReplaceConfirmation();

  await pressButton('Replace');

  expect(await recoverWithShownCode(traveler)).toBe(traveler.code);
  expect(screen.queryByText(traveler.recoveryCode)).not.toBeOnTheScreen();
});

test('shows the same new code after a restart until it is confirmed', async () => {
  const { device } = await renderReplaceConfirmation();
  await pressButton('Replace');
  const recoveryCode = (await screen.findByTestId('recovery-code')).props.children;

  await restartApp(device);

  expect(await screen.findByText(recoveryCode)).toBeOnTheScreen();
});

test('stops prompting once the new code is confirmed', async () => {
  const { device } = await renderReplaceConfirmation();
  await pressButtons('Replace', "I've saved it");

  await restartApp(device);

  expect(await screen.findByText('The sky is quiet tonight.')).toBeOnTheScreen();
});

test("ignores Android's back button while the request is in flight", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderReplaceConfirmation();
  proxy.holdRequests(REPLACE_ROUTE);
  await pressButton('Replace');
  await waitForRequest(REPLACE_ROUTE);
  const [, handleBackPress] = addBackListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByText('Your new recovery code')).toBeOnTheScreen();
});

test('keeps the old code while offline', async () => {
  const { traveler, device } = await renderReplaceConfirmation();
  await setOnline(device, false);

  await pressButton('Replace');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect((await readSecrets(device.secureStorage)).recoveryCode).toBe(traveler.recoveryCode);
});

test('does not present the old code as new when it could not be erased', async () => {
  const { device } = await renderReplaceConfirmation();
  device.secureStorage.shouldFailWrites = true;
  await pressButton('Replace');
  await screen.findByText(/This phone couldn't save that/);

  await restartApp(device);

  expect(screen.queryByText('Your new recovery code')).not.toBeOnTheScreen();
});

test('issues a new code when the app was killed just after it erased the old one', async () => {
  const traveler = await createTraveler();
  const device = await createSignedInDevice(traveler);
  await updateSecrets(device.secureStorage, { recoveryCode: null });

  await launchApp(device);

  expect(await recoverWithShownCode(traveler)).toBe(traveler.code);
});

describe('after a lost response', () => {
  test('the revoked code is no longer stored', async () => {
    const { traveler, device } = await replaceWithLostResponse();

    expect(dumpStorage(device)).not.toContain(traveler.recoveryCode);
  });

  test.each([
    ['Try again', () => pressButton('Try again')],
    ['a restart', restartApp],
    ['the row in Traveler', () => pressButtons('Not now', 'Show recovery code, Not saved yet')],
  ])('%s shows a valid code', async (_name, retry) => {
    const { traveler, device } = await replaceWithLostResponse();

    await retry(device);

    expect(await recoverWithShownCode(traveler)).toBe(traveler.code);
  });
});
