import { screen } from '@testing-library/react-native';

import { dumpStorage, suspendAndResumeApp } from '../../test-utils/devices';
import {
  enterText,
  findButton,
  getButton,
  pressButton,
  pressButtons,
  submitRecoveryCode,
} from '../../test-utils/interactions';
import { proxy, waitForNetworkIdle } from '../../test-utils/network';
import { closeApp, launchApp, renderTab } from '../../test-utils/renderApp';
import { renderOwnLog } from '../../test-utils/renderLogDetail';

test('a session that is revoked while the app is open returns to Onboarding with the reason', async () => {
  const { traveler } = await renderTab('Sky');

  await traveler.revokeSession();

  expect(await screen.findByText(/^You've been signed out/)).toBeOnTheScreen();
  expect(getButton('I have a recovery code')).toBeOnTheScreen();
});

test('a 401 at launch erases the token and the cached logs', async () => {
  const { traveler, device, log } = await renderOwnLog();
  await closeApp();
  await traveler.revokeSession();

  await launchApp(device);

  await findButton('Begin');
  await closeApp();
  expect(dumpStorage(device)).not.toContain(traveler.token);
  expect(dumpStorage(device)).not.toContain(log.text);
});

test('the draft returns when the same account is recovered', async () => {
  const { traveler } = await renderTab('Write');
  await enterText('Your line', 'Half a thought');
  const { recoveryCode } = await traveler.revokeSession();
  await pressButton('I have a recovery code');

  await submitRecoveryCode(recoveryCode);

  await pressButtons('Continue', 'Write');
  expect(screen.getByLabelText('Your line')).toHaveDisplayValue('Half a thought');
});

test.each([
  ['a network error', () => proxy.failRequests('*')],
  ['a 503', () => proxy.respondWithError('*', 503, 'database_unavailable')],
  ['a 401 from a proxy', () => proxy.respondWithHtml('*', 401)],
])('%s does not sign out', async (_name, injectFault) => {
  const { traveler, device } = await renderTab('Sky');
  injectFault();

  await suspendAndResumeApp(device);

  expect(await screen.findByText("This couldn't be refreshed.")).toBeOnTheScreen();
  await waitForNetworkIdle();
  expect(dumpStorage(device)).toContain(traveler.token);
});

test('a revoked session leaves the recovery code on the phone', async () => {
  const { traveler } = await renderTab('Sky');
  await traveler.revokeSession();

  await pressButton('I have a recovery code');

  expect(await findButton('Use the code on this phone')).toBeOnTheScreen();
});
