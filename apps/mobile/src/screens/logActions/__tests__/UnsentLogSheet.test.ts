import { screen } from '@testing-library/react-native';

import { setOnline } from '../../../test-utils/devices';
import {
  enterText,
  findButton,
  listSheetLabels,
  listTexts,
  openTab,
  postLog,
  pressButton,
  pressButtons,
} from '../../../test-utils/interactions';
import { proxy } from '../../../test-utils/network';
import { renderFromTab, renderTab, restartAppOffline } from '../../../test-utils/renderApp';

const REFUSED_ROW = /Not sent/;

async function renderQueuedLog(text: string) {
  const context = await renderTab('Write');
  await setOnline(context.device, false);
  await postLog(text, 'Public');
  await findButton(/Waiting to send/);
  return context;
}

async function renderRefusedLog() {
  const context = await renderQueuedLog('someone@example.com');
  await setOnline(context.device, true);
  return context;
}

describe('a queued log', () => {
  test('survives a restart and is sent on reconnect', async () => {
    const { device } = await renderQueuedLog('In a tunnel');
    await restartAppOffline(device);
    await openTab('Records');
    await findButton(/^In a tunnel.*Waiting to send$/);

    await setOnline(device, true);

    expect(await findButton(/^In a tunnel.*Veiled$/)).toBeOnTheScreen();
    expect(listTexts(/In a tunnel/)).toHaveLength(1);
  });

  test('can only be discarded, because it may already be published', async () => {
    await renderQueuedLog('In a tunnel');

    await pressButton(/^In a tunnel/);

    expect(listSheetLabels('button')).toEqual(['Discard', 'Cancel']);
  });

  test('leaves Records when it is discarded', async () => {
    await renderQueuedLog('In a tunnel');

    await pressButtons('Log actions', 'Discard', 'Discard');

    expect(await screen.findByText('No logs yet')).toBeOnTheScreen();
  });
});

describe('a queued log that is refused later', () => {
  test('stays in Records with its reason and its actions', async () => {
    await renderRefusedLog();

    await pressButton(/Not sent, This line can't be posted$/);

    expect(listSheetLabels('button')).toEqual(['Edit line', 'Make private', 'Discard', 'Cancel']);
  });

  test('can be made private', async () => {
    await renderRefusedLog();

    await pressButtons(REFUSED_ROW, 'Make private');

    expect(await findButton(/^someone@example.com.*Private$/)).toBeOnTheScreen();
  });

  test('can be edited without touching a newer draft', async () => {
    const { device } = await renderQueuedLog('someone@example.com');
    await openTab('Write');
    await enterText('Your line', 'A newer draft');
    await setOnline(device, true);
    await pressButtons('Records', REFUSED_ROW, 'Edit line');

    await enterText('Your line', 'Rain again');
    await pressButton('Save');

    expect(await findButton(/^Rain again.*Veiled$/)).toBeOnTheScreen();
    await openTab('Write');
    expect(screen.getByLabelText('Your line')).toHaveDisplayValue('A newer draft');
  });

  test('can be retried when moderation was unavailable', async () => {
    proxy.respondWithError('POST /logs', 503, 'moderation_unavailable');
    const { device } = await renderQueuedLog('In a tunnel');
    await setOnline(device, true);
    await pressButton(REFUSED_ROW);
    proxy.clearFaults();

    await pressButton('Try again');

    expect(await findButton(/^In a tunnel.*Veiled$/)).toBeOnTheScreen();
  });

  test('can be sent without a photo that has become unreadable', async () => {
    const { device } = await renderFromTab('Write', 'Photo');
    await setOnline(device, false);
    await postLog('In a tunnel');
    await findButton(/Waiting to send/);
    device.photos.storedFilenames.clear();
    await setOnline(device, true);

    await pressButtons(REFUSED_ROW, 'Edit line', 'Remove photo', 'Save');

    expect(await findButton(/^In a tunnel.*Private$/)).toBeOnTheScreen();
  });
});
