import { screen } from '@testing-library/react-native';

import { pressButton, pressButtons, withinSheet } from '../../../test-utils/interactions';
import { proxy } from '../../../test-utils/network';
import { renderFromTab } from '../../../test-utils/renderApp';
import { createObservedLog, createTravelers } from '../../../test-utils/testTraveler';

async function renderUnblockConfirmation() {
  const [traveler, author] = await createTravelers(2);
  const log = await createObservedLog(author);
  await traveler.sendRequest('POST /blocks', { logId: log.id });
  await renderFromTab('Traveler', 'Blocked', { traveler });
  await pressButton(`Unblock, ${author.code}`);
  return { author, log };
}

test('Unblock removes the code from the list', async () => {
  await renderUnblockConfirmation();

  await pressButton('Unblock');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test("Unblock returns the traveler's logs to Sky", async () => {
  const { log } = await renderUnblockConfirmation();

  await pressButtons('Unblock', 'Back', 'Sky');

  expect(await screen.findByText(log.text)).toBeOnTheScreen();
});

test('a failed request keeps the code in the list', async () => {
  const { author } = await renderUnblockConfirmation();
  proxy.failRequests(`DELETE /blocks/${author.code}`);

  await pressButton('Unblock');

  expect(await withinSheet().findByText(/Moonline can't be reached/)).toBeOnTheScreen();
  expect(screen.getByText(author.code)).toBeOnTheScreen();
});
