import { getLaunchThreshold, PLANETS } from '@moonline/domain';
import { screen } from '@testing-library/react-native';

import {
  findButton,
  openTab,
  postLog,
  pressButton,
  queryButton,
} from '../../../test-utils/interactions';
import { proxy } from '../../../test-utils/network';
import { renderTab } from '../../../test-utils/renderApp';
import { createTraveler } from '../../../test-utils/testTraveler';

async function renderVoyage(logCount: number) {
  const traveler = await createTraveler();
  await traveler.createLogs(logCount, { visibility: 'private' });
  return renderTab('Voyage', { traveler });
}

test('shows the progress on Earth, without Launch', async () => {
  await renderVoyage(3);

  expect(await screen.findByRole('heading', { name: 'Earth' })).toBeOnTheScreen();
  expect(screen.getByText('3/10')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 30 });
  expect(queryButton('Launch')).not.toBeOnTheScreen();
});

test('the tenth log opens the launch window', async () => {
  await renderVoyage(9);
  await openTab('Write');

  await postLog('The tenth');

  await screen.findByTestId('record-list');
  await openTab('Voyage');
  expect(await findButton('Launch')).toBeOnTheScreen();
});

test('Launch moves to Mars at 0/20', async () => {
  await renderVoyage(10);

  await pressButton('Launch');

  expect(await screen.findByRole('heading', { name: 'Mars' })).toBeOnTheScreen();
  expect(screen.getByText('0/20')).toBeOnTheScreen();
  expect(screen.getByText('10 logs so far')).toBeOnTheScreen();
});

test('a second Launch after a lost response moves one planet', async () => {
  await renderVoyage(10);
  proxy.dropResponses('POST /voyage/launch');
  await pressButton('Launch');
  await screen.findByText(/Moonline can't be reached/);
  proxy.clearFaults();

  await pressButton('Launch');

  expect(await screen.findByLabelText('Stage 2 of 5')).toBeOnTheScreen();
});

test('interstellar space has no launch window', async () => {
  const traveler = await createTraveler();
  for (const fromPlanet of PLANETS.slice(0, -1)) {
    await traveler.createLogs(getLaunchThreshold(fromPlanet), { visibility: 'private' });
    await traveler.sendRequest('POST /voyage/launch', { fromPlanet });
  }

  await renderTab('Voyage', { traveler });

  expect(await screen.findByText('Beyond the last planet')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test('retries a failed first load', async () => {
  proxy.failRequests('GET /voyage');
  await renderVoyage(0);
  proxy.clearFaults();

  await pressButton('Try again');

  expect(await screen.findByText('0/10')).toBeOnTheScreen();
});
