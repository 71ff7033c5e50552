import { expect, test } from 'vitest';

import { getNextPlanet, isLaunchWindowOpen, PLANETS } from '../voyage.ts';

test.each([
  ['earth', 10],
  ['mars', 20],
  ['jupiter', 30],
  ['saturn', 40],
])('opens the launch window on %s at exactly %d logs', (planet, threshold) => {
  expect(isLaunchWindowOpen(planet, threshold - 1)).toBe(false);
  expect(isLaunchWindowOpen(planet, threshold)).toBe(true);
});

test('never opens a launch window in interstellar space', () => {
  expect(isLaunchWindowOpen('interstellar', 10_000)).toBe(false);
});

test('advances one stage at a time and ends in interstellar space', () => {
  expect(PLANETS.map(getNextPlanet)).toEqual(['mars', 'jupiter', 'saturn', 'interstellar', null]);
});
