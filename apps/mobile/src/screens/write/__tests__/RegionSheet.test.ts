import { screen } from '@testing-library/react-native';

import type { FakeLocationService } from '../../../../dev/fakes/fakeLocationService';
import type { PermissionStatus } from '../../../services/types';
import { createDeferred } from '../../../test-utils/createDeferred';
import { createSignedInDevice, suspendAndResumeApp } from '../../../test-utils/devices';
import {
  findButton,
  getButton,
  listSheetLabels,
  openTab,
  postLog,
  pressButton,
  pressButtons,
  selectRadio,
} from '../../../test-utils/interactions';
import { renderTab, restartApp } from '../../../test-utils/renderApp';
import { createTraveler } from '../../../test-utils/testTraveler';

const ADDRESS = { city: 'Suwon', province: 'Gyeonggi', country: 'South Korea' };
const CITY_CHIP = 'Region, Suwon, South Korea';

async function renderWithLocation(
  status: PermissionStatus,
  address: FakeLocationService['address'] = ADDRESS,
) {
  const device = await createSignedInDevice(await createTraveler());
  device.location.permission.status = status;
  device.location.address = address;
  await renderTab('Write', { device });
  return device;
}

test('offers the city, the province, the country and Unknown', async () => {
  await renderWithLocation('granted');

  await pressButton(CITY_CHIP);

  expect(listSheetLabels('radio')).toEqual([
    'Suwon, South Korea',
    'Gyeonggi, South Korea',
    'South Korea',
    'Unknown',
  ]);
});

test('posts the chosen region', async () => {
  await renderWithLocation('granted');
  await pressButton(CITY_CHIP);
  await selectRadio('South Korea');
  await pressButton('Done');

  await postLog('Rain again');

  expect(
    await findButton('Rain again, Full moon, Mar 14 · South Korea, Private'),
  ).toBeOnTheScreen();
});

test('remembers the chosen granularity in another country', async () => {
  const device = await renderWithLocation('granted');
  await pressButton(CITY_CHIP);
  await selectRadio('South Korea');
  device.location.address = { city: 'Lisbon', province: 'Lisbon', country: 'Portugal' };

  await restartApp(device);

  await openTab('Write');
  expect(await findButton('Region, Portugal')).toBeOnTheScreen();
});

test('a slow lookup does not delay Post', async () => {
  await renderWithLocation('granted', createDeferred<null>().promise);

  await postLog('Rain again');

  expect(await findButton(/Mar 14 · Unknown, Private$/)).toBeOnTheScreen();
});

test('a failed lookup keeps the last known region', async () => {
  const device = await renderWithLocation('granted');
  device.location.address = null;

  await suspendAndResumeApp(device);

  expect(getButton(CITY_CHIP)).toBeOnTheScreen();
});

test('a revoked permission forgets the region', async () => {
  const device = await renderWithLocation('granted');
  device.location.permission.status = 'denied';

  await suspendAndResumeApp(device);

  expect(await findButton('Region, Unknown')).toBeOnTheScreen();
});

test('turns location on for a traveler who skipped it', async () => {
  await renderWithLocation('undetermined');

  await pressButtons('Region, Unknown', 'Turn on location');

  expect(await screen.findByRole('radio', { name: 'Suwon, South Korea' })).toBeChecked();
});

test('leads to Settings after a denial', async () => {
  const device = await renderWithLocation('denied');

  await pressButtons('Region, Unknown', 'Open Settings');

  expect(device.linkOpener.settingsOpenCount).toBe(1);
});
