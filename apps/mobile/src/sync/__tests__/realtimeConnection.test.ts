import { screen, waitFor } from '@testing-library/react-native';

import { setLifecycleState } from '../../test-utils/devices';
import { findButton } from '../../test-utils/interactions';
import { proxy, waitForRealtimeConnection } from '../../test-utils/network';
import { renderTab } from '../../test-utils/renderApp';
import { renderLogAsAuthor, renderOwnLog } from '../../test-utils/renderLogDetail';
import { createObservedLog, createTraveler, createTravelers } from '../../test-utils/testTraveler';

test('an open log shows its first observer and its comment box', async () => {
  const { log } = await renderOwnLog();
  const observer = await createTraveler();

  await observer.observeLog(log.id);

  expect(await screen.findByText(`First observed by ${observer.code}`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Leave a comment')).toBeOnTheScreen();
});

test('an open log shows a new comment', async () => {
  const [author, commenter] = await createTravelers(2);
  const log = await createObservedLog(author);
  await renderLogAsAuthor(log, author);

  await commenter.createComment(log.id, 'Same here');

  expect(await screen.findByText('Same here')).toBeOnTheScreen();
});

test('Records shows a first observation', async () => {
  const [traveler, observer] = await createTravelers(2);
  const log = await traveler.createLog();
  await renderTab('Records', { traveler });

  await observer.observeLog(log.id);

  expect(await screen.findByText(observer.code)).toBeOnTheScreen();
});

test.each([
  ['Sky', 'Activity, unread'],
  ['Traveler', 'Friends, 1 request'],
] as const)('%s shows a friend request as "%s"', async (tabName, expectedLabel) => {
  const { traveler } = await renderTab(tabName);

  await (await createTraveler()).requestFriendship(traveler);

  expect(await findButton(expectedLabel)).toBeOnTheScreen();
});

test('reconnects and fetches what it missed', async () => {
  const { traveler } = await renderTab('Traveler');
  proxy.interruptRealtime();
  await (await createTraveler()).requestFriendship(traveler);

  proxy.clearFaults();

  expect(await findButton('Friends, 1 request')).toBeOnTheScreen();
});

test('disconnects in the background', async () => {
  const { device } = await renderTab('Sky');

  await setLifecycleState(device, 'background');

  await waitFor(() => expect(proxy.realtimeSockets.size).toBe(0));
});

test('receives events again after a return to the foreground', async () => {
  const { traveler, device } = await renderTab('Traveler');
  await setLifecycleState(device, 'background');
  await waitFor(() => expect(proxy.realtimeSockets.size).toBe(0));
  await setLifecycleState(device, 'active');
  await waitForRealtimeConnection();

  await (await createTraveler()).requestFriendship(traveler);

  expect(await findButton('Friends, 1 request')).toBeOnTheScreen();
});
