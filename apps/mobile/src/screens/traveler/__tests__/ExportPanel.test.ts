import { screen, waitFor } from '@testing-library/react-native';

import { findButton, postLog, pressButton, pressButtons } from '../../../test-utils/interactions';
import { proxy, waitForNetworkIdle } from '../../../test-utils/network';
import { renderFromTab, renderTab } from '../../../test-utils/renderApp';

const EXPORT_ROUTE = 'GET /account/export';

test('opens the share sheet with a dated ZIP file', async () => {
  const { device } = await renderFromTab('Traveler', 'Export my logs');

  await waitFor(() => expect(device.fileSharing.sharedFiles).toHaveLength(1));
  const [file] = device.fileSharing.sharedFiles;
  expect(file).toMatchObject({ filename: 'moonline-2025-03-14.zip', mimeType: 'application/zip' });
  expect(String.fromCharCode(...file.bytes.slice(0, 2))).toBe('PK');
});

test('Cancel aborts a download in progress', async () => {
  const { device } = await renderTab('Traveler');
  proxy.holdRequests(EXPORT_ROUTE);
  await pressButton('Export my logs');
  await screen.findByText('Gathering your logs');

  await pressButton('Cancel');

  await waitForNetworkIdle();
  expect(device.fileSharing.sharedFiles).toEqual([]);
});

test('does not share an error response', async () => {
  proxy.respondWithError(EXPORT_ROUTE, 429, 'rate_limited');

  const { device } = await renderFromTab('Traveler', 'Export my logs');

  expect(await screen.findByText(/That's a lot at once/)).toBeOnTheScreen();
  expect(device.fileSharing.sharedFiles).toEqual([]);
});

test('retries a failed download', async () => {
  proxy.failRequests(EXPORT_ROUTE);
  const { device } = await renderFromTab('Traveler', 'Export my logs');
  proxy.clearFaults();

  await pressButton('Try again');

  await waitFor(() => expect(device.fileSharing.sharedFiles).toHaveLength(1));
});

test('says that unsent logs are not in it', async () => {
  await renderTab('Write');
  proxy.failRequests('POST /logs');
  await postLog('In a tunnel');
  await findButton(/Waiting to send/);

  await pressButtons('Traveler', 'Export my logs');

  expect(await screen.findByText("1 unsent log isn't in the export.")).toBeOnTheScreen();
});
