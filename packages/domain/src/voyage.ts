export const PLANETS = ['earth', 'mars', 'jupiter', 'saturn', 'interstellar'] as const;
export type Planet = (typeof PLANETS)[number];

const LAUNCH_THRESHOLDS: Record<Planet, number | null> = {
  earth: 10,
  mars: 20,
  jupiter: 30,
  saturn: 40,
  interstellar: null,
};

/** Returns the log count that opens the launch window at `planet`, or null at the final stage. */
export function getLaunchThreshold(planet: Planet): number | null {
  return LAUNCH_THRESHOLDS[planet];
}

export function getNextPlanet(planet: Planet): Planet | null {
  return PLANETS[PLANETS.indexOf(planet) + 1] ?? null;
}

export function isLaunchWindowOpen(planet: Planet, logCountAtPlanet: number): boolean {
  const threshold = getLaunchThreshold(planet);
  return threshold !== null && logCountAtPlanet >= threshold;
}
