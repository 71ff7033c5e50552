import { screen } from '@testing-library/react-native';

import {
  findButton,
  getButton,
  pressButton,
  pressButtons,
  queryButton,
} from '../../../test-utils/interactions';
import { proxy } from '../../../test-utils/network';
import { renderFromTab } from '../../../test-utils/renderApp';
import { createTravelers } from '../../../test-utils/testTraveler';

/** `actor` has observed the traveler's log, commented on it and asked to be friends. */
async function renderActivityScreen() {
  const [traveler, actor] = await createTravelers(2);
  const log = await traveler.createLog();
  await actor.observeLog(log.id);
  await actor.createComment(log.id, 'Same here');
  await actor.requestFriendship(traveler);
  return { actor, ...(await renderFromTab('Sky', 'Activity, unread', { traveler })) };
}

test('is quiet when nothing has happened', async () => {
  await renderFromTab('Sky', 'Activity');

  expect(screen.getByText('All quiet')).toBeOnTheScreen();
});

test('lists each kind of event, newest first', async () => {
  const { actor } = await renderActivityScreen();

  const rows = screen.getAllByRole('button', { name: /^Unread/ });

  expect(rows.map((row) => row.props.accessibilityLabel.split(', ')[1])).toEqual([
    `${actor.code} wants to be friends`,
    `${actor.code} commented`,
    `${actor.code} first observed your log`,
  ]);
});

test('shows the rows as read on the next visit', async () => {
  const { actor } = await renderActivityScreen();

  await pressButtons('Back', 'Activity');

  expect(getButton(new RegExp(`^${actor.code} commented`))).toBeOnTheScreen();
  expect(queryButton(/^Unread/)).not.toBeOnTheScreen();
});

test('stays unread when the server was not told', async () => {
  proxy.failRequests('POST /notifications/read');
  await renderActivityScreen();

  await pressButton('Back');

  expect(getButton('Activity, unread')).toBeOnTheScreen();
});

test('a comment opens its log', async () => {
  await renderActivityScreen();

  await pressButton(/commented/);

  expect(await screen.findByText('Same here')).toBeOnTheScreen();
});

test('a friend request opens Friends', async () => {
  const { actor } = await renderActivityScreen();

  await pressButton(/wants to be friends/);

  expect(await findButton(`Accept, ${actor.code}`)).toBeOnTheScreen();
});
