import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../../App';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createSignedInDevice } from './devices';
import { openTab, pressButton, type TabName } from './interactions';
import { proxy, waitForNetworkIdle, waitForRealtimeConnection } from './network';
import { createTraveler, type TestTraveler } from './testTraveler';

let commitCount = 0;

/** Returns the number of commits that React's Profiler reports for `runAction` and its requests. */
export async function countCommits(runAction: () => Promise<void>): Promise<number> {
  await waitForNetworkIdle();
  const initialCommitCount = commitCount;
  await runAction();
  await waitForNetworkIdle();
  return commitCount - initialCommitCount;
}

/** Starts the app and waits for its first screen, but for no response. */
export async function launchApp(device: FakeServices) {
  device.lifecycle.isSplashScreenVisible = true;
  await renderAsync(
    <Profiler id="App" onRender={() => (commitCount += 1)}>
      <App services={device} />
    </Profiler>,
  );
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
