import { screen } from '@testing-library/react-native';

import { setOnline } from '../../../test-utils/devices';
import { enterText, findButton, pressButton, pressButtons } from '../../../test-utils/interactions';
import { renderFromTab } from '../../../test-utils/renderApp';
import {
  createFriend,
  createTraveler,
  createTravelers,
  type TestTraveler,
} from '../../../test-utils/testTraveler';
import { colors } from '../../../theme/colors';

function renderFriendsScreen(traveler?: TestTraveler) {
  return renderFromTab('Traveler', /^Friends/, { traveler });
}

async function sendFriendRequest(typedCode: string) {
  await enterText("Friend's code", typedCode);
  await pressButton('Send request');
}

async function renderIncomingRequest() {
  const [traveler, requester] = await createTravelers(2);
  await requester.createLog({ text: 'For friends', visibility: 'friends' });
  const request = await requester.requestFriendship(traveler);
  await renderFriendsScreen(traveler);
  return { requester, request };
}

async function renderFriendSheet() {
  const traveler = await createTraveler();
  const friend = await createFriend(traveler);
  await friend.createLog({ text: 'For friends', visibility: 'friends' });
  await renderFriendsScreen(traveler);
  await pressButton(`Actions for ${friend.code}`);
}

test('starts empty and says what a friend can read', async () => {
  await renderFriendsScreen();

  expect(screen.getByText('No friends yet')).toBeOnTheScreen();
  expect(screen.getByText(/all your friends-only logs, earlier ones too/)).toBeOnTheScreen();
});

describe('a request by code', () => {
  test('is listed as sent, also when it is typed in lower case', async () => {
    const { code } = await createTraveler();
    await renderFriendsScreen();

    await sendFriendRequest(` ${code.toLowerCase()} `);

    expect(await findButton(`Cancel, ${code}`)).toBeOnTheScreen();
    expect(screen.getByLabelText("Friend's code")).toHaveDisplayValue('');
  });

  test('can be cancelled', async () => {
    const [traveler, addressee] = await createTravelers(2);
    await traveler.requestFriendship(addressee);
    await renderFriendsScreen(traveler);

    await pressButton(`Cancel, ${addressee.code}`);

    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  });

  test.each([
    ['A code is four letters and digits.', () => 'ABC'],
    ['Codes never use 0, O, 1 or I.', () => 'AB0C'],
    ["That's your own code.", (ownCode: string) => ownCode],
    [
      'No traveler was found with that code.',
      (ownCode: string) => (ownCode === 'AAAA' ? 'BBBB' : 'AAAA'),
    ],
  ])('can be refused with "%s"', async (expectedMessage, getTypedCode) => {
    const { traveler } = await renderFriendsScreen();

    await sendFriendRequest(getTypedCode(traveler.code));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText("Friend's code")).toHaveStyle({ borderColor: colors.danger });
  });

  test('needs a connection, which does not mark the code as invalid', async () => {
    const { device } = await renderFriendsScreen();
    await setOnline(device, false);

    await sendFriendRequest('AAAA');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText("Friend's code")).not.toHaveStyle({ borderColor: colors.danger });
  });

  test("accepts that traveler's pending request", async () => {
    const { requester } = await renderIncomingRequest();

    await sendFriendRequest(requester.code);

    expect(await screen.findByText(`You and ${requester.code} are friends`)).toBeOnTheScreen();
  });
});

describe('an incoming request', () => {
  test('becomes one row in Friends when it is accepted', async () => {
    const { requester } = await renderIncomingRequest();

    await pressButton(/^Accept/);

    await screen.findByText(/^since/);
    expect(screen.getAllByText(requester.code)).toHaveLength(1);
  });

  test("puts the new friend's earlier logs in Sky when it is accepted", async () => {
    await renderIncomingRequest();

    await pressButtons(/^Accept/, 'Back', 'Sky');

    expect(await screen.findByText('For friends')).toBeOnTheScreen();
  });

  test.each([
    ['declined', [/^Decline/]],
    ['blocked', [/^Actions for/, 'Block', 'Block']],
  ])('disappears when it is %s', async (_name, buttonNames) => {
    await renderIncomingRequest();

    await pressButtons(...buttonNames);

    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  });

  test('that was cancelled meanwhile disappears on Accept', async () => {
    const { requester, request } = await renderIncomingRequest();
    await requester.sendRequest(`DELETE /friendships/${request.id}`);

    await pressButton(/^Accept/);

    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  });
});

test.each(['Remove friend', 'Block'])('%s ends the friendship and empties Sky', async (action) => {
  await renderFriendSheet();

  await pressButtons(action, action);

  expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  await pressButtons('Back', 'Sky');
  expect(await screen.findByText('The sky is quiet tonight.')).toBeOnTheScreen();
});

test('shows a sent request as a friend once it is accepted', async () => {
  const [traveler, addressee] = await createTravelers(2);
  const request = await traveler.requestFriendship(addressee);
  await renderFriendsScreen(traveler);

  await addressee.sendRequest(`POST /friendships/${request.id}/accept`);

  expect(await findButton(`Actions for ${addressee.code}`)).toBeOnTheScreen();
});
