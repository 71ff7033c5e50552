import { VISIBILITIES } from '@moonline/domain';
import { expect, test } from 'vitest';

import { runConcurrently } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';

const api = setUpTestApi();

async function createTravelerAt(planet: string, logCount: number) {
  const traveler = await api.createTraveler();
  await api.queryRows('update travelers set planet = $1, log_count_at_planet = $2', [
    planet,
    logCount,
  ]);
  return traveler;
}

test('opens the launch window with the tenth log of any visibility', async () => {
  const traveler = await api.createTraveler();

  await runConcurrently(10, (index) => traveler.createLog({ visibility: VISIBILITIES[index % 3] }));

  expect(await traveler.callApi('GET', '/voyage')).toEqual({
    planet: 'earth',
    logCountAtPlanet: 10,
    launchThreshold: 10,
    totalLogCount: 10,
    canLaunch: true,
  });
});

test('keeps counting a deleted log', async () => {
  const traveler = await api.createTraveler();

  await traveler.deleteLog((await traveler.createLog()).id);

  expect(await traveler.callApi('GET', '/voyage')).toMatchObject({
    logCountAtPlanet: 1,
    totalLogCount: 1,
  });
});

test.each([
  ['earth', 12, 'mars', 20],
  ['mars', 20, 'jupiter', 30],
  ['jupiter', 30, 'saturn', 40],
  ['saturn', 40, 'interstellar', null],
])('launches from %s with %i logs to %s', async (fromPlanet, logCount, planet, launchThreshold) => {
  const traveler = await createTravelerAt(fromPlanet, logCount);

  const voyage = await traveler.callApi('POST', '/voyage/launch', { fromPlanet });

  expect(voyage).toMatchObject({ planet, launchThreshold, logCountAtPlanet: 0, canLaunch: false });
});

test('moves one planet for repeated launches', async () => {
  const traveler = await createTravelerAt('earth', 100);

  const voyages = await runConcurrently(3, () =>
    traveler.callApi('POST', '/voyage/launch', { fromPlanet: 'earth' }),
  );

  expect(voyages.map((voyage) => voyage.planet)).toEqual(['mars', 'mars', 'mars']);
});

test.each([
  ['earth', 9, 'earth'],
  ['earth', 100, 'mars'],
  ['interstellar', 100, 'interstellar'],
])(
  'refuses a traveler at %s with %i logs a launch from %s',
  async (planet, logCount, fromPlanet) => {
    const traveler = await createTravelerAt(planet, logCount);

    const response = await traveler.sendRequest('POST', '/voyage/launch', { fromPlanet });

    expect(response).toMatchObject({ status: 409, errorCode: 'launch_window_closed' });
  },
);
