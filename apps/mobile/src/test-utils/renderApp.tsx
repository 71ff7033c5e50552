import { renderAsync, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createSignedInDevice } from './devices';
import { openTab, pressButton, type TabName } from './interactions';
import { proxy, waitForNetworkIdle, waitForRealtimeConnection } from './network';
import { createTraveler, type TestTraveler } from './testTraveler';

/** Starts the app and waits for its first screen, but for no response. */
export async function launchApp(device: FakeServices) {
  device.lifecycle.isSplashScreenVisible = true;
  await renderAsync(<App services={device} />);
  await waitFor(() => expect(device.lifecycle.isSplashScreenVisible).toBe(false));
  return device;
}

export async function closeApp() {
  await screen.unmountAsync();
  await waitFor(() => expect(proxy.realtimeSockets.size).toBe(0));
}

export async function restartApp(device: FakeServices) {
  await closeApp();
  await launchApp(device);
}

export async function restartAppOffline(device: FakeServices) {
  await closeApp();
  device.connectivity.setOnline(false);
  await launchApp(device);
}

type Options = Readonly<{ traveler?: TestTraveler; device?: FakeServices }>;

/** Starts the app signed in, waits until it has loaded and connected, and opens `tabName`. */
export async function renderTab(tabName: TabName, options: Options = {}) {
  const traveler = options.traveler ?? (await createTraveler());
  const device = await launchApp(options.device ?? (await createSignedInDevice(traveler)));
  if (tabName !== 'Sky') {
    await openTab(tabName);
  }
  await waitForRealtimeConnection();
  return { traveler, device };
}

/** `renderTab`, followed by a press on the button that leads to another screen or a sheet. */
export async function renderFromTab(
  tabName: TabName,
  buttonName: string | RegExp,
  options?: Options,
) {
  const context = await renderTab(tabName, options);
  await pressButton(buttonName);
  await waitForNetworkIdle();
  return context;
}
