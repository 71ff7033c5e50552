import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { dumpStorage } from '../../../test-utils/devices';
import {
  enterText,
  openTab,
  pressButton,
  pressButtons,
  submitRecoveryCode,
} from '../../../test-utils/interactions';
import { proxy } from '../../../test-utils/network';
import { closeApp, renderFromTab, renderTab } from '../../../test-utils/renderApp';
import {
  createTraveler,
  createTravelers,
  type TestTraveler,
} from '../../../test-utils/testTraveler';

async function switchAccount(device: FakeServices, { recoveryCode }: TestTraveler) {
  device.location.permission.status = 'denied';
  await pressButtons('Traveler', 'Recover another account', "I've saved it");
  await submitRecoveryCode(recoveryCode);
  await screen.findByTestId('feed-list');
}

test("first shows the current account's recovery code", async () => {
  const { traveler } = await renderFromTab('Traveler', 'Recover another account');

  expect(screen.getByText(traveler.recoveryCode)).toBeOnTheScreen();
});

test('a wrong code keeps the current account', async () => {
  const { traveler } = await renderFromTab('Traveler', 'Recover another account');
  await pressButton("I've saved it");
  await submitRecoveryCode('AAAA-BBBB-CCCC-DDDD');
  await screen.findByText('Code not recognised');

  await pressButton('Back');

  expect(screen.getByTestId('traveler-code')).toHaveTextContent(traveler.code);
});

test("wipes the previous account's cached logs and images", async () => {
  const [traveler, otherTraveler] = await createTravelers(2);
  const log = await traveler.createLog({ visibility: 'private' });
  const { device } = await renderTab('Records', { traveler });
  proxy.failRequests('GET /records/mine');

  await switchAccount(device, otherTraveler);

  await closeApp();
  expect(dumpStorage(device)).not.toContain(log.text);
  expect(device.photos.imageCacheClearCount).toBe(1);
});

test('a draft returns only with its own account', async () => {
  const { traveler, device } = await renderTab('Write');
  await enterText('Your line', 'Half a thought');

  await switchAccount(device, await createTraveler());
  await openTab('Write');
  expect(screen.getByLabelText('Your line')).toHaveDisplayValue('');

  await switchAccount(device, traveler);
  await openTab('Write');
  expect(screen.getByLabelText('Your line')).toHaveDisplayValue('Half a thought');
});
