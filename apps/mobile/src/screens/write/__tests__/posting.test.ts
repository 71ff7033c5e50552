import { act, fireEvent, screen } from '@testing-library/react-native';

import { setOnline } from '../../../test-utils/devices';
import {
  enterText,
  findButton,
  getButton,
  openTab,
  postLog,
  pressButton,
  selectSegment,
} from '../../../test-utils/interactions';
import { proxy, waitForNetworkIdle } from '../../../test-utils/network';
import { renderTab, restartApp } from '../../../test-utils/renderApp';

const REFUSED_TEXT = 'Write to me at someone@example.com';
const REFUSAL_MESSAGE = "This line can't be posted";

async function renderRefusedDraft() {
  const context = await renderTab('Write');
  await postLog(REFUSED_TEXT, 'Public');
  await screen.findByText(REFUSAL_MESSAGE);
  return context;
}

test("a public log appears in Records as veiled, with today's phase and its region", async () => {
  await renderTab('Write');

  await postLog('Rain again', 'Public');

  expect(await findButton('Rain again, Full moon, Mar 14 · Unknown, Veiled')).toBeOnTheScreen();
});

test('sends one trimmed line with the UTC offset of the phone', async () => {
  const { traveler } = await renderTab('Write');

  await postLog('rain\r\nagain ');

  await findButton(/^rain again.*Private$/);
  expect(await traveler.listOwnLogs()).toMatchObject([
    { text: 'rain again', utcOffsetMinutes: -420 },
  ]);
});

test('Write is empty and private after a post', async () => {
  await renderTab('Write');
  await postLog('Rain again', 'Public');
  await screen.findByTestId('record-list');

  await openTab('Write');

  expect(screen.getByLabelText('Your line')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { name: 'Private' })).toBeChecked();
});

test('a draft written after a post survives a restart', async () => {
  const { device } = await renderTab('Write');
  await postLog('Rain again');
  await screen.findByTestId('record-list');
  await openTab('Write');
  await enterText('Your line', 'The next one');

  await restartApp(device);

  await openTab('Write');
  expect(screen.getByLabelText('Your line')).toHaveDisplayValue('The next one');
});

test('opens Mine even when Records was left on another segment', async () => {
  await renderTab('Records');
  await selectSegment('Saved');
  await openTab('Write');

  await postLog('Rain again');

  expect(await screen.findByRole('tab', { name: 'Mine' })).toBeSelected();
});

test('two taps before the next render post one log', async () => {
  const { traveler } = await renderTab('Write');
  await enterText('Your line', 'Rain again');
  const postButton = getButton('Post');

  await act(async () => {
    fireEvent.press(postButton);
    fireEvent.press(postButton);
  });

  await screen.findByTestId('record-list');
  await waitForNetworkIdle();
  expect(await traveler.listOwnLogs()).toHaveLength(1);
});

describe('without a response', () => {
  test('an offline post says that it is queued', async () => {
    const { device } = await renderTab('Write');
    await setOnline(device, false);

    await postLog('In a tunnel', 'Public');

    expect(await screen.findByText(/^Kept on this phone/)).toBeOnTheScreen();
  });

  test('a shared log is queued after a short wait', async () => {
    await renderTab('Write');
    proxy.holdRequests('POST /logs');

    await postLog('In a tunnel', 'Public');

    expect(getButton('Post')).toBeBusy();
    expect(await findButton(/^In a tunnel.*Waiting to send$/)).toBeOnTheScreen();
  });
});

describe('a line that moderation refuses', () => {
  test('stays in Write as the draft, also after a restart', async () => {
    const { device } = await renderRefusedDraft();

    await restartApp(device);

    await openTab('Write');
    expect(screen.getByLabelText('Your line')).toHaveDisplayValue(REFUSED_TEXT);
  });

  test('leaves no row in Records', async () => {
    await renderRefusedDraft();

    await openTab('Records');

    expect(await screen.findByText('No logs yet')).toBeOnTheScreen();
  });

  test('can be kept as private', async () => {
    await renderRefusedDraft();

    await pressButton('Keep as private');

    expect(await findButton(/^Write to me.*Private$/)).toBeOnTheScreen();
  });

  test('loses its message when it is edited', async () => {
    await renderRefusedDraft();

    await enterText('Your line', 'Write to me');

    expect(screen.queryByText(REFUSAL_MESSAGE)).not.toBeOnTheScreen();
  });
});

test('offers a retry when moderation is unavailable', async () => {
  await renderTab('Write');
  proxy.respondWithError('POST /logs', 503, 'moderation_unavailable');
  await postLog('Rain again', 'Public');
  await screen.findByText(/Lines can't be checked right now/);
  proxy.clearFaults();

  await pressButton('Try again');

  expect(await findButton(/^Rain again.*Veiled$/)).toBeOnTheScreen();
});

test('tells a banned traveler that the private diary still works', async () => {
  await renderTab('Write');
  proxy.respondWithError('POST /logs', 403, 'traveler_banned');

  await postLog('Rain again', 'Public');

  expect(await screen.findByText(/Your private diary still works/)).toBeOnTheScreen();
  expect(getButton('Keep as private')).toBeOnTheScreen();
});
