import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createDeferred } from '../../../test-utils/createDeferred';
import { dumpStorage, suspendAndResumeApp } from '../../../test-utils/devices';
import {
  enterText,
  findButton,
  getButton,
  pressButton,
  pressButtons,
} from '../../../test-utils/interactions';
import { proxy, waitForNetworkIdle, waitForPendingRequestCount } from '../../../test-utils/network';
import { closeApp, renderFromTab, restartApp } from '../../../test-utils/renderApp';
import { createTraveler, type TestTraveler } from '../../../test-utils/testTraveler';

/** The account has a sent log, and a draft with a photo. */
async function renderDeleteConfirmation() {
  const traveler = await createTraveler();
  await traveler.createLog({ text: 'A sent line' });
  const { device } = await renderFromTab('Write', 'Photo', { traveler });
  await enterText('Your line', 'A draft line');
  await pressButtons('Traveler', 'Delete account');
  await waitForNetworkIdle();
  return { traveler, device };
}

async function expectErasedDevice(device: FakeServices, traveler: TestTraveler) {
  await findButton('Begin');
  await closeApp();
  const { code, token, recoveryCode } = traveler;
  for (const value of [code, token, recoveryCode, 'A sent line', 'A draft line']) {
    expect(dumpStorage(device)).not.toContain(value);
  }
  expect(device.photos.storedFilenames.size).toBe(0);
}

test('deletes the account on the server and returns to Onboarding', async () => {
  const { traveler } = await renderFromTab('Traveler', 'Delete account');

  await pressButton('Delete forever');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(await findButton('Begin')).toBeOnTheScreen();
  await expect(traveler.sendRequest('GET /account')).rejects.toHaveProperty('status', 401);
});

test("erases the account's draft, cache, photos and secrets from the phone", async () => {
  const { traveler, device } = await renderDeleteConfirmation();

  await pressButton('Delete forever');

  await expectErasedDevice(device, traveler);
});

test('erases them when the response is lost', async () => {
  const { traveler, device } = await renderDeleteConfirmation();
  proxy.dropResponses('DELETE /account');

  await pressButton('Delete forever');

  await expectErasedDevice(device, traveler);
});

test('erases them when the account reloads before the response is lost', async () => {
  const { traveler, device } = await renderDeleteConfirmation();
  const accountResponse = proxy.holdNextResponse('GET /account');
  await suspendAndResumeApp(device);
  await act(accountResponse.waitUntilHeld);
  const connectionLoss = createDeferred<null>();
  proxy.interceptRequests('DELETE /account', (forwardRequest) =>
    forwardRequest().then(() => connectionLoss.promise),
  );
  await pressButton('Delete forever');
  accountResponse.releaseResponse();
  await waitForPendingRequestCount(1);

  connectionLoss.resolve(null);

  await expectErasedDevice(device, traveler);
});

test('erases them at the next launch when the app closed before the response', async () => {
  const { traveler, device } = await renderDeleteConfirmation();
  const { waitUntilHeld } = proxy.holdNextResponse('DELETE /account');
  proxy.interruptRealtime();
  await pressButton('Delete forever');
  await act(waitUntilHeld);

  await restartApp(device);

  await expectErasedDevice(device, traveler);
});

test('closes the sheet and shows progress before it signs out', async () => {
  await renderFromTab('Traveler', 'Delete account');
  proxy.holdRequests('DELETE /account');

  await pressButton('Delete forever');

  expect(screen.queryByTestId('bottom-sheet')).not.toBeOnTheScreen();
  expect(getButton('Delete account')).toBeBusy();
});

test('keeps everything when the request fails', async () => {
  const { device } = await renderDeleteConfirmation();
  proxy.failRequests('DELETE /account');

  await pressButton('Delete forever');

  expect(await screen.findByText(/Moonline can't be reached/)).toBeOnTheScreen();
  await closeApp();
  expect(dumpStorage(device)).toContain('A draft line');
});

test('offers the export first', async () => {
  const { device } = await renderFromTab('Traveler', 'Delete account');

  await pressButton('Export my logs first');

  await waitFor(() => expect(device.fileSharing.sharedFiles).toHaveLength(1));
  expect(proxy.listRequests('DELETE /account')).toEqual([]);
});
