import { screen } from '@testing-library/react-native';

import { readSecrets } from '../../../store/secrets';
import { createDevice } from '../../../test-utils/devices';
import {
  findButton,
  getButton,
  pressButton,
  pressButtons,
  pressControl,
} from '../../../test-utils/interactions';
import { proxy, waitForNetworkIdle } from '../../../test-utils/network';
import { closeApp, launchApp, restartApp } from '../../../test-utils/renderApp';

const EMPTY_SKY = 'The sky is quiet tonight.';
const UNREACHABLE = "Moonline can't be reached. Check your connection and try again.";

async function beginAccount(device = createDevice()) {
  await launchApp(device);
  await pressButton('Begin');
  const recoveryCode = (await screen.findByTestId('recovery-code')).props.children;
  return { device, recoveryCode };
}

describe('the first screen', () => {
  test('sends no request before Begin', async () => {
    await launchApp(createDevice());
    await waitForNetworkIdle();

    expect(getButton('Begin')).toBeEnabled();
    expect(proxy.requests).toEqual([]);
  });

  test("uses the device's language", async () => {
    await launchApp(createDevice({ language: 'ko', countryCode: 'KR' }));

    expect(getButton(/복구 코드/)).toBeOnTheScreen();
  });

  test('links to the community rules', async () => {
    await launchApp(createDevice());

    await pressControl('link', /community rules/);

    expect(await screen.findByRole('tab', { name: 'Community rules' })).toBeSelected();
  });

  test('is busy while the account is being created', async () => {
    await launchApp(createDevice());
    proxy.holdRequests('POST /auth/begin');

    await pressButton('Begin');

    expect(getButton('Begin')).toBeBusy();
    expect(getButton('I have a recovery code')).toBeDisabled();
  });

  test('stores no account when the server is unreachable', async () => {
    const device = await launchApp(createDevice());
    proxy.failRequests('*');

    await pressButton('Begin');

    expect(await screen.findByText(UNREACHABLE)).toBeOnTheScreen();
    expect(device.secureStorage.items.size).toBe(0);
  });

  test('begins on a second try after a failure', async () => {
    await launchApp(createDevice());
    proxy.respondWithError('POST /auth/begin', 503, 'codes_exhausted');
    await pressButton('Begin');
    await screen.findByText("Moonline can't take new travelers right now.");
    proxy.clearFaults();

    await pressButton('Begin');

    expect(await screen.findByTestId('traveler-code')).toBeOnTheScreen();
  });
});

describe('the code screen', () => {
  test('shows a four-character code and a 16-character recovery code', async () => {
    const { recoveryCode } = await beginAccount();

    expect(screen.getByTestId('traveler-code')).toHaveTextContent(/^[2-9A-HJ-NP-Z]{4}$/);
    expect(recoveryCode).toMatch(/^[2-9A-HJ-NP-Z]{4}(-[2-9A-HJ-NP-Z]{4}){3}$/);
  });

  test('copies the recovery code and warns about the clipboard', async () => {
    const { device, recoveryCode } = await beginAccount();

    await pressButton('Copy');

    expect(device.clipboard.copiedText).toBe(recoveryCode);
    expect(screen.getByText(/A clipboard can linger/)).toBeOnTheScreen();
  });

  test('returns after a restart until it is confirmed', async () => {
    const { device, recoveryCode } = await beginAccount();

    await restartApp(device);

    expect(await screen.findByText(recoveryCode)).toBeOnTheScreen();
  });

  test('keeps the token and the recovery code out of unencrypted storage', async () => {
    const { device, recoveryCode } = await beginAccount();

    await closeApp();

    const { token } = await readSecrets(device.secureStorage);
    const unencryptedText = [...device.storage.items.values()].join();
    expect(unencryptedText).not.toContain(token);
    expect(unencryptedText).not.toContain(recoveryCode);
  });
});

describe('the location step', () => {
  test('explains before the system prompt appears', async () => {
    const { device } = await beginAccount();

    await pressButton("I've saved it");

    expect(await screen.findByText('Somewhere on Earth')).toBeOnTheScreen();
    expect(device.location.promptCount).toBe(0);
  });

  test.each([
    ['granted', 'Seoul, South Korea'],
    ['denied', 'Unknown'],
  ] as const)('a %s permission sets the region to %s', async (promptAnswer, expectedRegion) => {
    const { device } = await beginAccount();
    device.location.permission.promptAnswer = promptAnswer;

    await pressButtons("I've saved it", 'Continue', 'Write');

    expect(await findButton(`Region, ${expectedRegion}`)).toBeOnTheScreen();
  });

  test('is skipped when the permission is already decided', async () => {
    const { device } = await beginAccount();
    device.location.permission.status = 'denied';

    await pressButton("I've saved it");

    expect(await screen.findByText(EMPTY_SKY)).toBeOnTheScreen();
  });
});

test('a restart after onboarding opens Sky', async () => {
  const { device } = await beginAccount();
  await pressButtons("I've saved it", 'Continue');

  await restartApp(device);

  expect(await screen.findByText(EMPTY_SKY)).toBeOnTheScreen();
});
