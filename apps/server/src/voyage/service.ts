import {
  getLaunchThreshold,
  getNextPlanet,
  isLaunchWindowOpen,
  type Planet,
  PLANETS,
} from '@moonline/domain';

import { getAccount } from '../account/service.ts';
import type { Database } from '../db/database.ts';
import { ApiError } from '../http/apiError.ts';
import { updatePlanet } from './repository.ts';
import type { Voyage } from './schemas.ts';

export async function getVoyage(db: Database, viewerId: string): Promise<Voyage> {
  const { planet, logCountAtPlanet, totalLogCount } = await getAccount(db, viewerId);
  return {
    planet,
    logCountAtPlanet,
    totalLogCount,
    launchThreshold: getLaunchThreshold(planet),
    canLaunch: isLaunchWindowOpen(planet, logCountAtPlanet),
  };
}

export async function launchVoyage(
  db: Database,
  viewerId: string,
  fromPlanet: Planet,
): Promise<Voyage> {
  const voyage = await getVoyage(db, viewerId);
  const hasAlreadyLaunched = PLANETS.indexOf(fromPlanet) < PLANETS.indexOf(voyage.planet);
  if (hasAlreadyLaunched) {
    return voyage;
  }
  const nextPlanet = getNextPlanet(fromPlanet);
  if (fromPlanet !== voyage.planet || !voyage.canLaunch || nextPlanet === null) {
    throw new ApiError(
      'launch_window_closed',
      `fromPlanet ${fromPlanet} has no open launch window`,
    );
  }
  await updatePlanet(db, viewerId, fromPlanet, nextPlanet);
  return getVoyage(db, viewerId);
}
