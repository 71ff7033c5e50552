import { act, screen } from '@testing-library/react-native';

import { setOnline } from '../../../test-utils/devices';
import {
  findButton,
  getButton,
  pressButton,
  pressButtons,
  pullToRefresh,
  selectSegment,
} from '../../../test-utils/interactions';
import { proxy, waitForNetworkIdle, waitForPendingRequestCount } from '../../../test-utils/network';
import { renderSharedLog } from '../../../test-utils/renderLogDetail';

const LIKE = 'Like, 0 likes';
const UNLIKE = 'Unlike, 1 like';

describe.each([
  { name: 'like', inactiveLabel: LIKE, activeLabel: UNLIKE, field: 'isLiked' },
  { name: 'save', inactiveLabel: 'Save', activeLabel: 'Saved', field: 'isSaved' },
])('a $name', ({ name, inactiveLabel, activeLabel, field }) => {
  const route = `PUT /logs/:id/${name}`;

  test('shows before the server answers', async () => {
    await renderSharedLog();
    proxy.holdRequests(route);

    await pressButton(inactiveLabel);

    expect(getButton(activeLabel)).toBeOnTheScreen();
  });

  test('reaches the server', async () => {
    const { traveler, log } = await renderSharedLog();

    await pressButton(inactiveLabel);

    await waitForNetworkIdle();
    expect(await traveler.getLog(log.id)).toHaveProperty(field, true);
  });

  test('is rolled back with a reason when the request fails', async () => {
    await renderSharedLog();
    proxy.failRequests(route);

    await pressButton(inactiveLabel);

    expect(await screen.findByText(/Moonline can't be reached/)).toBeOnTheScreen();
    expect(await findButton(inactiveLabel)).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const { device } = await renderSharedLog();
    await setOnline(device, false);

    await pressButton(inactiveLabel);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(getButton(inactiveLabel)).toBeOnTheScreen();
  });

  test('that is undone before the server answers ends undone', async () => {
    const { traveler, log } = await renderSharedLog();
    const releaseRequests = proxy.holdRequests(route);

    await pressButtons(inactiveLabel, activeLabel);
    releaseRequests();

    await waitForNetworkIdle();
    expect(getButton(inactiveLabel)).toBeOnTheScreen();
    expect(await traveler.getLog(log.id)).toHaveProperty(field, false);
  });

  test('survives an older copy of the log that arrives after it', async () => {
    await renderSharedLog();
    const { waitUntilHeld, releaseResponse } = proxy.holdNextResponse('GET /logs/:id');
    await pullToRefresh('comment-list');
    await act(waitUntilHeld);
    await pressButton(inactiveLabel);
    await waitForPendingRequestCount(1);

    releaseResponse();

    await waitForNetworkIdle();
    expect(await findButton(activeLabel)).toBeOnTheScreen();
  });
});

test('a like shows on the card in Sky', async () => {
  await renderSharedLog();

  await pressButtons(LIKE, 'Back');

  expect(await findButton(/^Rain again.*1 like/)).toBeOnTheScreen();
});

test('a saved log appears in Saved', async () => {
  const { log } = await renderSharedLog();

  await pressButtons('Save', 'Back', 'Records');
  await selectSegment('Saved');

  expect(await screen.findByText(log.text)).toBeOnTheScreen();
});
