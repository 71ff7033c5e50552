import { screen } from '@testing-library/react-native';

import { createSignedInDevice, setOnline } from '../../../test-utils/devices';
import {
  enterText,
  findButton,
  getButton,
  pressButton,
  selectRadio,
} from '../../../test-utils/interactions';
import { proxy, waitForNetworkIdle } from '../../../test-utils/network';
import { renderFromTab, renderTab, restartApp } from '../../../test-utils/renderApp';
import { createTraveler } from '../../../test-utils/testTraveler';

test("copies the traveler's code", async () => {
  const { traveler, device } = await renderFromTab('Traveler', /^Copy your code/);

  expect(device.clipboard.copiedText).toBe(traveler.code);
});

test('shows the recovery code only after a confirmation', async () => {
  const { traveler } = await renderFromTab('Traveler', 'Show recovery code');
  expect(screen.queryByText(traveler.recoveryCode)).not.toBeOnTheScreen();

  await pressButton('Show');

  expect(screen.getByText(traveler.recoveryCode)).toBeOnTheScreen();
});

describe('the nickname', () => {
  test('is saved when the field loses focus', async () => {
    const { traveler } = await renderTab('Traveler');

    await enterText('Nickname', ' Night owl ');

    expect(await screen.findByText('Nickname saved')).toBeOnTheScreen();
    expect(await traveler.sendRequest('GET /account')).toHaveProperty('nickname', 'Night owl');
  });

  test('is removed by blank text', async () => {
    const traveler = await createTraveler();
    await traveler.sendRequest('PATCH /account', { nickname: 'Night owl' });
    await renderTab('Traveler', { traveler });
    await screen.findByDisplayValue('Night owl');

    await enterText('Nickname', ' ');

    await screen.findByText('Nickname saved');
    expect(await traveler.sendRequest('GET /account')).toHaveProperty('nickname', null);
  });

  test('cannot be saved at 21 characters', async () => {
    await renderTab('Traveler');

    await enterText('Nickname', 'a'.repeat(21));

    expect(screen.getByText('A nickname can have up to 20 characters.')).toBeOnTheScreen();
    expect(getButton('Save nickname')).toBeDisabled();
  });

  test('stays in the field when saving fails', async () => {
    await renderTab('Traveler');
    proxy.failRequests('PATCH /account');

    await enterText('Nickname', 'Night owl');

    expect(await screen.findByText(/Moonline can't be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Night owl');
  });
});

describe('the language', () => {
  const LANGUAGE_ROW = 'Language, English';

  test('changes every label at once, on the other tabs too', async () => {
    await renderFromTab('Traveler', LANGUAGE_ROW);

    await selectRadio('한국어');

    await findButton('여행자');
    const englishTexts = screen.queryAllByText(/[a-z]{3}/, { includeHiddenElements: true });
    expect(englishTexts.map((text) => text.props.children)).toEqual([]);
  });

  test('stays changed after a restart', async () => {
    const { device } = await renderFromTab('Traveler', LANGUAGE_ROW);
    await selectRadio('한국어');

    await restartApp(device);

    expect(getButton('하늘')).toBeOnTheScreen();
  });

  test('reaches the account after a change made offline', async () => {
    const { traveler, device } = await renderFromTab('Traveler', LANGUAGE_ROW);
    await setOnline(device, false);
    await selectRadio('한국어');

    await setOnline(device, true);

    await waitForNetworkIdle();
    expect(await traveler.sendRequest('GET /account')).toHaveProperty('language', 'ko');
  });
});

describe('the notification setting', () => {
  test('asks for the permission', async () => {
    await renderFromTab('Traveler', 'Notifications, Off');

    await pressButton('Turn on');

    expect(await findButton('Notifications, On')).toBeOnTheScreen();
  });

  test('leads to Settings after a denial', async () => {
    const device = await createSignedInDevice(await createTraveler());
    device.notifications.permission.status = 'denied';
    await renderFromTab('Traveler', 'Notifications, Off', { device });

    await pressButton('Open Settings');

    expect(device.linkOpener.settingsOpenCount).toBe(1);
  });
});
